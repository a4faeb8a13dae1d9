import { DAY } from '@belfry/core/time/days';
import type ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import { LeftOut } from '../readEach';
import type { Wall } from './times';

/** Daily for more than ten years. */
const MOST_PER_RULE = 4000;

const tooOften = new LeftOut({
  en: `It repeats too often. The limits are once a day and ${MOST_PER_RULE} times.`,
  fr: `Il se répète trop souvent. Les limites sont d’une fois par jour et de ${MOST_PER_RULE} fois.`,
});

const stamp = (wall: Wall): string => new Date(wall).toISOString().replace(/[-:]|\.\d+/g, '');

/** Each start that a rule gives from `first` to `last`, which stands in for the rule's own UNTIL. */
export function expandRule(rule: ICAL.Recur, first: Wall, last: Wall): Wall[] {
  const { BYHOUR = [], BYMINUTE = [], BYSECOND = [] } = rule.parts;
  if (
    /^(SECOND|MINUTE|HOUR)LY$/.test(rule.freq) ||
    [BYHOUR, BYMINUTE, BYSECOND].some((part) => part.length > 1)
  )
    throw tooOften;
  if (last < first) return [];

  const endless = Object.assign(rule.clone(), { until: null, count: null });
  const wanted = Math.min(rule.count ?? Infinity, MOST_PER_RULE + 1);
  const starts = new RRuleTemporal({
    rruleString: `DTSTART:${stamp(first)}\nRRULE:${endless.toString()};UNTIL=${stamp(last)}`,
    maxIterations: Math.ceil((last - first) / DAY) + 10,
  }).all((_, index) => index < wanted);
  if (starts.length > MOST_PER_RULE) throw tooOften;
  return starts.map((start) => start.epochMilliseconds);
}
