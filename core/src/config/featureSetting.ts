import { z } from 'zod';
import { catalogue, type FeatureKey, type OptionsOf } from '../catalogue/catalogue';
import type { FeatureManifest } from '../catalogue/manifest';
import { instant, localized } from '../validation/fields';
import { featureStates } from './availability';

export const featureState = z.enum(featureStates);

/** One feature as the town has set it. */
export const featureSetting = z.object({
  key: z.string(),
  names: localized,
  icon: z.string(),
  defaultOrder: z.number().int(),
  sinceAppVersion: z.string(),
  schedule: z.object({
    state: featureState,
    stateBefore: featureState,
    startsAt: instant.nullable(),
    endsAt: instant.nullable(),
  }),
  pauseReason: z.string().nullable(),
  options: z.record(z.string(), z.union([z.number(), z.boolean()])),
});
export type FeatureSetting = z.infer<typeof featureSetting>;

/** What a revision stores: only where the town departs from the catalogue, so that new features need no migration. */
export type FeatureOverrides = Partial<Record<string, Partial<FeatureSetting>>>;

function settingOf(
  manifest: FeatureManifest,
  defaultOrder: number,
  overrides: FeatureOverrides,
): FeatureSetting {
  const state = manifest.selection === 'basic' ? 'on' : 'off';
  const override = overrides[manifest.key];
  const defaults = Object.entries(manifest.options ?? {}).map(
    ([name, option]) => [name, option.default] as const,
  );
  return {
    key: manifest.key,
    names: manifest.name,
    icon: manifest.icon,
    defaultOrder,
    sinceAppVersion: manifest.sinceAppVersion,
    schedule: { state, stateBefore: state, startsAt: null, endsAt: null },
    pauseReason: null,
    ...override,
    options: { ...Object.fromEntries(defaults), ...override?.options },
  };
}

/** The whole catalogue with the town's choices laid over it, in the town's order. */
export const resolveSettings = (overrides: FeatureOverrides): FeatureSetting[] =>
  catalogue
    .map((manifest, index) => settingOf(manifest, index, overrides))
    .sort((one, other) => one.defaultOrder - other.defaultOrder);

/** A feature's options, typed as its manifest declares them. */
export function optionsOf<Key extends FeatureKey>(
  settings: readonly FeatureSetting[],
  key: Key,
): OptionsOf<Key> {
  const isIt = (setting: FeatureSetting): boolean => setting.key === key;
  return (settings.find(isIt) ?? resolveSettings({}).find(isIt))?.options as OptionsOf<Key>;
}
