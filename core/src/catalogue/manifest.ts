import type { Localized } from '../i18n/language';

export const featureGroups = {
  informed: { en: 'Stay informed', fr: 'S’informer' },
  everyday: { en: 'Everyday life', fr: 'Vie quotidienne' },
  say: { en: 'Have your say', fr: 'Participer' },
  families: { en: 'Families', fr: 'Familles' },
  health: { en: 'Health and safety', fr: 'Santé et sécurité' },
  townHall: { en: 'At the town hall', fr: 'À la mairie' },
  around: { en: 'Around town', fr: 'Dans la commune' },
} as const satisfies Record<string, Localized>;
export type FeatureGroup = keyof typeof featureGroups;

export type Engine = 'places' | 'notices' | 'documents' | 'rotas' | 'requests';

export type Permission = 'location' | 'photos' | 'notifications';

/** From the smallest up: each selection holds the features of those before it. */
export const selections = ['basic', 'village', 'town', 'city'] as const;
export type Selection = (typeof selections)[number];

/** A setting of one feature that the town may change. */
export type FeatureOption = { label: Localized; hint?: Localized } & (
  { type: 'number'; default: number; min: number; max: number } | { type: 'switch'; default: boolean }
);

export interface FeatureManifest {
  key: string;
  /** The shared code that runs it. A feature without one has a folder of its own. */
  engine?: Engine;
  group: FeatureGroup;
  /** The name of an Ionicons glyph. */
  icon: string;
  name: Localized;
  /** What residents get, in a few words. */
  summary: Localized;
  /** The smallest selection that has it. A new town has the `basic` ones on. */
  selection: Selection;
  /** The first version of the app that can show it. */
  sinceAppVersion: string;
  personalData: readonly { what: Localized; why: Localized }[];
  permissions: readonly Permission[];
  options?: Readonly<Record<string, FeatureOption>>;
}

export const defineFeature = <const Manifest extends FeatureManifest>(manifest: Manifest): Manifest =>
  manifest;
