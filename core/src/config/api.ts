import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done } from '../api/shapes';
import type { Language } from '../i18n/language';
import { says } from '../validation/fields';
import { isEnabled, stateAt } from './availability';
import { featureSetting, featureState, type FeatureSetting } from './featureSetting';
import { isTileKey } from './links';
import { town } from './town';

export const tileKey = z
  .string()
  .max(50)
  .refine(
    isTileKey,
    says({ en: 'This is not an optional feature.', fr: 'Ce service optionnel n’existe pas.' }),
  );

export const featureConfig = featureSetting.extend({
  key: tileKey,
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
  return { ...setting, state, enabled: isEnabled(state), label: setting.names[language] };
}

/** A newer server may send keys, states or shapes that this app does not know. They cost only their own entry. */
const understood = (entries: unknown): unknown =>
  Array.isArray(entries) ? entries.filter((entry) => featureConfig.safeParse(entry).success) : entries;

export const config = z.object({
  revision: z.number().int(),
  town,
  features: z.preprocess(understood, z.array(featureConfig).min(1)),
});
export type Config = z.infer<typeof config>;

export const getConfig = endpoint({
  method: 'get',
  path: '/config',
  summary: 'The town and the state of its features. To all but staff, a staff preview reads as off.',
  access: 'public',
  feature: null,
  response: config,
});

export const countOpen = endpoint({
  method: 'post',
  path: '/features/{feature}/opens',
  summary: "Add one to the day's total of a feature. Nothing is kept about who opened it.",
  access: 'public',
  feature: '{feature}',
  params: z.object({ feature: tileKey }),
  response: done,
});
