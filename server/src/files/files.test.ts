import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { API_PREFIX } from '@belfry/core/api/endpoint';
import { thumbnailOf } from '@belfry/core/files/api';
import { uploadImage, uploadPdf } from '@belfry/core/files/staffApi';
import { updateTown } from '@belfry/core/config/staffApi';
import { uploadReportPhoto } from '@belfry/core/reports/api';
import { after, DAY } from '@belfry/core/time/days';
import { drawPicture } from '@belfry/dev/demo/pictures';
import { test } from '@belfry/dev/testing/vitest';
import sharp from 'sharp';
import { expect, onTestFinished, vi } from 'vitest';
import { openContext } from '../context';
import { storeFile } from './store';
import { runTool } from './tools/runTool';

test('a photo is turned upright and loses the place where it was taken', async ({ town }) => {
  const sideways = await sharp({ create: { width: 3000, height: 1500, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 36/1 30/1' } })
    .jpeg()
    .toBuffer();
  const { url } = await town.staff.call(uploadImage, { file: new File([sideways], 'IMG 1.JPEG') });
  const stored = await sharp((await town.guest().fetch(url)).body).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([800, 1600, undefined]);
  expect((await sharp((await town.guest().fetch(thumbnailOf(url))).body).metadata()).height).toBe(400);
});

test('a file is judged by its bytes and its size', async ({ town }) => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const refusals = await Promise.all([
    town.staff.attempt(uploadImage, { file: new File(['<html>'], 'a.png', { type: 'image/png' }) }),
    town.staff.attempt(uploadImage, { file: new File([svg], 'a.png', { type: 'image/png' }) }),
    town.staff.attempt(uploadPdf, { file: new File(['<html>'], 'a.pdf', { type: 'application/pdf' }) }),
    town.staff.attempt(uploadImage, {
      file: new File([Buffer.alloc(uploadImage.upload.maxBytes + 1)], 'a.jpg'),
    }),
  ]);
  expect(refusals.map(({ status }) => status)).toEqual([400, 400, 400, 413]);
});

test('a large picture is refused only when it would have to be unpacked whole', async ({ town }) => {
  async function send(progressive) {
    const picture = sharp({ create: { width: 4000, height: 3500, channels: 3, background: 'red' } });
    const file = new File([await picture.jpeg({ progressive }).toBuffer()], 'a.jpg');
    return town.staff.attempt(uploadImage, { file });
  }
  expect((await send(false)).status).toBe(200);
  expect((await send(true)).body.error.message).toContain('too many pixels for the way it was saved');
});

test('a PDF of many pieces comes back byte for byte', async ({ town }) => {
  const pdf = Buffer.concat([Buffer.from('%PDF-1.7'), randomBytes(700_000)]);
  const stored = await town.staff.call(uploadPdf, { file: new File([pdf], 'Arrêté.pdf') });
  expect(stored).toMatchObject({ name: 'Arrêté.pdf', size: pdf.length });
  expect(pdf.equals((await town.guest().fetch(stored.url)).body)).toBe(true);
});

test('a crowd of PDFs leaves connections for everyone else', async ({ town }) => {
  const context = await openContext(town.runtime);
  let [underWay, most] = [0, 0];
  async function* pieces() {
    most = Math.max(most, (underWay += 1));
    for (let count = 0; count < 20; count += 1) yield Buffer.from('%');
    underWay -= 1;
  }
  const pdf = { name: 'a.pdf', mediaType: 'application/pdf', size: 20, thumbnail: null };
  await Promise.all(
    Array.from({ length: 8 }, () => storeFile(context, { ...pdf, content: pieces() }, { public: true })),
  );
  expect(most).toBeLessThanOrEqual(2);
});

test('an upload leaves nothing on disk, whether it is kept, refused, endless or broken off', async ({
  town,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'belfry-'));
  vi.stubEnv('TMPDIR', folder);
  onTestFinished(() => vi.unstubAllEnvs() && rm(folder, { recursive: true }));
  function startUpload() {
    const headers = { ...town.staff.headers, 'Content-Type': 'multipart/form-data; boundary=b' };
    const sending = request(town.url + API_PREFIX + uploadImage.path, { method: 'POST', headers });
    sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nstart');
    return sending.on('error', () => undefined);
  }

  await town.staff.call(uploadPdf, { file: new File(['%PDF-1.7'], 'a.pdf') });
  await town.staff.attempt(uploadPdf, { file: new File(['<html>'], 'a.pdf') });
  const endless = startUpload();
  endless.write(Buffer.alloc(uploadImage.upload.maxBytes + 100_000));
  expect((await once(endless, 'response'))[0].statusCode).toBe(413);
  endless.destroy();
  expect(await readdir(folder)).toEqual([]);

  const brokenOff = startUpload();
  await expect.poll(() => readdir(folder)).toHaveLength(1);
  brokenOff.destroy();
  await expect.poll(() => readdir(folder)).toEqual([]);
});

test("a public file follows its feature's state, except for staff", async ({ town }) => {
  const { url } = await town.staff.call(uploadImage, {
    query: { feature: 'news' },
    file: await drawPicture(1),
  });
  await town.setFeature('news', 'off');
  expect((await town.guest().fetch(url)).body.error.code).toBe('feature_off');
  expect((await town.staff.fetch(url)).status).toBe(200);
});

test('an upload that nothing uses is deleted after a month', async ({ town }) => {
  const used = await town.staff.call(uploadImage, { file: await drawPicture(1) });
  await town.staff.call(uploadImage, { file: await drawPicture(2) });
  await town.staff.call(updateTown, { body: { crestUrl: used.url } });
  await town.setTime(after(new Date(), 31 * DAY));
  await town.runJob('delete-unattached-files');
  expect(await town.db.rows('select id from files')).toEqual([{ id: used.id }]);
});

test('an upload that is replayed after its file was deleted is stored again', async ({ town }) => {
  const [phone, file] = [town.guest(), await drawPicture(1)];
  const upload = () => phone.call(uploadReportPhoto, { file, idempotencyKey: 'photo' });
  await upload();
  await town.setTime(after(new Date(), 31 * DAY));
  await town.runJob('delete-unattached-files');
  expect([await upload()]).toEqual(await town.db.rows('select id from files'));
});

test('a name that a phone percent-encodes is stored as it reads', async ({ town }) => {
  const nameOf = async (sent) => (await town.staff.call(uploadPdf, { file: new File(['%PDF-'], sent) })).name;
  expect(await nameOf('Proc%C3%A8s%20verbal.pdf')).toBe('Procès verbal.pdf');
  expect(await nameOf('100% œufs d’été.pdf')).toBe('100% œufs d’été.pdf');
});

test('a tool that dies fails its own file and no other', async () => {
  await expect(runTool('detectEncoding', join(tmpdir(), 'belfry-none'))).rejects.toThrow(
    'ended with no answer',
  );
  expect(await runTool('detectEncoding', import.meta.filename)).toBe('utf-8');
});
