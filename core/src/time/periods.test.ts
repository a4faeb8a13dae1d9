import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { after, instantAt, MINUTE } from './days';
import { wallTimeOf } from './periods';

afterEach(() => vi.unstubAllEnvs());

const zones = [
  'Europe/Paris',
  'America/New_York',
  'America/Santiago',
  'Pacific/Noumea',
  'Australia/Lord_Howe',
];
const clockChanges = ['2027-03-28T01:00Z', '2027-10-31T01:00Z', '2027-03-14T07:00Z', '2027-09-05T04:00Z'];
const nearAClockChange = fc
  .tuple(fc.constantFrom(...clockChanges), fc.integer({ min: -48, max: 48 }))
  .map(([change, quarters]) => after(change, quarters * 15 * MINUTE));

test.each(zones)("the town's clocks read the same on a machine set to %s", (machineZone) => {
  vi.stubEnv('TZ', machineZone);
  for (const timeZone of zones) {
    const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    fc.assert(
      fc.property(nearAClockChange, (instant) => {
        const [day, time] = format.format(instant).split(' ');
        expect(wallTimeOf(instant, timeZone)).toBe(`${day}T${time}`);
        expect(format.format(instantAt(day, '19:00', timeZone))).toBe(`${day} 19:00`);
      }),
    );
  }
});
