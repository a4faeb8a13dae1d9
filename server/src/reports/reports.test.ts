import { getWorkload, updateTown } from '@belfry/core/config/staffApi';
import { exportList } from '@belfry/core/imports/staffApi';
import { getMyReport, listMyReports, sendReport, uploadReportPhoto } from '@belfry/core/reports/api';
import { changeReport, getReport, listReports } from '@belfry/core/reports/staffApi';
import { addColleague } from '@belfry/core/team/api';
import { drawPicture } from '@belfry/dev/demo/pictures';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { openContext } from '../context';
import { deviceIdOf } from '../http/caller';
import { reportsModule } from './module';

const pothole = { kind: 'problem', category: 'road', text: 'A deep pothole by the école' };
const send = (device, fields) => device.call(sendReport, { body: { ...pothole, ...fields } });
const photoOf = async (device) => (await device.call(uploadReportPhoto, { file: await drawPicture(1) })).id;
const change = (town, params, body) => town.staff.attempt(changeReport, { params, body });

async function resolve(town, params) {
  await change(town, params, { status: 'in_progress' });
  await change(town, params, { status: 'resolved', staffNote: 'Filled today' });
}

test('a report has 10 to 2000 characters, at most 3 photos of 1 MB, and a valid address if any', async ({
  town,
}) => {
  const device = town.guest();
  const refused = async (fields) =>
    Object.keys(
      (await device.attempt(sendReport, { body: { ...pothole, ...fields } })).body.error?.fields ?? {},
    );
  const photoIds = await Promise.all([1, 2, 3, 4].map(() => photoOf(device)));

  expect(await refused({ text: ` ${'x'.repeat(9)} ` })).toEqual(['text']);
  expect(await refused({ text: 'x'.repeat(2001) })).toEqual(['text']);
  expect(await refused({ contactEmail: 'camille(at)home' })).toEqual(['contactEmail']);
  expect(await refused({ photoIds })).toEqual(['photoIds']);
  expect(await refused({ lat: 43.6 })).toEqual(['lng']);
  expect(await refused({ category: undefined })).toEqual(['category']);
  expect(await refused({ text: 'x'.repeat(10), photoIds: photoIds.slice(1) })).toEqual([]);
  expect(await refused({ kind: 'suggestion', category: null, text: 'x'.repeat(2000) })).toEqual([]);

  const file = new File([await drawPicture(1), Buffer.alloc(1024 * 1024)], 'large.jpg');
  expect((await device.attempt(uploadReportPhoto, { file })).status).toBe(413);
});

test('references are unique under concurrent sends, follow the town’s year and go past 9999', async ({
  town,
}) => {
  await town.setTime('2030-12-31T23:30:00Z');
  expect(await send(town.guest())).toMatchObject({ ref: 'R-2031-0001', status: 'received' });
  await town.db.run(`select setval('reference_r_2031', 9994)`);
  const sent = await Promise.all(Array.from({ length: 10 }, () => send(town.guest())));
  expect(new Set(sent.map(({ ref }) => ref))).toEqual(
    new Set(sent.map((_, index) => `R-2031-${9995 + index}`)),
  );
});

test('a report that is sent again is stored once, and staff who asked are mailed once', async ({ town }) => {
  await town.staff.call(addColleague, { body: { email: 'noor@town.example', mailTopics: ['reports'] } });
  const device = town.guest();
  const again = () => device.call(sendReport, { body: pothole, idempotencyKey: 'one' });
  const [first, twin] = await Promise.all([again(), again()]);
  await town.setFeature('reports', 'off');
  expect([twin, await again()]).toEqual([first, first]);
  expect((await device.call(listMyReports)).items).toMatchObject([first]);
  expect(await town.mailsTo('noor@town.example')).toMatchObject([
    { subject: `New report ${first.ref}: Road` },
  ]);
});

test('only staff change a status, only in order, and each change is told once', async ({ town }) => {
  const device = town.guest({ 'Accept-Language': 'fr' });
  const params = await send(device, { contactEmail: 'camille@home.example' });
  const parent = await town.signedIn('parent');
  expect((await parent.attempt(changeReport, { params, body: { status: 'in_progress' } })).status).toBe(403);
  expect((await change(town, params, { status: 'resolved' })).body.error.code).toBe('status_order');

  await change(town, params, { status: 'in_progress' });
  await resolve(town, params);
  for (const status of ['received', 'in_progress', 'rejected'])
    expect((await change(town, params, { status })).status).toBe(409);

  expect(await device.call(getMyReport, { params })).toMatchObject({
    status: 'resolved',
    staffNote: 'Filled today',
  });
  expect(
    await town.db.rows(`select body ->> 'en' as body, link from notifications order by created_at`),
  ).toEqual([
    { body: 'Your report is now in progress.', link: `/my-reports/${params.id}` },
    { body: 'Your report has been resolved.', link: `/my-reports/${params.id}` },
  ]);
  const mails = await town.mailsTo('camille@home.example');
  expect(mails).toHaveLength(2);
  expect(mails.find(({ subject }) => subject === `Signalement ${params.ref} · Résolu`).text).toContain(
    'Filled today',
  );
  expect(JSON.stringify(mails)).not.toContain('pothole');
});

