import type { FeatureSetting } from '../config/featureSetting';
import { shortLink } from '../config/links';
import type { Language, Localized } from '../i18n/language';
import { matchesSearch } from '../text/search';
import { isFeatureKey, manifestOf } from './catalogue';
import { featureGroups } from './manifest';

const linksGroup: Localized = { en: 'Links', fr: 'Liens' };

const groupOf = ({ key }: FeatureSetting): Localized =>
  isFeatureKey(key) ? featureGroups[manifestOf(key).group] : linksGroup;

/** What residents get from a feature, or where a link tile leads. */
export const summaryOf = ({ key, url }: FeatureSetting, language: Language): string =>
  isFeatureKey(key) ? manifestOf(key).summary[language] : shortLink(url ?? '');

/** A renamed feature is still found by its usual name. */
const wordsOf = (setting: FeatureSetting, language: Language): string[] => [
  ...Object.values(setting.names),
  isFeatureKey(setting.key) ? manifestOf(setting.key).name[language] : '',
  summaryOf(setting, language),
  groupOf(setting)[language],
];

/** The settings that match a search, by group, without the groups that have none. */
export const browse = <Setting extends FeatureSetting>(
  settings: readonly Setting[],
  search: string,
  language: Language,
): { title: string; settings: Setting[] }[] =>
  [...Object.values(featureGroups), linksGroup]
    .map((group) => ({
      title: group[language],
      settings: settings.filter(
        (setting) => groupOf(setting) === group && matchesSearch(search, wordsOf(setting, language)),
      ),
    }))
    .filter((group) => group.settings.length > 0);
