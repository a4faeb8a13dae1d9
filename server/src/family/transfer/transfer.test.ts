import { payInvoice } from '@belfry/core/family/api';
import { staffBookings, staffChildren, staffInvoices, withdrawInvoice } from '@belfry/core/family/staffApi';
import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { testCards } from '@belfry/dev/payments/testCards';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const params = { featureKey: 'family' };
const upload = ({ staff }, content) =>
  staff.call(importFile, { params, file: new File([content], 'list.csv') });
const listed = async ({ staff }, { list }) => (await staff.call(list)).items;
const exported = async ({ staff }, kind) =>
  (await staff.attempt(exportList, { params, query: { kind } })).body;
const linesOf = ({ problems }) => problems.map(({ line }) => line);

test('children and bookings import once, without birth dates, and a status that staff set stays', async ({
  town,
}) => {
  const children = `Prénom de l'enfant;Date de naissance;École;Mail du responsable
Léa;03/04/2018;Jean-Moulin;Camille@Home.example
Tom;12/09/2021;;camille@home.example
Maya;01/01/2019;Jean-Moulin;no address`;
  const bookings = `Enfant;E-mail;Activité;Date;État
LEA;camille@home.example;Restauration scolaire;14/01/2027;Réservé
Tom;camille@home.example;Garderie;15/01/2027;Réservé
Zoé;camille@home.example;Cantine;15/01/2027;Réservé`;
  for (const file of [children, bookings]) {
    const report = await upload(town, file);
    expect([report.created, linesOf(report)]).toEqual([2, [4]]);
  }
  const [, lunch] = await listed(town, staffBookings);
  await town.staff.call(staffBookings.update, { params: lunch, body: { ...lunch, status: 'cancelled' } });

  const again = [children, await exported(town, 'children'), await exported(town, 'bookings')];
  for (const file of [...again, bookings.replace('15/01/2027;Réservé', '15/01/2027;Annulée')])
    expect(await upload(town, file)).toMatchObject({ created: 0, updated: 2 });
  expect(await listed(town, staffChildren)).toMatchObject([
    { firstName: 'Léa', school: 'Jean-Moulin' },
    { firstName: 'Tom' },
  ]);
  expect(await listed(town, staffBookings)).toMatchObject([
    { firstName: 'Tom', service: 'after_school', date: '2027-01-15', status: 'cancelled' },
    { firstName: 'Léa', service: 'canteen', date: '2027-01-14', status: 'cancelled' },
  ]);
});

test('importing invoices again corrects those that are payable, and undoes no status', async ({ town }) => {
  const file = (amount) =>
    [
      'N° facture;Courriel;Période;Montant TTC;Statut',
      ...[1, 2, 3, 4, 5].map((ref) => `${ref};parent@home.example;Janvier 2027;${amount};Impayée`),
    ].join('\n');
  await upload(town, file('12,50 €'));
  const [, withdrawn, pending, failed, paid] = await listed(town, staffInvoices);
  const parent = await town.signedIn('parent');
  const open = async (invoice) => (await parent.call(payInvoice, { params: invoice })).clientSecret;
  await town.staff.call(withdrawInvoice, { params: withdrawn });
  await open(pending);
  await town.payments.pay(await open(failed), testCards.declining);
  await town.payments.pay(await open(paid), testCards.succeeding);

  expect(await upload(town, file('20'))).toMatchObject({ created: 0, problems: [] });
  expect(await upload(town, await exported(town, 'invoices'))).toMatchObject({ created: 0, problems: [] });
  expect(
    (await listed(town, staffInvoices)).map(({ status, amountCents }) => `${status} ${amountCents}`),
  ).toEqual(['unpaid 2000', 'withdrawn 1250', 'pending 1250', 'failed 2000', 'paid 1250']);
  expect(await upload(town, file('30').replaceAll('2027', '2028'))).toMatchObject({ updated: 0, leftOut: 5 });
});

test('invoices without numbers get one and are not doubled, and one marked paid is never asked for', async ({
  town,
}) => {
  const file = `Email,Month,Description,Amount,Paid on
parent@home.example,May 2026,Canteen,41.80,2026-06-15
parent@home.example,May 2026,After-school care,12.50,
parent@home.example,May 2026,Credit note,-5,`;
  expect(linesOf(await upload(town, file))).toEqual([4]);
  expect(await upload(town, file)).toMatchObject({ created: 0, updated: 2 });
  expect(await listed(town, staffInvoices)).toMatchObject([
    { ref: expect.stringMatching(/^F-\d{4}-0002$/), amountCents: 1250, status: 'unpaid' },
    { amountCents: 4180, status: 'paid', paidAt: '2026-06-15T10:00:00.000Z' },
  ]);
});
