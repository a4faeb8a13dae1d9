import { roundsKeys } from '@belfry/core/rotas/api';
import type { Extension } from '@/registry/extension';
import { RoundReminders } from './RoundReminders';
import { nextRoundSummary } from './nextRoundSummary';

export const rotasExtension: Extension = {
  Background: RoundReminders,
  summaries: Object.fromEntries(roundsKeys.map((feature) => [feature, nextRoundSummary(feature)])),
};
