import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { listOfficials, sendMessage } from '@belfry/core/officials/api';
import { answerMessage } from '@belfry/core/officials/inboxApi';
import { getAnswerLink } from '@belfry/core/officials/linkApi';
import { listOfficialChanges, orderOfficials, staffOfficials } from '@belfry/core/officials/staffApi';
import {
  addOfficial,
  editOfficial,
  INES,
  lastMailTo,
  linkIn,
  MESSAGE,
  TAREK,
  writeTo,
} from '@belfry/dev/testing/messages';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const namesIn = async (town) => (await town.guest().call(listOfficials)).items.map(({ name }) => name);
const importCsv = (town, csv, query = {}) =>
  town.staff.call(importFile, {
    params: { featureKey: 'officials' },
    query,
    file: new File([csv], 'council.csv'),
  });

test("residents get the council in its order, with who covers and whom to ask, and no one's address", async ({
  town,
}) => {
  const tarek = await addOfficial(town, { ...TAREK, firstContact: true });
  const ines = await addOfficial(town, { firstContact: true, awayUntil: '2031-01-18', coverId: tarek.id });
  const { items } = await town.guest().call(listOfficials);
  expect(items).toMatchObject([
    { id: ines.id, firstContact: true, coverId: tarek.id },
    { firstContact: false },
  ]);
  expect(JSON.stringify(items)).not.toContain('@');
  await town.staff.call(orderOfficials, { body: { ids: [tarek.id, ines.id] } });
  expect(await namesIn(town)).toEqual([TAREK.name, INES.name]);
  await town.staff.call(orderOfficials, { body: { ids: [] } });
  expect(await namesIn(town)).toEqual([INES.name, TAREK.name]);

  const refused = await town.staff.attempt(staffOfficials.create, {
    body: { ...INES, email: '', handling: 'personal' },
  });
  expect(refused.body.error.fields).toEqual({
    email: expect.stringContaining('needs the official’s e-mail'),
  });
});

test('an official who is given an address gets the team messages that wait for them', async ({ town }) => {
  const official = await addOfficial(town, { email: null });
  const sent = await writeTo(town, official);
  await editOfficial(town, official, { email: INES.email });
  expect((await lastMailTo(town, INES.email)).text).toContain(MESSAGE.body);
  expect((await sent.asResident()).status).toBe('passed_on');
});

test('when an official leaves office their links stop, history stays, and open conversations are handed on', async ({
  town,
}) => {
  const [ines, tarek] = [await addOfficial(town), await addOfficial(town, TAREK)];
  const finished = await writeTo(town, ines);
  const params = linkIn(await lastMailTo(town, INES.email), 'answer');
  await town.staff.call(answerMessage, { ...finished, body: { body: 'Done.' } });
  const open = await writeTo(town, ines);
  expect((await town.staff.attempt(staffOfficials.remove, { params: ines })).body.error.code).toBe(
    'has_history',
  );

  await editOfficial(town, ines, { active: false, successorId: tarek.id });
  expect(await namesIn(town)).toEqual([TAREK.name]);
  expect((await town.guest().attempt(sendMessage, { params: ines, body: MESSAGE })).status).toBe(404);
  expect((await town.guest().call(getAnswerLink, { params })).state).toBe('revoked');
  expect(await finished.asResident()).toMatchObject({ officialName: INES.name, answered: true });
  expect((await town.mailsTo(TAREK.email)).map(({ subject }) => subject)).toEqual([
    `[${open.ref}] ${MESSAGE.subject}`,
  ]);

  await editOfficial(town, tarek, { active: false });
  expect((await lastMailTo(town, MESSAGE.replyEmail)).text).toContain('handed to the town hall team');
});

const REGISTER = `Code de la commune;Libellé de la commune;Nom de l'élu;Prénom de l'élu;Code sexe;Date de naissance;Libellé de la fonction;Date de début de la fonction
98001;Aubrac;DUPONT;Claude;F;1961-04-13;;
98001;Aubrac;DUPONT;Claude;M;1975-02-10;;
98001;Aubrac;LE BŒUF-D'ARC;Éloi;M;1959-03-12;10ème adjoint au Maire;2026-03-21
98001;Aubrac;MOREAU;Zoé;F;1957-02-11;2ème adjoint au Maire;2026-03-21
98001;Aubrac;VIDAL;Anne;F;1955-01-10;Maire;2026-03-21
98002;Brissac;ADAM;Luc;M;1980-05-05;Maire;2026-03-21`;

test("the national register gives one town's council in order, twins included, however often it is imported", async ({
  town,
}) => {
  const preview = await importCsv(town, REGISTER, { dryRun: 'true' });
  expect(preview.questions).toMatchObject([
    { choices: [{ label: 'Aubrac' }, { label: 'Brissac' }], answer: null },
  ]);
  const query = { answers: JSON.stringify({ town: 'Aubrac' }) };
  expect(await importCsv(town, REGISTER, query)).toMatchObject({ created: 5, updated: 0, problems: [] });
  expect(await importCsv(town, REGISTER, query)).toMatchObject({ created: 0, updated: 5 });
  expect(await namesIn(town)).toEqual([
    'Anne Vidal',
    'Zoé Moreau',
    "Éloi Le Bœuf-D'Arc",
    'Claude Dupont',
    'Claude Dupont',
  ]);
  expect(JSON.stringify(await town.db.rows('select * from officials'))).not.toMatch(/19\d\d-\d\d-\d\d/);

  await importCsv(town, REGISTER.replace('1955-01-10;Maire', '1955-01-10;'), query);
  expect((await town.guest().call(listOfficials)).items.at(-1)).toMatchObject({
    name: 'Anne Vidal',
    role: 'Conseiller municipal',
  });
});

test('an import keeps what staff set, reports a bad address, logs a changed one, and its export imports back', async ({
  town,
}) => {
  const ines = await addOfficial(town, { handling: 'personal', keywords: 'canteen' });
  const csv =
    'Name,Role,Email\nInès Carvalho,First deputy,new@council.example\nYves Roche,,y.roche(at)council';
  expect(await importCsv(town, csv)).toMatchObject({ created: 1, updated: 1, problems: [{ line: 3 }] });
  const { items } = await town.staff.call(staffOfficials.list);
  expect(items).toMatchObject([
    { ...ines, email: 'new@council.example' },
    { role: 'Councillor', email: null },
  ]);
  expect((await lastMailTo(town, INES.email)).text).toContain('an import of the council list');
  expect((await town.staff.call(listOfficialChanges, { params: ines })).items).toMatchObject([
    { before: INES.email },
  ]);

  const exported = await town.staff.call(exportList, { params: { featureKey: 'officials' } });
  expect(await importCsv(town, exported)).toMatchObject({ created: 0, updated: 2, problems: [] });
  expect((await town.staff.call(staffOfficials.list)).items).toEqual(items);
});
