import { join } from 'node:path';
import { createClient } from '@belfry/dev/client';
import { openDemo } from '@belfry/dev/demo/demo';
import { fillTown } from '@belfry/dev/demo/fillTown';
import { itemsAt, readOperations } from '@belfry/dev/testing/openapi';
import { emptyDatabase, startTown } from '@belfry/dev/testing/town';
import { button, heading, shown, textbox } from '../support/controls';
import { walkFirstJourney } from '../support/firstJourney';
import { expect } from '../support/fixtures';
import { run, test } from './deployment';

test('the build, with only its production dependencies, runs the main job', async ({ open, town }) => {
  await walkFirstJourney(open, town);
  expect(await town.stop()).toBe(0);
});

test('the first screen is under 600 KB, loads no staff code and breaks no rule of its policy', async ({
  page,
  town,
}) => {
  const [requests, complaints] = [[], []];
  page.on('requestfinished', (request) => requests.push(request));
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  const response = await page.goto(town.url, { waitUntil: 'networkidle' });
  await expect(button(page, /^Officials/)).toBeVisible();

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  expect(sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0)).toBeLessThan(
    600_000,
  );
  const scripts = requests.filter((request) => request.resourceType() === 'script');
  const code = await Promise.all(scripts.map(async (request) => (await request.response()).text()));
  // The push gateway's `send` names the alert routes; the composer is not among these scripts.
  expect(code.join().match(/path:["'`]\/staff\/(?!alerts)[\w-]+/g)).toBeNull();
  expect(scripts.map((script) => script.url()).join()).not.toContain('Console');
  expect(response.headers()['content-security-policy']).toContain("script-src 'self';");
  expect(complaints).toEqual([]);
});

test('after one visit, the web app opens with no network, on screens never seen too', async ({ open }) => {
  const page = await open('/', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await page.context().setOffline(true);
  await page.goto('/reports');
  await expect(heading(page, 'Report')).toBeVisible();
  await expect(textbox(page, /e-mail/i)).toBeVisible();
  await expect(shown(page, 'You are offline')).toBeVisible();
});

test('pg_dump and pg_restore bring back a whole town, files included', async ({ deploy, folder }) => {
  const original = await startTown();
  const demo = await openDemo(original.runtime, original.url);
  await fillTown(demo);
  await original.jobsDone();

  const [dump, restoredUrl] = [join(folder, 'town.dump'), await emptyDatabase()];
  await run('pg_dump', ['--format=custom', `--file=${dump}`, original.runtime.settings.DATABASE_URL]);
  await run('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`, dump]);
  const restored = createClient((await deploy(restoredUrl)).url, demo.staff.headers);

  const reads = (await readOperations(restored)).filter(
    ({ method, path }) => method === 'GET' && !path.includes('{'),
  );
  for (const { path } of reads.filter((read) => !read.path.endsWith('/insights'))) {
    expect(await itemsAt(restored, path), path).toEqual(await itemsAt(demo.staff, path));
  }
  const { imageUrl } = (await itemsAt(restored, '/api/v1/news')).find((item) => item.imageUrl);
  expect((await restored.fetch(imageUrl)).body.equals((await demo.staff.fetch(imageUrl)).body)).toBe(true);
  await original.stop();
});
