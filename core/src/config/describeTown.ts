import { languageNames, type Localized } from '../i18n/language';
import type { TownChanges } from './town';

export function describeTown(changes: TownChanges): Localized[] {
  const { name, crestUrl, colour, timeZone, language, retentionMonths: months } = changes;
  const details = [
    !!name && { en: `named “${name}”`, fr: `nom «\u00A0${name}\u00A0»` },
    !!crestUrl && { en: 'new crest', fr: 'nouveau blason' },
    crestUrl === null && { en: 'crest removed', fr: 'blason retiré' },
    !!colour && { en: `colour ${colour}`, fr: `couleur ${colour}` },
    !!timeZone && { en: `time zone ${timeZone}`, fr: `fuseau horaire ${timeZone}` },
    !!language && { en: `language ${languageNames[language]}`, fr: `langue ${languageNames[language]}` },
    ('lat' in changes || 'lng' in changes) && {
      en: 'new town hall position',
      fr: 'nouvelle position de la mairie',
    },
    ('closedWeekdays' in changes || 'closedDays' in changes) && {
      en: 'new closed days',
      fr: 'nouveaux jours de fermeture',
    },
    !!months && {
      en: `personal data kept for ${months} ${months === 1 ? 'month' : 'months'}`,
      fr: `données personnelles conservées ${months} mois`,
    },
  ];
  return details.filter((detail) => detail !== false);
}
