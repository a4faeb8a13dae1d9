import { HOUR } from '../time/days';
import type { Note } from './api';

/** iOS keeps no more local notifications than this for one app. */
export const MOST_REMINDERS = 64;

/** A phone that saves power may fire a reminder this late. */
const GRACE = HOUR;

export interface Reminder extends Note {
  /** When it fires, in milliseconds since 1970. */
  at: number;
}

/** The reminders that the phone should hold: the soonest ones whose feature will be available when they fire. */
export const soonestReminders = (
  wanted: Readonly<Record<string, readonly Reminder[]>>,
  now: Date,
  isAvailable: (feature: string, at: Date) => boolean,
): Reminder[] =>
  Object.entries(wanted)
    .flatMap(([feature, reminders]) =>
      reminders
        .filter(({ at }) => at > now.getTime() && isAvailable(feature, new Date(at)))
        .map((reminder) => ({ ...reminder, id: `${feature}:${reminder.id}` })),
    )
    .sort((one, other) => one.at - other.at)
    .slice(0, MOST_REMINDERS);

const contentOf = ({ id, at, title, body, link }: Reminder): string =>
  JSON.stringify([id, at, title, body, link]);

/** What turns the reminders that a phone holds into those that it should. Scheduling an id again replaces it. */
export function reminderChanges(
  held: readonly Reminder[],
  next: readonly Reminder[],
  now: Date,
): { cancel: Reminder[]; schedule: Reminder[] } {
  const nextIds = new Set(next.map(({ id }) => id));
  const unchanged = new Set(held.map(contentOf));
  const isFiring = ({ at }: Reminder): boolean => at <= now.getTime() && now.getTime() < at + GRACE;
  return {
    cancel: held.filter((reminder) => !nextIds.has(reminder.id) && !isFiring(reminder)),
    schedule: next.filter((reminder) => !unchanged.has(contentOf(reminder))),
  };
}
