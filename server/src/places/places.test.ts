import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { listPlaces } from '@belfry/core/places/api';
import { writeHours } from '@belfry/core/places/hoursText';
import { staffPlaces } from '@belfry/core/places/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const bring = (town, featureKey, content) =>
  town.staff.call(importFile, { params: { featureKey }, file: new File([content], 'file') });
const listed = async (town, feature) =>
  (await town.staff.call(staffPlaces.list, { params: { feature } })).items;
const geoJson = (...tags) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: tags.map(({ at, ...properties }, index) => ({
      properties,
      geometry: { type: 'Point', coordinates: at ?? [3.88 + index / 1000, 43.61] },
    })),
  });

test('a place is held to the manifest of its own feature, and is reached only through it', async ({
  town,
}) => {
  const add = (feature, body) => town.staff.attempt(staffPlaces.create, { params: { feature }, body });
  const refusedFields = async (feature, body) => Object.keys((await add(feature, body)).body.error.fields);
  const placed = { name: 'Gare', address: '1 rue Haute' };
  expect(await refusedFields('shops', { name: 'Nowhere' })).toEqual(['address']);
  expect(await refusedFields('parking', { ...placed, attributes: { spaces: 'many' } })).toEqual([
    'attributes.spaces',
  ]);
  expect(await refusedFields('parking', { ...placed, lat: 43.6 })).toEqual(['lng']);
  expect(
    await refusedFields('shops', { ...placed, closures: [{ from: '2027-02-02', to: '2027-02-01' }] }),
  ).toEqual(['closures.0.to']);

  const { id } = (await add('associations', { name: 'Choir', attributes: { theme: 'culture' } })).body;
  expect((await town.staff.attempt(staffPlaces.remove, { params: { feature: 'shops', id } })).status).toBe(
    404,
  );

  await town.setFeature('associations', 'on');
  const params = { feature: 'associations', id };
  expect((await town.guest().call(listPlaces, { params })).items).toMatchObject([
    { attributes: { theme: 'culture' } },
  ]);
  await town.staff.call(staffPlaces.update, { params, body: { name: 'Big choir' } });
  expect((await town.guest().call(listPlaces, { params })).items).toMatchObject([{ name: 'Big choir' }]);
});

test('recycling points come in from OpenStreetMap without names, and a second import keeps what staff added', async ({
  town,
}) => {
  const file = geoJson(
    { 'recycling:glass': 'yes', 'recycling:newspaper': 'yes' },
    { 'recycling:glass': 'no', 'recycling:glass_bottles': 'yes', name: 'Cellar' },
    { 'recycling:glass': '' },
    { 'recycling:glass': 'yes', at: [2.35, 48.85] },
  );
  const report = await bring(town, 'recycling', file);
  expect(report).toMatchObject({
    created: 3,
    problems: [{ line: 4, message: expect.stringContaining('50 km') }],
  });
  const byPosition = async () => (await listed(town, 'recycling')).sort((one, other) => one.lng - other.lng);
  const points = await byPosition();
  expect(points.map(({ name, attributes }) => [name, attributes.materials])).toEqual([
    ['Recycling point', ['glass', 'paper']],
    ['Cellar', ['bottles']],
    ['Recycling point', undefined],
  ]);

  const edited = await town.staff.call(staffPlaces.update, {
    params: { feature: 'recycling', id: points[2].id },
    body: {
      ...points[2],
      name: 'Station',
      attributes: { materials: ['clothes'] },
      closures: [{ from: '2027-02-01', to: '2027-02-05' }],
    },
  });
  expect(await bring(town, 'recycling', file)).toMatchObject({ created: 0, updated: 3 });
  expect(await byPosition()).toEqual([points[0], points[1], edited]);
  expect((await bring(town, 'recycling', geoJson({ id: 1, at: [3.9, 43.6] }))).created).toBe(1);

  await bring(town, 'recycling', 'Nom;Adresse;Verre;Papier\nAbbaye;1 rue Haute;non;oui');
  expect((await listed(town, 'recycling'))[0].attributes).toEqual({ materials: ['paper'] });
});

test('tags give a trade and hours, and what cannot be read is kept in words', async ({ town }) => {
  const street = { 'addr:housenumber': '6', 'addr:street': 'rue Haute' };
  await bring(
    town,
    'shops',
    geoJson(
      {
        name: 'A',
        shop: 'bakery',
        opening_hours: 'Tu-We 07:00-13:00',
        'contact:phone': '+33 1 99 00 22 10',
        ...street,
      },
      { name: 'B', amenity: 'fast_food', opening_hours: 'Apr-Oct 11:00-23:00' },
      { name: 'C', shop: 'Luthier' },
    ),
  );
  const shops = (await listed(town, 'shops')).map((shop) => ({ ...shop, hours: writeHours(shop.hours) }));
  expect(shops).toMatchObject([
    {
      attributes: { trade: 'bakery' },
      hours: 'Tu,We 07:00-13:00',
      hoursNote: null,
      address: '6 rue Haute',
      phone: '+33 1 99 00 22 10',
    },
    { attributes: { trade: 'eating' }, hours: '', hoursNote: 'Apr-Oct 11:00-23:00' },
    { attributes: { trade: 'other' }, description: 'Luthier' },
  ]);
});

test("France's national columns for car parks are read, and an export imports back in either language", async ({
  town,
}) => {
  const csv = `nom;adresse;gratuit;nb_places;nb_pmr;hauteur_max;Xlong;Ylat;horaires
=Gare;"1, av. de la Gare";0;1 200;12;190;3,8772;43,6031;du lundi au samedi 7h-1h
Quai;;1;45;;N/A;3,8846;43,6054;`;
  expect(await bring(town, 'parking', csv)).toMatchObject({ created: 2, problems: [] });
  const before = await listed(town, 'parking');
  expect(before.find(({ name }) => name === '=Gare').attributes).toEqual({
    spaces: 1200,
    disabledBays: 12,
    height: 1.9,
    free: false,
  });

  for (const language of ['en', 'fr']) {
    town.staff.headers['Accept-Language'] = language;
    const { body } = await town.staff.attempt(exportList, { params: { featureKey: 'parking' } });
    expect(body.toString()).toContain("'=Gare");
    await town.db.run('delete from places');
    expect(await bring(town, 'parking', body)).toMatchObject({ created: 2, problems: [] });
    expect(await listed(town, 'parking')).toEqual(
      before.map((place) => ({ ...place, id: expect.any(String) })),
    );
  }
});

test('two practitioners at one door, and two of one name, stay apart', async ({ town }) => {
  const header = 'Praticien,Spécialité,Adresse\n';
  const twins = `${header}Dr Martin,Médecin généraliste,1 rue Haute\nDr Martin,Chirurgien-dentiste,2 rue Basse`;
  await bring(town, 'health', twins);
  expect((await bring(town, 'health', `${header}Dr Roux,Médecin pédiatre,1 rue Haute`)).created).toBe(1);
  expect(await bring(town, 'health', twins)).toMatchObject({ created: 0, updated: 2 });
  const specialities = (await listed(town, 'health')).map(({ attributes }) => attributes.speciality);
  expect(specialities.sort()).toEqual(['dentist', 'doctor', 'paediatrician']);
});
