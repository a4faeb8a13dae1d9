import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import type { Language } from '../i18n/language';
import { stateAt } from './availability';
import { featureSetting, featureState, type FeatureSetting } from './featureSetting';
import { town } from './town';

export const featureConfig = featureSetting.extend({
  /** Its state right now; `schedule` tells what comes next. */
  state: featureState,
  /** On or paused right now. */
  enabled: z.boolean(),
  /** Its name in the language of the request. */
  label: z.string(),
});
export type FeatureConfig = z.infer<typeof featureConfig>;

export function toFeatureConfig(setting: FeatureSetting, now: Date, language: Language): FeatureConfig {
  const state = stateAt(setting.schedule, now);
  return { ...setting, state, enabled: state === 'on' || state === 'paused', label: setting.names[language] };
}

export const config = z.object({ revision: z.number().int(), town, features: z.array(featureConfig) });
export type Config = z.infer<typeof config>;

export const getConfig = endpoint({
  method: 'get',
  path: '/config',
  summary: 'The town and the state of its features',
  access: 'public',
  feature: null,
  response: config,
});
