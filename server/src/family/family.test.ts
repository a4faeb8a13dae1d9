import { getMe } from '@belfry/core/auth/api';
import {
  cancelPayment,
  getInvoice,
  listBookings,
  listChildren,
  listInvoices,
  payInvoice,
} from '@belfry/core/family/api';
import {
  staffBookings,
  staffChildren,
  staffInvoices,
  recordCounterPayment,
} from '@belfry/core/family/staffApi';
import { deleteMyAccount } from '@belfry/core/privacy/api';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const CAMILLE = 'camille@home.example';
const bill = { parentEmail: CAMILLE, period: 'March 2031', amountCents: 1250 };

async function enrol({ staff }) {
  const child = await staff.call(staffChildren.create, {
    body: { parentEmail: ' Camille@Home.example ', firstName: 'Léa', school: 'Jean-Moulin' },
  });
  for (const date of ['2031-03-05', '2031-03-03', '2031-03-04'])
    await staff.call(staffBookings.create, { body: { childId: child.id, service: 'canteen', date } });
  return { child, invoice: await staff.call(staffInvoices.create, { body: bill }) };
}

test('a parent sees what staff entered for their address, and nobody else does', async ({ town }) => {
  const { invoice } = await enrol(town);
  const [camille, neighbour] = [await town.signedIn('parent', CAMILLE), await town.signedIn('parent')];
  const parentId = (await camille.call(getMe)).id;
  expect((await camille.call(listChildren)).items).toMatchObject([{ firstName: 'Léa', parentId }]);
  expect((await camille.call(listBookings)).items).toHaveLength(3);
  expect((await camille.call(listInvoices)).items).toMatchObject([
    { amountCents: 1250, status: 'unpaid', parentId },
  ]);

  for (const list of [listChildren, listBookings, listInvoices]) {
    expect((await neighbour.call(list)).items).toEqual([]);
    expect((await town.guest().attempt(list)).status).toBe(401);
  }
  for (const endpoint of [getInvoice, payInvoice])
    expect((await neighbour.attempt(endpoint, { params: invoice })).status).toBe(404);
  const { attemptId } = await camille.call(payInvoice, { params: invoice });
  expect((await neighbour.attempt(cancelPayment, { params: { id: attemptId } })).status).toBe(404);
});

test('bookings turn from upcoming to past at the town’s midnight, and owed invoices come first', async ({
  town,
}) => {
  await town.setTime('2031-03-03T23:30:00Z');
  await enrol(town);
  const newer = await town.staff.call(staffInvoices.create, { body: bill });
  await town.staff.call(recordCounterPayment, { params: newer });

  const camille = await town.signedIn('parent', CAMILLE);
  const dates = async (when) =>
    (await camille.call(listBookings, { query: { when } })).items.map(({ date }) => date);
  expect(await dates('upcoming')).toEqual(['2031-03-04', '2031-03-05']);
  expect(await dates('past')).toEqual(['2031-03-03']);
  const first = await camille.call(listInvoices, { query: { limit: 1 } });
  const second = await camille.call(listInvoices, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ ref }) => ref)).toEqual(['F-2031-0001', 'F-2031-0002']);
});

test('a double entry or a wrong amount is refused beside its field', async ({ town }) => {
  await town.setTime('2031-03-03T12:00:00Z');
  const { child, invoice } = await enrol(town);
  const refused = async ({ create }, body) =>
    Object.keys((await town.staff.attempt(create, { body })).body.error.fields);
  expect(await refused(staffChildren, { parentEmail: CAMILLE, firstName: 'léa' })).toEqual(['firstName']);
  expect(await refused(staffBookings, { childId: child.id, service: 'canteen', date: '2031-03-04' })).toEqual(
    ['date'],
  );
  expect(await refused(staffInvoices, { ...bill, ref: invoice.ref })).toEqual(['ref']);
  for (const amountCents of [0, -5, 12.5, 1_000_001])
    expect(await refused(staffInvoices, { ...bill, amountCents })).toEqual(['amountCents']);

  await town.staff.call(staffInvoices.create, { body: { ...bill, ref: 'F-2031-0002' } });
  expect((await town.staff.call(staffInvoices.create, { body: bill })).ref).toBe('F-2031-0003');
});

test('deleting an account takes its children and bookings, and leaves the town its invoices', async ({
  town,
}) => {
  const { invoice } = await enrol(town);
  const camille = await town.signedIn('parent', CAMILLE);
  await camille.call(deleteMyAccount);
  expect((await town.staff.call(staffChildren.list)).items).toEqual([]);
  expect((await town.staff.call(staffBookings.list)).items).toEqual([]);
  expect((await town.staff.call(staffInvoices.list)).items).toEqual([invoice]);
});
