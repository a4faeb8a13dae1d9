import { listDefibrillators, reportFault } from '@belfry/core/defibrillators/api';
import { setDefibrillatorStatus } from '@belfry/core/defibrillators/staffApi';
import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { readableHours } from './accessHours';

const params = { featureKey: 'defibrillators' };
const upload = (town, content) =>
  town.staff.call(importFile, { params, file: new File([content], 'list.csv') });
const listed = async (town) => (await town.guest().call(listDefibrillators)).items;

const register = `c_nom;c_lat_coor1;c_long_coor1;c_adr_num;c_adr_voie;c_acc_etg;c_acc_complt;c_etat_fonct;c_etat;c_doublon;c_dae_mobile;c_dispo_horaires
Musée;43.61;3.88;2;rue Haute;0;Accueil;En fonctionnement;Actif;f;f;Mo-Su off
Musée;43.61;3.88;2;2 rue Haute;3;Palier;En fonctionnement;Actif;f;f;OFF
Piscine;43.62;3.87;;;;;Hors service;;f;f;24/7
Ancien;43.62;3.86;;;;;Supprimé définitivement;;f;f;
Copie;43.62;3.85;;;;;En fonctionnement;;t;f;
Camion;43.62;3.84;;;;;En fonctionnement;;f;t;
Inversé;3.88;43.61;;;;;En fonctionnement;;f;f;`;

test('the national register comes in without what is deleted, duplicate, mobile or far away', async ({
  town,
}) => {
  const result = await upload(town, register);
  expect(result.created).toBe(3);
  expect(result.problems).toMatchObject(
    ['deleted', 'duplicate', 'mobile', 'swapped'].map((cause, index) => ({
      line: index + 5,
      message: expect.stringContaining(cause),
    })),
  );
  expect((await listed(town)).sort((a, b) => a.locationNote.localeCompare(b.locationNote))).toMatchObject([
    { name: 'Piscine', status: 'out_of_order', accessHours: 'Day and night, every day' },
    { address: '2 rue Haute', status: 'working', accessHours: '', locationNote: 'Floor 3 · Palier' },
    { address: '2 rue Haute', accessHours: '', locationNote: 'Ground floor · Accueil' },
  ]);
});

test('importing again makes no duplicates and never undoes a status set by staff or a resident', async ({
  town,
}) => {
  await upload(
    town,
    'Nom;X;Y;État\nA;3,81;43,61;En service\nB;3,82;43,62;En service\nC;3,83;43,63;En service',
  );
  const [a, b] = await listed(town);
  await town.guest().call(reportFault, { params: a, body: { problem: 'missing' } });
  await town.staff.call(setDefibrillatorStatus, { params: b, body: { status: 'out_of_order' } });

  const corrected =
    'Nom;X;Y;État\nA;3,89;43,69;En service\nB2;3,82;43,62;En service\nC;3,83;43,63;Hors service';
  expect(await upload(town, corrected)).toMatchObject({ created: 0, updated: 3 });
  const expected = [
    { id: a.id, lat: 43.69, status: 'under_check' },
    { id: b.id, name: 'B2', status: 'out_of_order' },
    { name: 'C', status: 'out_of_order' },
  ];
  expect(await listed(town)).toMatchObject(expected);

  const exported = await town.staff.attempt(exportList, { params });
  expect(await upload(town, exported.body)).toMatchObject({ created: 0, updated: 3, problems: [] });
  expect(await listed(town)).toMatchObject(expected);
});

test('devices with no name of their own are told apart by their position', async ({ town }) => {
  await upload(town, 'name,lat,lng\nDAE,43.61,3.88\n,43.62,3.88');
  expect(await upload(town, 'name,lat,lng\nDAE,43.611,3.881\n,43.62,3.88')).toMatchObject({
    created: 1,
    updated: 1,
  });
  expect((await listed(town)).map(({ name }) => name)).toEqual(['DAE', 'DAE', 'Defibrillator']);
});

test.for([
  [
    'Mo 08:00-12:00; Tu 08:00-12:00; We 08:00-12:00; Fr 08:00-12:00',
    'en',
    'Mon–Wed 08:00–12:00; Fri 08:00–12:00',
  ],
  ['Mo-Sa 09:00-12:00,14:00-18:00; PH off', 'fr', 'lun.–sam. 09:00–12:00, 14:00–18:00; jours fériés fermé'],
  ['We open on market days', 'en', 'We open on market days'],
])('the hours “%s” are put into words', ([text, language, words]) => {
  expect(readableHours(text, language)).toBe(words);
});
