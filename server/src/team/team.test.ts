import { getMe } from '@belfry/core/auth/api';
import { addColleague, listTeam, removeColleague } from '@belfry/core/team/api';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

test('adding and removing a colleague takes effect on their open session', async ({ town }) => {
  const noor = await town.signedIn('parent', 'noor@town.example');
  const { id } = await town.staff.call(addColleague, { body: { email: 'Noor@town.example' } });
  expect((await noor.attempt(listTeam)).status).toBe(200);
  await town.staff.call(removeColleague, { params: { id } });
  expect((await noor.attempt(listTeam)).status).toBe(403);
});

test('the last staff account stays, even when two remove each other at once', async ({ town }) => {
  const me = await town.staff.call(getMe);
  expect((await town.staff.attempt(removeColleague, { params: me })).body.error.code).toBe('last_staff');

  const noor = await town.signedIn('staff', 'noor@town.example');
  const her = await noor.call(getMe);
  await Promise.all([
    town.staff.attempt(removeColleague, { params: her }),
    noor.attempt(removeColleague, { params: me }),
  ]);
  expect(await town.db.run(`select from users where role = 'staff'`)).toBe(1);
});

test('a list comes in pages, and a cursor from elsewhere is refused', async ({ town }) => {
  for (const name of ['a', 'b', 'd', 'e'])
    await town.staff.call(addColleague, { body: { email: `${name}@town.example` } });
  const first = await town.staff.call(listTeam, { query: { limit: 3 } });
  const second = await town.staff.call(listTeam, { query: { limit: 3, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ email }) => email[0])).toEqual(['a', 'b', 'c', 'd', 'e']);
  expect(second.nextCursor).toBeNull();
  expect((await town.staff.attempt(listTeam, { query: { cursor: 'nonsense' } })).status).toBe(400);
});
