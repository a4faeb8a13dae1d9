import type { Language, Localized } from '@belfry/core/i18n/language';
import type { PlaceFields } from '@belfry/core/places/api';
import { readHours } from '@belfry/core/places/hoursText';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import { wordsOf } from '../imports/cells/text';
import { readBoolean } from '../imports/cells/values';
import type { Session } from '../imports/session';
import { column, type Columns } from '../imports/table/columns';
import type { Row } from '../imports/table/row';

const weekdays = [
  { en: 'Monday', fr: 'Lundi' },
  { en: 'Tuesday', fr: 'Mardi' },
  { en: 'Wednesday', fr: 'Mercredi' },
  { en: 'Thursday', fr: 'Jeudi' },
  { en: 'Friday', fr: 'Vendredi' },
  { en: 'Saturday', fr: 'Samedi' },
  { en: 'Sunday', fr: 'Dimanche' },
].map((name) => ({
  name,
  key: name.en.toLowerCase(),
  words: [name.fr, name.en].flatMap((word) => [word.toLowerCase(), word.toLowerCase().slice(0, 3)]),
}));

const namesFor = (day: string): string =>
  `${day}, horaires ${day}, horaire ${day}, ouverture ${day}, ${day} hours`;

export const hoursColumns: Columns = {
  hours: column(
    'Hours',
    'Horaires',
    'opening_hours, horaires, horaires d’ouverture, heures d’ouverture, jours et horaires, ouverture, horaire*',
  ),
  days: column('Days', 'Jours', 'jour, day, jour* d’ouverture, jour* de marché, jour* de tenue'),
  ...Object.fromEntries(
    weekdays.map(({ key, name, words }) => [key, column(name.en, name.fr, words.map(namesFor).join())]),
  ),
  hoursNote: column('Note on the hours', 'Précision sur les horaires'),
};

/** "Mon" alone is a French word too. */
const namesWeekday = (header = ''): boolean =>
  wordsOf(header).some((word) => word !== 'mon' && weekdays.some(({ words }) => words.includes(word)));

const tooManyColumns = (header: string): Localized => ({
  en: `Hours by weekday are not read, because of the column “${header}”. Give each day one column under its name alone, such as “Monday” with “9:00-12:00, 14:00-17:00”.`,
  fr: `Les horaires par jour ne sont pas lus, à cause de la colonne « ${header} ». Donnez à chaque jour une seule colonne à son nom, comme « Lundi » avec « 9h-12h, 14h-17h ».`,
});

const TIMES_ALONE = /^(?:[\d\s:,.–h-]|de|à|et|from|to|and|[ap]m)+$/i;
const LONGEST_HOURS = 2000;
const isTimesAlone = (text: string): boolean => TIMES_ALONE.test(text.slice(0, LONGEST_HOURS));

const inOneColumn = (row: Row): string => `${row.text('days')} ${row.paragraphs('hours')}`.trim();

/** A weekday's cell holds its times, or a tick for the times in the hours column. */
function byWeekday(row: Row, language: Language): string {
  const given = inOneColumn(row);
  const filled = weekdays.filter(({ key }) => !row.isBlank(key) && readBoolean(row.text(key)) !== false);
  if (filled.length === 0 || (given && !isTimesAlone(given))) return given;
  const timesOf = (key: string): string =>
    (readBoolean(row.text(key)) ? given : row.paragraphs(key))
      .replace(/[;\n]+/g, ', ')
      .replace(/(?<=\dh|\d[h:]\d\d) (?=\d\d?[h:])/gi, ', ');
  return filled.map(({ key, name }) => `${name[language]} ${timesOf(key)}`.trim()).join('\n');
}

export type HoursText = (row: Row) => string;

/** With "Lundi matin" and "Lundi après-midi", reading one of the two would show a place closed while it is open. */
export function hoursTextFor({ report: { columns, fields }, town, note }: Session): HoursText {
  const columnOf = (key: string): (typeof columns)[number] | undefined =>
    columns[Number(fields.find((field) => field.key === key)?.column) - 1];
  const read = weekdays.map(({ key }) => columnOf(key));
  const unread = columns.find((found) => found.example && namesWeekday(found.name) && !read.includes(found));
  if (!unread) return (row) => byWeekday(row, town.language);
  note(tooManyColumns(unread.name));
  return namesWeekday(columnOf('hours')?.name) ? () => '' : inOneColumn;
}

export function hoursIn(
  row: Row,
  text: string,
  manifest: PlacesManifest,
): Pick<PlaceFields, 'hours' | 'hoursNote'> {
  // Times alone mean every day, which a market hardly ever is.
  if (manifest.hours === 'sessions' && isTimesAlone(text)) {
    row.warn({
      en: 'Its hours name no day, so they are kept as a note. Choose the column that holds the days.',
      fr: 'Ses horaires ne citent aucun jour et sont gardés en précision. Choisissez la colonne des jours.',
    });
    return { hours: [], hoursNote: text.replaceAll('\n', '; ') };
  }
  const { hours, complete } = readHours(text.length > LONGEST_HOURS ? '' : text);
  return {
    hours,
    hoursNote: [...(complete ? [] : text.split('\n')), row.text('hoursNote')].filter(Boolean).join('; '),
  };
}
