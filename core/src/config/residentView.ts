import type { Language } from '../i18n/language';
import { toFeatureConfig, type Config } from './api';
import { isEnabled, type FeatureState } from './availability';
import { defaultSettingOf, type FeatureSetting } from './featureSetting';
import { isLinkKey } from './links';
import { statesAhead, unscheduled } from './schedule';

const masked = (state: FeatureState): FeatureState => (state === 'preview' ? 'off' : state);

function forResidents(setting: FeatureSetting, now: Date): FeatureSetting[] {
  const { key, schedule, defaultOrder } = setting;
  const states = statesAhead(schedule, now);
  // The app needs the dates, to follow them on the minute and offline.
  if (states.some(isEnabled)) {
    const { state, stateBefore } = schedule;
    return [
      { ...setting, schedule: { ...schedule, state: masked(state), stateBefore: masked(stateBefore) } },
    ];
  }
  if (isLinkKey(key)) return [];
  const shown = states.includes('preview') ? { ...defaultSettingOf(key), defaultOrder } : setting;
  return [{ ...shown, schedule: unscheduled('off') }];
}

/** The configuration without a trace of what staff are preparing. */
export const residentView = (config: Config, now: Date, language: Language): Config => ({
  ...config,
  features: config.features
    .flatMap((setting) => forResidents(setting, now))
    .map((setting) => toFeatureConfig(setting, now, language)),
});
