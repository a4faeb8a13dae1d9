import type { Language, Localized } from '@belfry/core/i18n/language';
import { formatsFor } from '@belfry/core/time/formats';

const WEEKDAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
/** What the national register holds when nobody declared the hours. */
const UNDECLARED = /^(mo-su )?off$/i;
const IN_NOTATION = /^(mo|tu|we|th|fr|sa|su)([-,]\w\w)* (\d\d?:|off)/i;

const always: Localized = { en: 'Day and night, every day', fr: '24 h/24, 7 j/7' };
const words: Partial<Record<string, Localized>> = {
  ph: { en: 'public holidays', fr: 'jours fériés' },
  off: { en: 'closed', fr: 'fermé' },
};

/** "mo 9:00-17:00; tu 9:00-17:00" becomes "mo-tu 9:00-17:00". */
function withRanges(notation: string): string {
  const runs: { first: string; last: string; times: string }[] = [];
  for (const rule of notation.split(/; ?/)) {
    const [, day = rule, times = ''] = /^(\S+)( .*)$/.exec(rule) ?? [];
    const run = runs.at(-1);
    if (run?.times === times && WEEKDAYS[WEEKDAYS.indexOf(day) - 1] === run.last) run.last = day;
    else runs.push({ first: day, last: day, times });
  }
  return runs
    .map(({ first, last, times }) => (first === last ? first : `${first}-${last}`) + times)
    .join('; ');
}

/** Puts OpenStreetMap's notation, which registers use, into words. Any other text stays as it was written. */
export function readableHours(text: string, language: Language): string {
  if (UNDECLARED.test(text)) return '';
  if (text === '24/7') return always[language];
  if (!IN_NOTATION.test(text)) return text;
  const { weekday } = formatsFor(language, 'UTC');
  return withRanges(text.toLowerCase())
    .replace(/[a-z]+/g, (word) =>
      WEEKDAYS.includes(word)
        ? weekday(WEEKDAYS.indexOf(word) + 1, 'short')
        : (words[word]?.[language] ?? word),
    )
    .replace(/, ?/g, ', ')
    .replace(/-/g, '–');
}
