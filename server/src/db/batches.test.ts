import { test } from '@belfry/dev/testing/vitest';
import fc from 'fast-check';
import { expect } from 'vitest';

const numbers = 'json_array_elements_text(batch) with ordinality as asked(number, turn)';
const DIVIDE = {
  name: 'divide',
  sql: `select turn, 720 / number::int as quotient, json_array_length(batch) as size from ${numbers} where number::int >= 0`,
};

test('each caller in a crowd gets their own row, no row, or their own failure', async ({ town }) => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -1, max: 6 }), { maxLength: 80, size: 'max' }),
      async (divisors) => {
        const answers = divisors.map((divisor) =>
          town.db.batched(DIVIDE, divisor).then(
            (row) => row?.quotient,
            (error) => error.code,
          ),
        );
        expect(await Promise.all(answers)).toEqual(
          divisors.map((divisor) => (divisor > 0 ? 720 / divisor : divisor === 0 ? '22012' : undefined)),
        );
      },
    ),
    { numRuns: 25 },
  );
  const crowd = await Promise.all(Array.from({ length: 12 }, () => town.db.batched(DIVIDE, 1)));
  expect(crowd.map(({ size }) => size)).toEqual([1, 1, ...Array(10).fill(10)]);
});

test('locked rows hold up only the callers who need them, and each write happens once', async ({ town }) => {
  const { db } = town;
  await db.run(`create table tallies as select id, 0 as total from generate_series(1, 5) as id`);
  const add = {
    name: 'add',
    sql: `select turn, add_one(number::int) as total from ${numbers}`,
  };
  await db.run(
    `create function add_one(int) returns int language sql as 'update tallies set total = total + 1 where id = $1 returning total'`,
  );
  const heldUp = await db.transaction(async (within) => {
    await within.run(`select from tallies where id <= 3 for update`);
    const calls = [1, 2, 3, 4, 5].map((id) => db.batched(add, id));
    await Promise.all(calls.slice(3));
    return calls.slice(0, 3);
  });
  await Promise.all(heldUp);
  expect(await db.rows(`select distinct total from tallies`)).toEqual([{ total: 1 }]);
});

test('a batch whose connection is cut is not run again, since it may have committed', async ({ town }) => {
  const cut = {
    name: 'cut',
    sql: `select turn, case when turn = 2 then pg_terminate_backend(pg_backend_pid()) end from ${numbers}`,
  };
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map((number) => town.db.batched(cut, number)));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'rejected']);
});
