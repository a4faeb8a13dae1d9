import { thumbnailOf } from '@belfry/core/files/api';
import { uploadImage, uploadPdf } from '@belfry/core/files/staffApi';
import { updateTown } from '@belfry/core/config/staffApi';
import { after, DAY } from '@belfry/core/time/days';
import { drawPicture } from '@belfry/dev/demo/pictures';
import { test } from '@belfry/dev/testing/vitest';
import sharp from 'sharp';
import { expect } from 'vitest';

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
