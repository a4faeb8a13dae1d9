import { locales, type Language } from '../i18n/language';
import { clockTimeOf, type Day, type Instant } from './days';

const dateStyles = {
  /** 4 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 4 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Monday 4 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Monday 4 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof dateStyles;

export interface Formats {
  /** A calendar day. */
  day(day: Day, style?: DateStyle): string;
  /** The town's day at a moment. */
  date(instant: Instant, style?: DateStyle): string;
  /** 08:41 */
  time(instant: Instant): string;
  /** 4 Jan, 08:41 */
  dateTime(instant: Instant, style?: DateStyle): string;
  /** The name of a weekday, Monday being 1. */
  weekday(weekday: number, length?: 'long' | 'short'): string;
  number(value: number): string;
  euros(cents: number): string;
}

// Building an Intl formatter costs about a hundred times more than using one.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Dates and numbers as a language writes them, in the town's time zone. */
export function formatsFor(language: Language, timeZone: string): Formats {
  const locale = locales[language];
  const write = (instant: Instant, options: Intl.DateTimeFormatOptions): string => {
    const key = locale + JSON.stringify(options);
    const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(key, format);
    const written = format.format(new Date(instant));
    // Intl does not know that French writes the first of the month as an ordinal.
    return language === 'fr' && options.day ? written.replace(/\b1(?=\s)/, '1er') : written;
  };
  const date: Formats['date'] = (instant, style = 'long') =>
    write(instant, { ...dateStyles[style], timeZone });
  // Not through Intl, which on Android writes half past midnight as 24:30.
  const time: Formats['time'] = (instant) => clockTimeOf(instant, timeZone);
  return {
    date,
    time,
    day: (day, style = 'long') => write(day, { ...dateStyles[style], timeZone: 'UTC' }),
    dateTime: (instant, style = 'short') => `${date(instant, style)}, ${time(instant)}`,
    // 1 January 2024 was a Monday.
    weekday: (weekday, length = 'long') => write(`2024-01-0${weekday}`, { weekday: length, timeZone: 'UTC' }),
    number: (value) => value.toLocaleString(locale),
    euros: (cents) => (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' }),
  };
}
