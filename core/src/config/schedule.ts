import { millis } from '../time/days';
import { stateAt, type FeatureState, type Schedule } from './availability';
import { isSame } from './compare';

export const unscheduled = (state: FeatureState): Schedule => ({
  state,
  stateBefore: state,
  startsAt: null,
  endsAt: null,
});

const ifAhead = (instant: string | null, now: Date): string | null =>
  instant && millis(instant) > now.getTime() ? instant : null;

/** The schedule without what is already past, so that two with the same future are equal. */
export function remainderOf(schedule: Schedule, now: Date): Schedule {
  if (ifAhead(schedule.startsAt, now)) return schedule;
  return { ...unscheduled(stateAt(schedule, now)), endsAt: ifAhead(schedule.endsAt, now) };
}

export interface Turn {
  at: string;
  state: FeatureState;
}

/** The changes of state still to come, the nearest first. */
export const turnsAhead = (schedule: Schedule, now: Date): Turn[] =>
  [schedule.startsAt, schedule.endsAt]
    .flatMap((instant) => ifAhead(instant, now) ?? [])
    .map((at) => ({ at, state: stateAt(schedule, new Date(at)) }));

/** The present state, then those to come. */
export const statesAhead = (schedule: Schedule, now: Date): FeatureState[] => [
  stateAt(schedule, now),
  ...turnsAhead(schedule, now).map((turn) => turn.state),
];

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
