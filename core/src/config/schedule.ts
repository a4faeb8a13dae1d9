import { millis } from '../time/days';
import { afterItsEnd, stateAt, type FeatureState, type Schedule } from './availability';
import { isSame } from './compare';

export const unscheduled = (state: FeatureState): Schedule => ({
  state,
  startsAt: null,
  endsAt: null,
  stateBefore: state,
  beforeEndsAt: null,
});

const ifAhead = (instant: string | null, now: Date): string | null =>
  instant && millis(instant) > now.getTime() ? instant : null;

/** The schedule without what is already past, so that two with the same future are equal. */
export function remainderOf(schedule: Schedule, now: Date): Schedule {
  const present = stateAt(schedule, now);
  return ifAhead(schedule.startsAt, now)
    ? { ...schedule, stateBefore: present, beforeEndsAt: ifAhead(schedule.beforeEndsAt, now) }
    : { ...unscheduled(present), endsAt: ifAhead(schedule.endsAt, now) };
}

export type Period = Pick<Schedule, 'state' | 'startsAt' | 'endsAt'>;

/** Replaces whatever has not started yet. Until the new period starts, the present state holds, and still ends when it was to. */
export function rescheduled(schedule: Schedule, { state, startsAt, endsAt }: Period, now: Date): Schedule {
  const { stateBefore, ...rest } = remainderOf(schedule, now);
  const end = rest.startsAt ? rest.beforeEndsAt : rest.endsAt;
  // "On from Friday", during a pause until Monday, is that same end on another day.
  const kept = end && startsAt && millis(end) < millis(startsAt) && state !== afterItsEnd[stateBefore];
  return { state, startsAt, endsAt, stateBefore, beforeEndsAt: kept ? end : null };
}

export interface Turn {
  at: string;
  state: FeatureState;
}

/** The changes of state still to come, the nearest first. */
export const turnsAhead = (schedule: Schedule, now: Date): Turn[] =>
  [schedule.beforeEndsAt, schedule.startsAt, schedule.endsAt]
    .flatMap((instant) => ifAhead(instant, now) ?? [])
    .map((at) => ({ at, state: stateAt(schedule, new Date(at)) }));

/** The present state, then those to come. */
export const statesAhead = (schedule: Schedule, now: Date): FeatureState[] => [
  stateAt(schedule, now),
  ...turnsAhead(schedule, now).map((turn) => turn.state),
];

/** Anything but off with nothing planned. */
export const isInUse = (schedule: Schedule, now: Date): boolean =>
  statesAhead(schedule, now).some((state) => state !== 'off');

/** When residents next get the feature, if that is planned. */
export const nextOpening = (schedule: Schedule, now: Date): string | undefined =>
  turnsAhead(schedule, now).find((turn) => turn.state === 'on')?.at;

/** Whether a new schedule gives residents the feature or takes it from them, now or later. */
export function effectOnResidents(
  before: Schedule,
  after: Schedule,
  now: Date,
): { opens: boolean; closes: boolean } {
  const unchanged = isSame(remainderOf(before, now), remainderOf(after, now));
  const isOn = (unchanged ? [] : [stateAt(before, now), ...statesAhead(after, now)]).map(
    (state) => state === 'on',
  );
  const turnsTo = (on: boolean): boolean =>
    isOn.some((value, index) => value === on && isOn[index - 1] === !on);
  return { opens: turnsTo(true), closes: turnsTo(false) };
}
