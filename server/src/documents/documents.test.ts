import { listDocuments, listDocumentYears } from '@belfry/core/documents/api';
import { staffDocuments } from '@belfry/core/documents/staffApi';
import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const send = (town, featureKey, csv) =>
  town.staff.call(importFile, { params: { featureKey }, file: new File([csv], 'list.csv') });
const titlesIn = async (town, feature, query = {}) =>
  (await town.guest().call(listDocuments, { params: { feature }, query })).items.map(({ title }) => title);

test('no decision is lost to a shared reference, and a corrected title makes no duplicate', async ({
  town,
}) => {
  await town.setFeature('council', 'on');
  const header = 'COLL_NOM,DELIB_ID,DELIB_DATE,DELIB_OBJET,PREF_DATE\n';
  const csv = `${header}Aure,10,2022-03-24,"Repas d’été\nà la crèche",\nAure,9,2022-03-24,Éclairage,\nAure,9,2022-03-24,Voirei,\nAure,1,2020-12-31,Budget,2021-01-04`;
  expect(await send(town, 'council', csv)).toMatchObject({ created: 4, problems: [] });
  expect(await send(town, 'council', csv.replace('Voirei', 'Voirie'))).toMatchObject({
    created: 0,
    updated: 4,
  });
  expect(await send(town, 'council', `${header}Aure,9,2022-03-24,Piscine,`)).toMatchObject({ created: 1 });
  const exported = await town.staff.call(exportList, { params: { featureKey: 'council' } });
  expect(await send(town, 'council', exported)).toMatchObject({ created: 0, updated: 5, problems: [] });

  expect((await titlesIn(town, 'council')).slice(3)).toEqual(['Repas d’été à la crèche', 'Budget']);
  expect(await titlesIn(town, 'council', { q: 'eclair' })).toEqual(['Éclairage']);
  expect(await titlesIn(town, 'council', { year: 2020 })).toEqual(['Budget']);
  expect(await town.guest().call(listDocumentYears, { params: { feature: 'council' } })).toEqual({
    years: [2022, 2020],
  });
});

test("a notice shows from the town's first midnight to its last, an issue from its month, and an agenda at once", async ({
  town,
}) => {
  const features = ['notice-board', 'publications', 'council'];
  for (const feature of features) await town.setFeature(feature, 'on');
  await send(town, 'notice-board', 'Objet;Du;Au\nNotice;2031-03-01;2031-03-20');
  await send(town, 'publications', 'Titre;Parution\nIssue;mars 2031');
  await send(town, 'council', 'Titre;Date;Type\nAgenda;2031-03-01;Ordre du jour');
  async function shownAt(time) {
    await town.setTime(time);
    return (await Promise.all(features.map((feature) => titlesIn(town, feature)))).flat();
  }
  expect(await shownAt('2031-02-28T22:50:00Z')).toEqual(['Agenda']);
  expect(await shownAt('2031-02-28T23:00:00Z')).toEqual(['Notice', 'Issue', 'Agenda']);
  expect(await shownAt('2031-03-20T22:50:00Z')).toEqual(['Notice', 'Issue', 'Agenda']);
  expect(await shownAt('2031-03-20T23:00:00Z')).toEqual(['Issue', 'Agenda']);
});

test('a document needs a PDF or a link, a known kind and a period that runs forwards', async ({ town }) => {
  const good = { title: 'Order', day: '2031-03-10', link: 'https://town.example/order' };
  for (const bad of [{ link: '' }, { kind: 'minutes' }, { lastDay: '2031-03-09' }]) {
    const { body } = await town.staff.attempt(staffDocuments.create, {
      params: { feature: 'notice-board' },
      body: { ...good, ...bad },
    });
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(bad));
  }
});
