import type { RotasKey } from '@belfry/core/rotas/api';
import { savedStore } from '@/store/savedStore';

export interface RoundsChoices {
  zoneId: string | null;
  remind: boolean;
  /** The rotas that the resident wants no reminder of. */
  muted: readonly string[];
}

const NO_CHOICES: RoundsChoices = { zoneId: null, remind: false, muted: [] };

const useRoundsStore = savedStore<Partial<Record<RotasKey, RoundsChoices>>>('rounds', {});

export const useRoundsChoices = (feature: RotasKey): RoundsChoices =>
  useRoundsStore((choices) => choices[feature] ?? NO_CHOICES);

export const chooseForRounds = (feature: RotasKey, changed: Partial<RoundsChoices>): void =>
  void useRoundsStore.setState((choices) => ({
    [feature]: { ...NO_CHOICES, ...choices[feature], ...changed },
  }));
