import { z } from 'zod';
import { catalogue, type FeatureKey, type OptionsOf } from '../catalogue/catalogue';
import type { FeatureManifest } from '../catalogue/manifest';
import { instant, localized } from '../validation/fields';
import { featureStates } from './availability';
import { departuresFrom } from './compare';
import { isLinkKey, LINK_SCHEMES } from './links';
import { unscheduled } from './schedule';

export const featureState = z.enum(featureStates);

const link = z.string().regex(LINK_SCHEMES).nullable();

/** One feature or link tile as the town has set it. */
export const featureSetting = z.object({
  key: z.string(),
  names: localized,
  icon: z.string(),
  defaultOrder: z.number().int(),
  sinceAppVersion: z.string(),
  schedule: z.object({
    state: featureState,
    startsAt: instant.nullable(),
    endsAt: instant.nullable(),
    stateBefore: featureState,
    beforeEndsAt: instant.nullable(),
  }),
  pauseReason: z.string().nullable(),
  /** Where residents can turn during a pause. */
  pauseLink: link,
  /** What a link tile opens. */
  url: link,
  options: z.record(z.string(), z.union([z.number(), z.boolean()])),
});
export type FeatureSetting = z.infer<typeof featureSetting>;

/** What a revision stores: only where the town departs from the catalogue, so that new features need no migration. */
export type FeatureOverrides = Partial<Record<string, Partial<FeatureSetting>>>;

const blankLink: Omit<FeatureSetting, 'key'> = {
  names: { en: '', fr: '' },
  icon: 'link-outline',
  defaultOrder: catalogue.length,
  sinceAppVersion: '1.0.0',
  schedule: unscheduled('off'),
  pauseReason: null,
  pauseLink: null,
  url: null,
  options: {},
};

const fromManifest = (manifest: FeatureManifest, defaultOrder: number): FeatureSetting => ({
  ...blankLink,
  key: manifest.key,
  names: manifest.name,
  icon: manifest.icon,
  defaultOrder,
  sinceAppVersion: manifest.sinceAppVersion,
  schedule: unscheduled(manifest.selection === 'basic' ? 'on' : 'off'),
  options: Object.fromEntries(
    Object.entries(manifest.options ?? {}).map(([name, option]) => [name, option.default]),
  ),
});

const defaults = new Map(catalogue.map(fromManifest).map((setting) => [setting.key, setting]));

/** A feature as a new town finds it, or a link tile before it is filled in. */
export const defaultSettingOf = (key: string): FeatureSetting => defaults.get(key) ?? { ...blankLink, key };

/** The whole catalogue and the link tiles, with the town's choices laid over them, in the town's order. */
export const resolveSettings = (overrides: FeatureOverrides): FeatureSetting[] =>
  [...defaults.keys(), ...Object.keys(overrides).filter(isLinkKey)]
    .map(defaultSettingOf)
    .map((setting) => {
      const override = overrides[setting.key];
      return { ...setting, ...override, options: { ...setting.options, ...override?.options } };
    })
    .sort((one, other) => one.defaultOrder - other.defaultOrder);

export const toOverrides = (settings: readonly FeatureSetting[]): FeatureOverrides =>
  Object.fromEntries(
    settings.map((setting) => [setting.key, departuresFrom(defaultSettingOf(setting.key), setting)]),
  );

export const settingIn = <Setting extends { key: string }>(
  settings: readonly Setting[],
  key: string,
): Setting | undefined => settings.find((setting) => setting.key === key);

/** A feature's options, typed as its manifest declares them. */
export const optionsOf = <Key extends FeatureKey>(
  settings: readonly FeatureSetting[],
  key: Key,
): OptionsOf<Key> => (settingIn(settings, key) ?? defaultSettingOf(key)).options as OptionsOf<Key>;
