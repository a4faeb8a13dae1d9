import type { Localized } from '../i18n/language';
import { DAY, millis } from '../time/days';
import type { Formats } from '../time/formats';
import type { Offer, RequestInput, TownRequest } from './api';
import type { RequestKind } from './manifest';

type Timed = Pick<TownRequest, 'startsAt' | 'endsAt'>;
type Outcome = Exclude<TownRequest['status'], 'pending'>;

const MOST_DAYS_AHEAD = 731;
const MOST_DAYS_OF_HIRE = 14;

const isOver = ({ startsAt, endsAt }: Timed, now: Date): boolean =>
  millis(endsAt ?? startsAt) <= now.getTime();

/** What a request may still become. Only staff accept and decline; either side cancels. */
export function nextStatuses(request: Timed & Pick<TownRequest, 'status'>, now: Date): Outcome[] {
  if (request.status === 'pending') return ['accepted', 'declined', 'cancelled'];
  return request.status === 'accepted' && !isOver(request, now) ? ['cancelled'] : [];
}

/** Why this time can neither be asked for nor fixed, if so. */
export function timeProblem(time: string, now: Date): Localized | undefined {
  const ahead = millis(time) - now.getTime();
  if (ahead <= 0) return { en: 'This time has already passed.', fr: 'Cet horaire est déjà passé.' };
  if (ahead > MOST_DAYS_AHEAD * DAY)
    return { en: 'Pick a date within two years.', fr: 'Choisissez une date dans les deux ans à venir.' };
  return undefined;
}

function endProblem({ startsAt, endsAt }: Timed): Localized | undefined {
  if (!endsAt || endsAt <= startsAt)
    return { en: 'Pick an end that is after the start.', fr: 'Choisissez une fin postérieure au début.' };
  if (millis(endsAt) - millis(startsAt) <= MOST_DAYS_OF_HIRE * DAY) return undefined;
  return {
    en: `Ask for at most ${MOST_DAYS_OF_HIRE} days at a time.`,
    fr: `Demandez au plus ${MOST_DAYS_OF_HIRE} jours à la fois.`,
  };
}

const sizeProblem = (attendees: number | null, capacity: number | null): Localized | undefined =>
  attendees && capacity && attendees > capacity
    ? { en: `There is room for at most ${capacity}.`, fr: `La capacité maximale est de ${capacity}.` }
    : undefined;

/** The first field of a request that cannot stand, with the reason. */
export function requestProblem(
  kind: RequestKind,
  { capacity }: Pick<Offer, 'capacity'>,
  input: RequestInput,
  now: Date,
): [field: string, reason: Localized] | undefined {
  type Check = [string, Localized | undefined];
  const ofItsKind: Check[] =
    kind === 'hire'
      ? [
          ['endsAt', endProblem(input)],
          ['attendees', sizeProblem(input.attendees, capacity)],
        ]
      : input.otherTimes.map((time, index) => [
          `otherTimes.${index}`,
          time ? timeProblem(time, now) : undefined,
        ]);
  const checks: Check[] = [['startsAt', timeProblem(input.startsAt, now)], ...ofItsKind];
  return checks.find((check): check is [string, Localized] => check[1] !== undefined);
}

/** "Saturday 6 March 2027, 14:00 – 18:00". The end gets its own date when that differs. */
export function whenText(
  { startsAt, endsAt }: { startsAt: string; endsAt?: string | null },
  formats: Formats,
): string {
  const start = formats.dateTime(startsAt, 'full');
  if (!endsAt) return start;
  const sameDay = formats.date(startsAt) === formats.date(endsAt);
  return `${start} – ${sameDay ? formats.time(endsAt) : formats.dateTime(endsAt, 'weekday')}`;
}
