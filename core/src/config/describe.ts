import { languageNames, languages, type Language, type Localized } from '../i18n/language';
import { editsBetween, type Setup } from './changes';
import { declaredOptions, type FeatureChange } from './choices';
import { describeSchedule } from './describeSchedule';
import { describeTown } from './describeTown';
import { defaultSettingOf, settingIn } from './featureSetting';
import { writtenLink } from './links';

/** What changes about one feature, the town or the order: "Waste", ["switched on", "new icon"]. */
export interface Difference {
  key: string;
  subject: string;
  details: string[];
}

function describeOptions({ key, options = {} }: FeatureChange): Localized[] {
  return declaredOptions(key).flatMap(([name, { label }]) => {
    const value = options[name];
    if (value === undefined) return [];
    const [en, fr] = typeof value === 'number' ? [value, value] : value ? ['yes', 'oui'] : ['no', 'non'];
    return { en: `“${label.en}” set to ${en}`, fr: `«\u00A0${label.fr}\u00A0» passe à ${fr}` };
  });
}

function describePause({ pauseReason, pauseLink }: FeatureChange): (Localized | false)[] {
  const link = writtenLink(pauseLink ?? '');
  return [
    !!pauseReason && { en: `reason “${pauseReason}”`, fr: `motif «\u00A0${pauseReason}\u00A0»` },
    pauseReason === null && { en: 'reason removed', fr: 'motif retiré' },
    !!pauseLink && { en: `meanwhile ${link}`, fr: `en attendant ${link}` },
    pauseLink === null && { en: 'contact removed', fr: 'contact retiré' },
  ];
}

function describeFeature(change: FeatureChange, timing: Localized[], isNew: boolean): Localized[] {
  const url = writtenLink(change.url ?? '');
  const renamed = languages.map((language) => {
    const [name, tongue] = [change.names?.[language], languageNames[language]];
    return (
      !!name && { en: `renamed “${name}” (${tongue})`, fr: `nouveau nom «\u00A0${name}\u00A0» (${tongue})` }
    );
  });
  const details = isNew
    ? [{ en: `new link to ${url}`, fr: `nouveau lien vers ${url}` }, ...timing]
    : [
        ...timing,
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
  const difference = (key: string, subject: Localized, details: Localized[]): Difference => ({
    key,
    subject: subject[language],
    details: details.map((detail) => detail[language]),
  });
  const features = after.features.map(({ key, names, schedule }) => {
    const old = settingIn(before.features, key);
    const timing = describeSchedule(
      (old ?? defaultSettingOf(key)).schedule,
      schedule,
      now,
      after.town.timeZone,
    );
    return difference(
      key,
      old?.names ?? names,
      describeFeature(settingIn(changes, key) ?? { key }, timing, !old),
    );
  });
  const removed = before.features.filter(({ key }) => !settingIn(after.features, key));
  return [
    difference('town', words.town, describeTown(town ?? {})),
    ...features,
    ...removed.map(({ key, names }) => difference(key, names, [words.linkRemoved])),
    difference('order', words.home, order ? [words.reordered] : []),
  ].filter(({ details }) => details.length > 0);
}
