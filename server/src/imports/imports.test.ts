import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportList, getImportProgress, importFile } from '@belfry/core/imports/staffApi';
import { staffNumbers } from '@belfry/core/numbers/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';
import { openContext } from '../context';
import { importCommand } from './command';
import { csvExporter } from './exporter';
import { matched, pairItems } from './identity';
import { indexesByKey } from './keyIndex';
import { withSpools } from './spool';
import { column, required } from './table/columns';
import { tableImporter } from './table/tableImporter';

const params = { featureKey: 'numbers' };
const send = (town, content, query = {}) =>
  town.staff.attempt(importFile, { params, query, file: new File([content], 'list.csv') });
const numbersIn = async (town) => (await town.staff.call(staffNumbers.list)).items;

test('a file is previewed, applied, and applied again with no duplicates and nothing erased', async ({
  town,
}) => {
  await town.staff.call(staffNumbers.create, {
    body: { name: 'Mairie', phone: '01 99 00 10 00', note: 'Mornings' },
  });
  const csv =
    'Numéros utiles\n;\n"NOM,C,80";Téléphone (fixe)\nMAIRIE;01 99 00 10 01\nSAMU;15\nPiscine;bientôt\nsamu;15\nA;B;C\nTotal;4';

  expect((await send(town, csv, { dryRun: true })).body).toMatchObject({
    created: 1,
    updated: 1,
    leftOut: 4,
    problems: [
      { line: 6, message: 'Phone: “bientôt” is not a phone number.' },
      { line: 7, message: 'It repeats line 5.' },
      { line: 8, message: expect.stringContaining('more cells than the header') },
      { line: 9, message: 'It is a total.' },
    ],
  });
  expect(await numbersIn(town)).toHaveLength(1);

  const twice = await Promise.all([send(town, csv), send(town, csv, { dryRun: false })]);
  expect(twice.map(({ body }) => body.created).sort()).toEqual([0, 1]);
  expect(await numbersIn(town)).toMatchObject([
    { name: 'SAMU', emergency: true },
    { phone: '01 99 00 10 01', note: 'Mornings', emergency: false },
  ]);
});

test('a column that is not recognised is asked for, and can be given by name or number', async ({ town }) => {
  const csv = 'Qui,Ligne\nAccueil,3949';
  expect((await send(town, csv)).body.error.message).toContain('No column was recognised as “Name”');
  expect((await send(town, csv, { dryRun: true })).body.columns).toEqual([
    { name: 'Qui', example: 'Accueil' },
    { name: 'Ligne', example: '3949' },
  ]);
  for (const columns of ['{"name":9}', '{"colour":1}', 'nonsense'])
    expect((await send(town, csv, { columns })).status).toBe(400);
  expect((await send(town, csv, { columns: '{"name":"qui","phone":2}' })).body.created).toBe(1);
});

test("an export suits its reader's spreadsheet, keeps text as text, and imports back", async ({ town }) => {
  const body = {
    name: '=1+1; "Été"',
    phone: '0199001000',
    note: '@home, late',
    category: null,
    emergency: true,
  };
  const { id } = await town.staff.call(staffNumbers.create, { body });
  town.staff.headers['Accept-Language'] = 'fr';
  const csv = String(await town.staff.call(exportList, { params }));
  expect(csv).toBe(
    `\uFEFFNom;Téléphone;Précision;Catégorie;Urgence\r\n"'=1+1; ""Été""";'0199001000;"'@home, late";;oui\r\n`,
  );

  await town.staff.call(staffNumbers.remove, { params: { id } });
  await send(town, csv);
  expect(await numbersIn(town)).toMatchObject([body]);
});

test("the command reads from the operator's folder, takes answers, and saves all or nothing", async ({
  town,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'belfry-'));
  await writeFile(join(folder, 'list.csv'), 'Town,Name,Phone\nAure,Desk,3949\nLys,Pool,3950');
  vi.stubEnv('INIT_CWD', folder);
  onTestFinished(() => vi.unstubAllEnvs() && rm(folder, { recursive: true }));

  const failing = tableImporter({
    feature: 'polls',
    columns: { town: required(column('Town', 'Commune')), name: column('Name', 'Nom') },
    async prepare(rows, { ask }) {
      const choices = [];
      for await (const row of rows) choices.push({ value: row.text('town'), label: row.text('town') });
      return ask({ key: 'town', text: { en: 'Which town?' }, choices });
    },
    read: (row, chosen) => (row.text('town') === chosen ? { name: row.text('name') } : null),
    stored: () => [],
    identities: [({ name }) => [name]],
    describe: ({ name }) => name,
    save: ({ db }) => db.run('delete from useful_numbers').then(() => db.run('select 1 / 0')),
  });
  const run = (line) =>
    importCommand.run(
      { ...town.runtime, modules: [...town.runtime.modules, { importers: [failing] }] },
      line.split(' '),
    );

  expect(await run('numbers list.csv')).toContain('2 created, 0 updated, 0 left out.');
  await expect(run('numbers other.csv')).rejects.toThrow('There is no file at');
  await expect(run('nothing list.csv')).rejects.toThrow('There is no import for “nothing”');
  await expect(run('polls list.csv')).rejects.toThrow('Which town? (town: Aure | Lys)');
  expect(await run('polls list.csv --dry-run --answer town=lys')).toContain('1 created');
  await expect(run('polls list.csv --answer town=lys')).rejects.toThrow('division by zero');
  expect(await numbersIn(town)).toHaveLength(2);
});

