import { fold } from '../text/search';
import type { ClockTime } from '../time/days';
import { monthWeeks } from '../time/periods';
import type { Span } from './hours';

const DAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Turns what clerks type ("du lundi au vendredi de 9h à 12h30") into OpenStreetMap's spelling. */
const respellings: [RegExp, string][] = [
  [/\b(mondays?|mon|lundis?|lun)\b\.?/g, 'mo'],
  [/\b(tuesdays?|tues?|mardis?|mar)\b\.?/g, 'tu'],
  [/\b(wednesdays?|wed|mercredis?|mer)\b\.?/g, 'we'],
  [/\b(thursdays?|thu|jeudis?|jeu)\b\.?/g, 'th'],
  [/\b(fridays?|fri|vendredis?|ven)\b\.?/g, 'fr'],
  [/\b(saturdays?|sat|samedis?|sam)\b\.?/g, 'sa'],
  [/\b(sundays?|sun|dimanches?|dim)\b\.?/g, 'su'],
  [/\b(every day|daily|tous les jours|7j\/7)/g, 'mo-su'],
  [/\b24(\/7|h?\/24)/g, '00:00-24:00'],
  [/\b(closed|fermee?)\b/g, 'off'],
  [/(\d) ?[h.](\d\d)\b/g, '$1:$2'],
  [/(\d) ?h\b/g, '$1:00'],
  [/\b(from|du|de|les?)\b|:(?!\d\d)|\.$/g, ' '],
  [/\b(to|au|a)\b|[–—]/g, '-'],
  [/\b(and|et)\b|[/&]/g, ','],
  [/ /g, ''],
];

const DAY = `(?:${DAY_CODES.join('|').toLowerCase()})`;
const DAYS = `(?:ph|${DAY}(?:-${DAY}|\\[(?:[1-4]|-1)\\])?)`;
const TIME = '(?:[01]?\\d|2\\d):[0-5]\\d';
const RULE = new RegExp(`^(${DAYS}(?:,${DAYS})*)?,?(off|${TIME}-${TIME}(?:,${TIME}-${TIME})*)$`);

type Days = Pick<Span, 'weekdays' | 'monthWeek'>;

/** "mo", "fr-mo" or "su[1]". */
function readDays(text: string): Days {
  const [first = 0, last = first] = (text.match(/[a-z]{2}/g) ?? []).map((code) =>
    DAY_CODES.findIndex((known) => known.toLowerCase() === code),
  );
  return {
    weekdays: EVERY_DAY.filter((weekday) => (weekday + 6 - first) % 7 <= (last + 7 - first) % 7),
    monthWeek: monthWeeks.find((week) => text.endsWith(`[${week}]`)) ?? null,
  };
}

/** OpenStreetMap writes midnight as 24:00, and may write two in the morning as 26:00. */
const readTime = (text: string): ClockTime =>
  `${String(parseInt(text, 10) % 24).padStart(2, '0')}${text.slice(-3)}`;

function spansOf(days: readonly Days[], times: string): Span[] {
  if (times === 'off') return [];
  return times.split(',').flatMap((range) => {
    const [opens = '', closes = ''] = range.split('-').map(readTime);
    return days.map((some) => ({ opens, closes, ...some }));
  });
}

/** One span for all the days that have the same hours. */
function gathered(spans: readonly Span[]): Span[] {
  const byHours = new Map<string, Span>();
  for (const span of spans) {
    const key = [span.opens, span.closes, span.monthWeek].join();
    const days = [...span.weekdays, ...(byHours.get(key)?.weekdays ?? [])];
    byHours.set(key, { ...span, weekdays: EVERY_DAY.filter((weekday) => days.includes(weekday)) });
  }
  return [...byHours.values()].filter(({ weekdays }) => weekdays.length > 0);
}

/** Among OpenStreetMap's day codes "Mar" is March, not mardi; in English words, 9:00-5:00 is seldom a night. */
const isDoubtful = (text: string, spans: readonly Span[]): boolean =>
  (/\bmar\b/i.test(text) && new RegExp(`\\b${DAY}\\b`, 'i').test(text)) ||
  (/\b(mon|tue|wed|thu|fri|sat|sun|daily|every)/i.test(text) &&
    spans.some(({ opens, closes }) => closes <= opens && opens < '13:00' && closes !== '00:00'));

export interface ReadHours {
  hours: Span[];
  /** False when the text says more than `hours` do, and should be kept for residents to read. */
  complete: boolean;
}

const NOT_READ: ReadHours = { hours: [], complete: false };

/**
 * Reads the common forms of OpenStreetMap's opening_hours, and the same in plain French or English.
 * A rule that it cannot read (a season, sunset) may overrule the others, so the hours are then not known.
 */
export function readHours(text: string): ReadHours {
  let spans: Span[] = [];
  let complete = true;
  for (const written of text.split(/[;\n]/).filter((part) => part.trim())) {
    const sentence = respellings.reduce((sofar, [from, to]) => sofar.replace(from, to), fold(written));
    const rules = sentence.replace(/(\d|off),(?=[a-z])/g, '$1;').split(';');
    for (const [index, rule] of rules.entries()) {
      const [, selector, times] = RULE.exec(rule.replace(/^off(.+)/, '$1off')) ?? [];
      if (!times || (!selector && spans.length > 0)) return NOT_READ;
      const selectors = (selector ?? 'mo-su').split(',');
      if (selectors.includes('ph')) complete = false;
      const days = selectors.filter((some) => some !== 'ph').map(readDays);
      // After a semicolon a rule replaces what was said of its days; after a comma it adds to it.
      const replaced = index === 0 || times === 'off' ? days : [];
      for (const { weekdays, monthWeek } of replaced) {
        const isKept = (weekday: number): boolean => !weekdays.includes(weekday);
        if (monthWeek && spans.some((span) => !span.weekdays.every(isKept))) return NOT_READ;
        spans = spans.map((span) => ({ ...span, weekdays: span.weekdays.filter(isKept) }));
      }
      spans = gathered([...spans, ...spansOf(days, times)]);
    }
  }
  return spans.length === 0 || isDoubtful(text, spans) ? NOT_READ : { hours: spans, complete };
}

/** As OpenStreetMap's opening_hours, which `readHours` reads back. */
export const writeHours = (hours: readonly Span[]): string =>
  hours
    .map(({ weekdays, monthWeek, opens, closes }) => {
      const days = weekdays.map((weekday) => `${DAY_CODES[weekday - 1]}${monthWeek ? `[${monthWeek}]` : ''}`);
      return `${days.join()} ${opens}-${closes === '00:00' ? '24:00' : closes}`;
    })
    .join(', ');