test('of two clerks who close a report at once, one is refused, and an earlier note is not mailed again', async ({
  town,
}) => {
  const params = await send(town.guest(), { contactEmail: 'camille@home.example' });
  await change(town, params, { status: 'in_progress', staffNote: 'We will come on Tuesday' });
  const answers = await Promise.all(
    ['resolved', 'rejected'].map((status) => change(town, params, { status })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const mails = await town.mailsTo('camille@home.example');
  expect(mails.map(({ text }) => text.includes('Tuesday')).sort()).toEqual([false, true]);
});

test('a report and its photos are seen only by its device and by staff', async ({ town }) => {
  const [device, stranger] = [town.guest(), town.guest()];
  const photoId = await photoOf(device);
  const params = await send(device, { photoIds: [photoId] });
  const [url] = (await device.call(getMyReport, { params })).photoUrls;
  const [staffUrl] = (await town.staff.call(getReport, { params })).photoUrls;
  expect((await device.fetch(url)).headers.get('content-type')).toBe('image/jpeg');
  expect((await town.staff.fetch(staffUrl)).status).toBe(200);

  expect((await stranger.call(listMyReports)).items).toEqual([]);
  expect((await stranger.attempt(getMyReport, { params })).status).toBe(404);
  expect((await stranger.attempt(sendReport, { body: { ...pothole, photoIds: [photoId] } })).status).toBe(
    400,
  );
  const own = await send(stranger);
  for (const path of [url, url.replace(params.id, own.id), `/api/v1/files/${photoId}`])
    expect((await stranger.fetch(path)).status).toBe(404);
});

test('the inbox filters, searches and exports', async ({ town }) => {
  const closed = await send(town.guest(), { kind: 'suggestion', contactEmail: 'camille@home.example' });
  const open = await send(town.guest(), { category: 'noise', text: '=1+1 drums every night' });
  await resolve(town, closed);
  const refs = async (query) => (await town.staff.call(listReports, { query })).items.map(({ ref }) => ref);

  expect(await refs({})).toEqual([open.ref, closed.ref]);
  expect(await refs({ filter: 'open' })).toEqual([open.ref]);
  for (const q of ['ECOLE', closed.ref, 'camille@']) expect(await refs({ q })).toEqual([closed.ref]);
  expect(await refs({ q: '%' })).toEqual([]);
  const { body } = await town.staff.attempt(exportList, { params: { featureKey: 'reports' } });
  expect(String(body)).toContain(",Noise,Received,'=1+1 drums every night,");
  expect(String(body)).toContain(',Suggestion,Resolved,');
});

test('closed reports are anonymised after the town’s retention time, and open ones when their sender asks', async ({
  town,
}) => {
  await town.setTime('2030-01-10T12:00:00Z');
  await town.staff.call(updateTown, { body: { retentionMonths: 6 } });
  const device = town.guest();
  const closed = await send(device, {
    contactEmail: 'camille@home.example',
    lat: 43.6,
    lng: 3.9,
    photoIds: [await photoOf(device)],
  });
  const open = await send(device);
  await resolve(town, closed);
  const keptOn = async (day) => {
    await town.setTime(day);
    await town.runJob('anonymise-reports');
    return (await device.call(listMyReports)).items.map(({ id }) => id);
  };
  expect(await keptOn('2030-07-09')).toEqual([open.id, closed.id]);
  expect(await keptOn('2030-07-11')).toEqual([open.id]);

  const erased = {
    anonymised: true,
    text: '',
    contactEmail: null,
    lat: null,
    staffNote: null,
    photoUrls: [],
  };
  expect(await town.staff.call(getReport, { params: closed })).toMatchObject({
    ...erased,
    status: 'resolved',
  });
  expect(await town.db.run(`select from files`)).toBe(0);

  await reportsModule.eraseDevice(await openContext(town.runtime), deviceIdOf(device.headers['X-Device-Id']));
  expect(await town.staff.call(getReport, { params: open })).toMatchObject(erased);
  expect((await town.staff.call(getWorkload)).waiting.reports).toBe(0);
});