test('whatever the rows and their order, a second import pairs each with its own stored item', async () => {
  const row = fc.record({
    name: fc.constantFrom('Martin', 'MARTIN', 'Roche'),
    role: fc.constantFrom('Mayor', 'Deputy'),
    line: fc.nat(),
  });
  const identities = [({ name, role }) => [name, role], ({ name }) => [name]];
  await fc.assert(
    fc.asyncProperty(fc.array(row), async (rows) => {
      const stored = rows.map((item) => matched(item));
      const items = rows.toReversed();
      const pairs = await pairItems(items, stored, identities);
      expect(new Set(pairs.values())).toEqual(new Set(stored.keys()));
      expect([...pairs].every(([item, before]) => items[item].role === stored[before].role)).toBe(true);
    }),
  );
});

test('a long import tells how many rows it has saved, and shows none of them before the last', async ({
  town,
}) => {
  const run = randomUUID();
  const progress = async () => (await town.staff.call(getImportProgress, { params: { id: run } })).progress;
  const rows = Array.from(
    { length: 600 },
    (_, index) => `Desk ${index};3949;"${'x'.repeat(95)}\n${'y'.repeat(95)}"`,
  );
  await send(town, 'Name;Phone\nDesk 599;3949');

  let importing;
  await town.db.transaction(async (db) => {
    await db.run('select from useful_numbers for update');
    importing = send(town, ['Name;Phone;Other', ...rows, 'Pool;soon'].join('\n'), { run });
    await expect.poll(progress).toEqual({ step: 'saving', done: 500, total: 600 });
    expect(await numbersIn(town)).toHaveLength(1);
  });
  expect((await importing).body).toMatchObject({ created: 599, updated: 1, problems: [{ line: 1202 }] });
  expect(await progress()).toBeNull();
  const exported = await town.staff.call(exportList, { params });
  expect((await send(town, exported, { dryRun: true })).body).toMatchObject({ created: 0, updated: 600 });
});

test('spools that share a file give back what each was given, in turn or by index', async () => {
  const text = fc
    .tuple(fc.string({ unit: 'binary' }), fc.nat(900))
    .map(([part, times]) => part.repeat(times));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(1), text), { maxLength: 40, size: 'max' }), (pushes) =>
      withSpools(async (newSpool) => {
        const spools = [newSpool(), newSpool()];
        for (const [which, item] of pushes) spools[which].push(item);
        spools.forEach((spool, index) => {
          const given = pushes.filter(([which]) => which === index).map(([, item]) => item);
          expect([...spool]).toEqual(given);
          expect([...given.keys()].reverse().map((at) => spool.at(at))).toEqual(given.toReversed());
        });
      }),
    ),
    { numRuns: 30 },
  );
});

test('the first thousand problems in the file are listed, whichever step found them', async ({ town }) => {
  const rows = ['Name;Phone', 'Desk;3949', 'Desk;3949', ...Array(2500).fill('Pool;soon')];
  const { problems, notes, leftOut } = (await send(town, rows.join('\n'), { dryRun: true })).body;
  expect(problems.map(({ line }) => line)).toEqual(Array.from({ length: 1000 }, (_, index) => index + 3));
  expect([leftOut, ...notes]).toEqual([2501, 'Only the first 1,000 of 2,501 problems are listed.']);
});

test('an index gives the places of each key in order, as a search of the list would', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom('', 'a', 'b', 'é', undefined)), async (keys) => {
      const index = await indexesByKey(keys, (key) => key);
      for (const key of ['', 'a', 'b', 'é']) {
        const places = [...keys.keys()].filter((at) => keys[at] === key);
        expect(index.get(key) ?? []).toEqual(places);
      }
    }),
  );
});

test('an export that nobody waits for any more gives up its turn', async ({ town }) => {
  const request = new AbortController();
  function* items() {
    for (let number = 0; number < 1000; number += 1) {
      if (number === 150) request.abort();
      yield { number };
    }
  }
  const exporter = csvExporter({ feature: 'numbers', columns: { number: { label: { en: 'N' } } }, items });
  const context = { ...(await openContext(town.runtime)), language: 'en', request };
  await expect(exporter.csv(context)).rejects.toMatchObject({ code: 'broken_off' });
});
