import { languageNames, languages, type Language, type Localized } from '../i18n/language';
import { formatsFor } from '../time/formats';
import type { FeatureState, Schedule } from './availability';
import { asOf, editsBetween, type Setup } from './changes';
import { declaredOptions, type FeatureChange } from './choices';
import { describeTown } from './describeTown';
import { settingIn, type FeatureSetting } from './featureSetting';
import { writtenLink } from './links';

/** What changes about one feature, the town or the order: "Waste", ["switched on", "new icon"]. */
export interface Difference {
  key: string;
  subject: string;
  details: string[];
}

const stateChanges: Record<FeatureState, Localized> = {
  off: { en: 'switched off', fr: 'désactivation' },
  preview: { en: 'in staff preview', fr: 'aperçu réservé aux agents' },
  on: { en: 'switched on', fr: 'activation' },
  paused: { en: 'paused', fr: 'mise en pause' },
};

function describeSchedule({ state, startsAt, endsAt }: Schedule, timeZone: string): Localized {
  const write = (language: Language, from: string, until: string): string => {
    const { dateTime } = formatsFor(language, timeZone);
    const start = startsAt ? ` ${from} ${dateTime(startsAt, 'long')}` : '';
    const end = endsAt ? ` ${until} ${dateTime(endsAt, 'long')}` : '';
    return stateChanges[state][language] + start + end;
  };
  return { en: write('en', 'from', 'until'), fr: write('fr', 'à partir du', 'jusqu’au') };
}

function describeOptions({ key, options = {} }: FeatureChange): Localized[] {
  return declaredOptions(key).flatMap(([name, { label }]) => {
    const value = options[name];
    if (value === undefined) return [];
    const [en, fr] = typeof value === 'number' ? [value, value] : value ? ['yes', 'oui'] : ['no', 'non'];
    return { en: `“${label.en}” set to ${en}`, fr: `« ${label.fr} » passe à ${fr}` };
  });
}

function describePause({ pauseReason, pauseLink, state }: FeatureChange): (Localized | false)[] {
  // The end of a pause takes both away, which goes without saying.
  const removed = (value: unknown): boolean => value === null && !state;
  const link = writtenLink(pauseLink ?? '');
  return [
    !!pauseReason && { en: `reason “${pauseReason}”`, fr: `motif « ${pauseReason} »` },
    removed(pauseReason) && { en: 'reason removed', fr: 'motif retiré' },
    !!pauseLink && { en: `meanwhile ${link}`, fr: `en attendant ${link}` },
    removed(pauseLink) && { en: 'contact removed', fr: 'contact retiré' },
  ];
}

function describeFeature(
  change: FeatureChange,
  { schedule }: FeatureSetting,
  isNew: boolean,
  timeZone: string,
): Localized[] {
  const url = writtenLink(change.url ?? '');
  const rescheduled = ['state', 'startsAt', 'endsAt'].some((field) => field in change);
  const timing = rescheduled && describeSchedule(schedule, timeZone);
  const renamed = languages.map((language) => {
    const [name, tongue] = [change.names?.[language], languageNames[language]];
    return !!name && { en: `renamed “${name}” (${tongue})`, fr: `nouveau nom « ${name} » (${tongue})` };
  });
  const details = isNew
    ? [{ en: `new link to ${url}`, fr: `nouveau lien vers ${url}` }, timing]
    : [
        timing,
        ...describePause(change),
        ...renamed,
        !!change.icon && { en: 'new icon', fr: 'nouvelle icône' },
        !!change.url && { en: `now opens ${url}`, fr: `ouvre désormais ${url}` },
        ...describeOptions(change),
      ];
  return details.filter((detail) => detail !== false);
}

const words = {
  town: { en: 'Town', fr: 'Commune' },
  home: { en: 'Home', fr: 'Accueil' },
  reordered: { en: 'new default order', fr: 'nouvel ordre par défaut' },
  linkRemoved: { en: 'link removed', fr: 'lien supprimé' },
} satisfies Record<string, Localized>;

/** Says in words how `after` differs from `before`, as things stood at `now`. */
export function describeChanges(before: Setup, after: Setup, now: Date, language: Language): Difference[] {
  const { changes, order, town } = editsBetween(before, after, now);
  const difference = (key: string, subject: Localized | undefined, details: Localized[]): Difference => ({
    key,
    subject: subject?.[language] ?? key,
    details: details.map((detail) => detail[language]),
  });
  const features = changes.map((change) => {
    const [old, setting] = [settingIn(before.features, change.key), settingIn(after.features, change.key)];
    const details = setting
      ? describeFeature(change, asOf(setting, now), !old, after.town.timeZone)
      : [words.linkRemoved];
    return difference(change.key, (old ?? setting)?.names, details);
  });
  return [
    ...(town ? [difference('town', words.town, describeTown(town))] : []),
    ...features,
    ...(order ? [difference('order', words.home, [words.reordered])] : []),
  ];
}
