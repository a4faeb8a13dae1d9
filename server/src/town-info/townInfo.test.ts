import { listInfoPages } from '@belfry/core/town-info/api';
import { orderInfoPages, staffInfoPages } from '@belfry/core/town-info/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

test('pages follow the order that staff gave; those it left out, and new ones, come after', async ({
  town,
}) => {
  const add = async (title) =>
    (await town.staff.call(staffInfoPages.create, { body: { title, body: 'Text' } })).id;
  const [hours, , police, deleted] = [
    await add('Hours'),
    await add('Library'),
    await add('Police'),
    await add('Old'),
  ];
  await town.staff.call(staffInfoPages.remove, { params: { id: deleted } });
  await town.staff.call(orderInfoPages, { body: { ids: [police, deleted, hours] } });
  await add('Archives');
  const { items } = await town.guest().call(listInfoPages);
  expect(items.map(({ title }) => title)).toEqual(['Police', 'Hours', 'Library', 'Archives']);
});
