import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { ComponentType } from 'react';

/** A card on Home: "Next collection", "Tomorrow", "Yellow bin". */
export interface Summary {
  label: string;
  value: string;
  detail?: string;
  href: string;
}

/** What a feature adds outside its own screens. All of it loads with the first screen, so keep it light. */
export interface Extension {
  /** Always mounted, whatever the feature's state. */
  Background?: ComponentType;
  /** Each hook gives its feature's card, or null. It runs only while that feature works and Home has room. */
  summaries?: Partial<Record<FeatureKey, () => Summary | null>>;
  /** At the top of Home. */
  HomeBanner?: ComponentType;
  /** In Settings: choices, or the way to one's own items, which outlast their feature. */
  SettingsSection?: ComponentType;
}

/** The resident screen of an engine, at /<feature> or /<feature>/<id>. */
export interface EngineScreenProps {
  feature: FeatureKey;
  id?: string;
}
