import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time/days';
import { MOST_REMINDERS, reminderChanges, soonestReminders } from './reminders';

const now = new Date('2030-03-01T12:00:00Z');
const reminder = (id, delay) => ({ id, at: now.getTime() + delay, title: 'Title', body: '', link: '/' });
const reminders = fc
  .array(fc.integer({ min: -DAY, max: 60 * DAY }), { maxLength: 80, size: 'max' })
  .map((delays) => delays.map((delay, index) => reminder(String(index), delay)));

test('the phone holds the soonest 64 reminders to come, whichever feature wants them', () => {
  fc.assert(
    fc.property(reminders, reminders, (events, waste) => {
      const held = soonestReminders({ events, waste }, now, () => true);
      const toCome = [...events, ...waste].map(({ at }) => at).filter((at) => at > now.getTime());
      expect(held.map(({ at }) => at)).toEqual(
        toCome.sort((one, other) => one - other).slice(0, MOST_REMINDERS),
      );
      expect(new Set(held.map(({ id }) => id)).size).toBe(held.length);
    }),
  );
});

test('a reminder is dropped when its feature will be unavailable as it fires', () => {
  const waste = [reminder('tonight', HOUR), reminder('next week', 7 * DAY)];
  const held = soonestReminders({ waste }, now, (_, at) => at < new Date('2030-03-03'));
  expect(held.map(({ id }) => id)).toEqual(['waste:tonight']);
});

test('only what changed is scheduled or cancelled, and one that is just firing is left alone', () => {
  const [same, gone, firing] = [reminder('same', DAY), reminder('gone', DAY), reminder('firing', -MINUTE)];
  const [stale, moved, added] = [reminder('stale', -DAY), reminder('moved', 3 * DAY), reminder('added', DAY)];
  const held = [same, gone, firing, stale, reminder('moved', 2 * DAY)];
  expect(reminderChanges(held, [same, moved, added], now)).toEqual({
    cancel: [gone, stale],
    schedule: [moved, added],
  });
});
