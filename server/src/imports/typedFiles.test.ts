import { featureKeys } from '@belfry/core/catalogue/catalogue';
import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { sendRequest } from '@belfry/core/requests/api';
import { staffOffers } from '@belfry/core/requests/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const exported = async (town, featureKey, kind) =>
  String(await town.staff.call(exportList, { params: { featureKey }, query: { kind } }));

test('files as clerks type them and registers publish them give the right values', async ({ town }) => {
  async function imported(featureKey, content, kind) {
    await town.staff.call(importFile, { params: { featureKey }, file: new File([content], 'list') });
    return exported(town, featureKey, kind);
  }

  expect(
    await imported(
      'markets',
      'Marché;Jour;Horaires;Lieu\nHalles;Samedi;8h-13h;Grand-Place\nPuces;;9h-12h;Stade',
    ),
  ).toMatch(/Halles,.*Grand-Place,.*Sa 08:00-13:00.*\r\nPuces,.*Stade,+9h-12h/);
  expect(
    await imported(
      'health',
      'Nom;Prénom;Profession;Adresse;Tél.\nRoy;Anne;Médecin ORL;2 rue A;"01 99 00 10 00\n01 99 00 10 01"',
    ),
  ).toMatch(/Anne Roy,,Specialist,.*,01 99 00 10 00,/);

  const associations = await imported(
    'associations',
    'date_disso;titre;adrs_numvoie;adrs_typevoie;adrs_libvoie\n0001-01-01;Échecs;12;rue;des Lilas\n2019-03-14;Chorale;1;av;Foch',
  );
  expect(associations).toMatch(/Échecs,.*12 rue des Lilas/);
  expect(associations).not.toContain('Chorale');

  expect(
    await imported(
      'family',
      'Facture;Email;Mois;Montant;Payée\nF1;a@home.example;mai;12,50;oui\nF2;a@home.example;juin;8;non',
      'invoices',
    ),
  ).toMatch(/F1,.*12.5,Paid,.*\r\nF2,.*8,Unpaid,/);
  expect(
    await imported('notice-board', 'Objet;Date d’affichage;Date de retrait\nArrêté;13/01/2027;13/03/2027'),
  ).toContain('Arrêté,2027-01-13,2027-03-13');

  const event = (lines) => `BEGIN:VEVENT\nDTSTART:20270301T180000Z\n${lines}\nEND:VEVENT\n`;
  const events = await imported(
    'events',
    `BEGIN:VCALENDAR\n${event('SUMMARY:Loto\nDESCRIPTION:<b>Gros</b> lots<br>Buvette')}${event('SUMMARY:Dentiste\nCLASS:PRIVATE')}`,
  );
  expect(events).toContain('"Gros lots\nBuvette"');
  expect(events).not.toContain('Dentiste');
});

test("every feature's list exports, with times on the town's clocks", async ({ town }) => {
  for (const key of featureKeys) expect(await exported(town, key), key).toMatch(/^\uFEFF\w.*,/);

  await town.setTime('2031-03-01T09:00:00Z');
  await town.setFeature('rooms', 'on');
  const rooms = { feature: 'rooms' };
  const { id } = await town.staff.call(staffOffers.create, {
    params: rooms,
    body: { name: 'Hall', capacity: 80 },
  });
  const hire = { startsAt: '2031-03-08T17:00:00Z', endsAt: '2031-03-08T23:30:00Z', attendees: 40 };
  const body = { ...hire, name: 'Camille Roy', email: 'camille@home.example', note: '=1+1' };
  await town.guest().call(sendRequest, { params: { ...rooms, id }, body });
  expect(await exported(town, 'rooms')).toContain(
    "Hall,2031-03-08 18:00,2031-03-09 00:30,40,Waiting,Camille Roy,camille@home.example,,'=1+1,",
  );
  expect(await exported(town, 'rooms', 'offers')).toContain('Hall,,,,80,,');
});

test('hours in a column for each weekday are read, or the preview says why not', async ({ town }) => {
  const send = (...lines) =>
    town.staff.call(importFile, {
      params: { featureKey: 'shops' },
      file: new File([lines.join('\n')], 'list'),
    });

  await send(
    'Nom;Adresse;Lundi;Horaires du mardi;Mer.;Samedi;Horaires',
    'Fournil;1 rue Haute;Fermé;"9h-12h\n14h-18h";9h-12h 14h-18h;;',
    'Kiosque;2 rue Haute;x;non;;oui;8h-13h',
    'Salon;3 rue Haute;sur rendez-vous;9h-12h;;;',
  );
  const { notes } = await send(
    'Nom;Adresse;Lundi (matin);Horaires lundi soir',
    'Cave;4 rue Haute;7h-11h;15h-19h',
  );
  const csv = await exported(town, 'shops');
  expect(csv).toMatch(/Fournil.*"Tu,We 09:00-12:00, Tu,We 14:00-18:00"/);
  expect(csv).toMatch(/Kiosque.*"Mo,Sa 08:00-13:00"/);
  expect(csv).toMatch(/Salon.*,,"\w+ sur rendez-vous; \w+ 9h-12h"/);
  expect(csv).toMatch(/Cave,+4 rue Haute,+[\da-f-]{36}/);
  expect(notes).toEqual([expect.stringContaining('because of the column “Horaires lundi soir”')]);
});
