import { fold } from '@belfry/core/text/search';
import { addDays, clockTimeOf, dayOf, type ClockTime, type Day } from '@belfry/core/time/days';
import { day as validDay } from '@belfry/core/validation/fields';
import type { Many } from '../turns';
import { checked } from './checked';

export const dateOrders = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

const MONTHS = 'jan fe[bv] mar a[pv]r ma[iy] jun|juin jul|juil aug|aou sep oct nov dec'
  .split(' ')
  .map((start) => new RegExp(`^(?:${start})`));
const WEEKDAY =
  /^(?:(?:lun|mer|jeu|ven|sam|dim|mon|tue|wed|thu|fri|sat|sun)[a-z]*|mardi|mar(?=\.? \d+(?:er)?[ /][a-z\d]+\.?[ /]))[.,]? /;
const TIME_OF_DAY = /(?:t|,? (?:a |at )?)\d{1,2}[:h].*$/;
/** Spreadsheets count days from here. Five digits reach from 1927 to 2173. */
const SERIAL_ORIGIN = '1899-12-30';

/** A two-digit year is from 1970 to 2069. */
function dayFrom(year = '', month = '', date = ''): Day | undefined {
  const fullYear = year.length === 2 ? (year < '70' ? '20' : '19') + year : year;
  return checked(validDay, `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`).value;
}

/** A moment with its offset from UTC, as open-data portals write it, falls on the town's day and not on its own. */
const momentIn = (text: string): string | undefined =>
  /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:\d\d)$/.test(text) && Date.parse(text) ? text : undefined;

/** 2024-01-31, 31/01/24, 31.01.2024 08:30, "mercredi 31 janvier 2024", "Jan 31st, 2024", 20240131 or 45322. */
export function readDay(text: string, order: DateOrder, timeZone: string): Day | undefined {
  if (momentIn(text)) return checked(validDay, dayOf(text, timeZone)).value;
  const date = fold(text).replace(TIME_OF_DAY, '').replace(WEEKDAY, '');
  if (/^\d{5}(?:[.,]\d+)?$/.test(date)) return addDays(SERIAL_ORIGIN, parseInt(date));
  if (/^\d{8}$/.test(date)) return dayFrom(date.slice(0, 4), date.slice(4, 6), date.slice(6));

  const parts = date.replace(/(?<=\d)(?:er|st|nd|rd|th)\b|\b(?:le|of)\b/g, '').match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return undefined;
  const [first = '', second, third] = parts.filter((part) => /\d/.test(part));
  if (third === undefined) {
    const month = String(MONTHS.findIndex((name) => parts.some((part) => name.test(part))) + 1);
    return first.length === 4 ? dayFrom(first, month, second) : dayFrom(second, month, first);
  }
  if (first.length === 4) return dayFrom(first, second, third);
  return order === 'day-first' ? dayFrom(third, second, first) : dayFrom(third, first, second);
}

/** The first day of "March 2027", 03/2027 or 2027-03. */
export function readMonth(text: string): Day | undefined {
  if (/^\d{4}-\d\d$/.test(text)) return dayFrom(text.slice(0, 4), text.slice(5), '1');
  return /^(?:\p{L}+\.? |\d\d?\/)\d{4}$/u.test(text) ? readDay(`1 ${text}`, 'day-first', 'UTC') : undefined;
}

/** The order that most of a column's dates demand, and else the first cell that could be either. */
export async function dateOrderOf<Cell extends { text: string }>(
  cells: Many<Cell>,
): Promise<{ order?: DateOrder; doubtful?: Cell }> {
  const seen = new Set<string>();
  let dayFirstLead = 0;
  let doubtful: Cell | undefined;
  for await (const cell of cells) {
    if (seen.has(cell.text)) continue;
    const [dayFirst, monthFirst] = dateOrders.map((order) => readDay(cell.text, order, 'UTC'));
    if (dayFirst ?? monthFirst) seen.add(cell.text);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) doubtful ??= cell;
    dayFirstLead += Number(Boolean(dayFirst)) - Number(Boolean(monthFirst));
  }
  return dayFirstLead === 0 ? { doubtful } : { order: dayFirstLead > 0 ? 'day-first' : 'month-first' };
}

/** 8:30, 08:30:00, 8h30, 8 h or 8:30 pm, alone or after a date. */
export function readTime(text: string, timeZone: string): ClockTime | undefined {
  if (momentIn(text)) return clockTimeOf(text, timeZone);
  const [, hours, minutes = '00', half] =
    /(?:^|[ t])(\d{1,2})(?: ?[:h] ?([0-5]\d)?(?::[\d.]+)?|(?= ?[ap]m)) ?([ap]m)?$/.exec(fold(text)) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minutes}` : undefined;
}
