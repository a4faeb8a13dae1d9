import { afterEach, expect, test, vi } from 'vitest';
import { readCalendar } from '../files/calendar';
import { finalReport, openSession } from '../session';
import { withSpools } from '../spool';
import { readOccurrences } from './occurrences';

const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\n');

const read = (...components) =>
  withSpools(async (newSpool) => {
    const town = { timeZone: 'Europe/Paris', lat: 43.6, lng: 3.88 };
    const context = { town, now: new Date('2027-01-10T10:00:00Z'), language: 'en' };
    const session = openSession(context, { answers: {} }, newSpool);
    const text = ['BEGIN:VCALENDAR', ...components, 'END:VCALENDAR'].join('\n');
    const occurrences = [...(await readOccurrences(await readCalendar([text], newSpool), session))];
    return {
      ...finalReport(session),
      occurrences,
      starts: occurrences.map(({ startsAt }) => startsAt.slice(0, 16)),
    };
  });

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
  'an endless rule gives the same days up to a stated horizon on a server in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const { occurrences, notes } = await read(
      event('DTSTART;VALUE=DATE:20261224', 'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TH'),
    );
    expect([0, 1, -1].map((index) => occurrences.at(index).day)).toEqual([
      '2026-12-24',
      '2027-01-07',
      '2028-12-21',
    ]);
    expect(occurrences[0]).toMatchObject({
      allDay: true,
      startsAt: '2026-12-23T23:00:00.000Z',
      endsAt: '2026-12-24T23:00:00.000Z',
    });
    expect(notes).toEqual([expect.stringContaining('up to 31 December 2028')]);
  },
);

test('a weekly event keeps its hour across the clock change, without its exceptions and with its moves', async () => {
  const { starts, occurrences, notes } = await read(
    event(
      'UID:a',
      'DTSTART;TZID=Europe/Paris:20270315T183000',
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;UNTIL=20270412T163000Z',
      'EXDATE:20270322T173000Z',
    ),
    event('UID:a', 'RECURRENCE-ID;TZID=Europe/Paris:20270405T183000', 'DTSTART:20270406T100000'),
  );
  expect(starts).toEqual(['2027-03-15T17:30', '2027-03-29T16:30', '2027-04-12T16:30', '2027-04-06T08:00']);
  expect(occurrences[0].endsAt).toBe('2027-03-15T18:30:00.000Z');
  expect(occurrences[3].recurrenceId).toBe('2027-04-05T16:30:00.000Z');
  expect(notes).toEqual([]);
});

test('a zone that the file defines, a bare date and a count are honoured', async () => {
  const zone =
    'BEGIN:VTIMEZONE\nTZID:Island Time\nBEGIN:STANDARD\nDTSTART:16010101T000000\nTZOFFSETFROM:+0400\nTZOFFSETTO:+0400\nEND:STANDARD\nEND:VTIMEZONE';
  const { starts } = await read(
    zone,
    event('DTSTART;TZID=Island Time:20270601T120000'),
    event('DTSTART:20270101', 'RRULE:FREQ=DAILY;COUNT=2'),
  );
  expect(starts).toEqual(['2027-06-01T08:00', '2026-12-31T23:00', '2027-01-01T23:00']);
});

test("an unknown zone is taken for the town's, and the clerk is told", async () => {
  const { starts, notes } = await read(event('DTSTART;TZID=Romance Standard Time:20270601T120000'));
  expect(starts).toEqual(['2027-06-01T10:00']);
  expect(notes).toEqual([expect.stringContaining('“Romance Standard Time” is unknown')]);
});

test('a bad, cancelled or explosive event is left out with its line, and spoils no other', async () => {
  const { occurrences, problems } = await read(
    event('DTSTART:20270101T100000Z', 'RRULE:FREQ=SECONDLY'),
    event('DTSTART:someday'),
    event('DTSTART:20270101T100000Z', 'STATUS:CANCELLED'),
    event('DTSTART;VALUE=DATE:20270231'),
    event('DTSTART:20270101T100000Z', 'SUMMARY:Fête\\, bal', 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'),
  );
  expect(problems.map(({ line, message }) => `${line} ${message.split('.')[0]}`).sort()).toEqual([
    '13 This event cannot be read',
    '2 It repeats too often',
    '6 This event cannot be read',
    '9 It is marked as cancelled',
  ]);
  expect(occurrences.map(({ summary }) => summary)).toEqual(['Fête, bal']);
});

test('a calendar of more than 50,000 dates is refused', async () => {
  const daily = event('DTSTART;VALUE=DATE:20200101', 'RRULE:FREQ=DAILY');
  await expect(read(...Array(1000).fill(daily))).rejects.toThrow('more than 50,000 dates');
});

test('a move may come before its event, and an enclosed file is passed over', async () => {
  const { starts, occurrences } = await read(
    event('UID:a', 'RECURRENCE-ID:20270102T100000Z', 'DTSTART:20270105T100000Z'),
    event(
      'UID:a',
      `ATTACH;ENCODING=BASE64:${'QUJD\n '.repeat(250_000)}`,
      'SUMMARY:Two \n words ',
      'DTSTART:20270101T100000Z',
      'RRULE:FREQ=DAILY;COUNT=2',
    ),
  );
  expect(starts).toEqual(['2027-01-05T10:00', '2027-01-01T10:00']);
  expect(occurrences[1].summary).toBe('Two words');
});

test('a day that begins before 1900 in UTC, which the API cannot carry, is left out', async () => {
  expect(await read(event('DTSTART;VALUE=DATE:19000101'))).toMatchObject({ leftOut: 1, starts: [] });
});
