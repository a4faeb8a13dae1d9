import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { devSettings } from '@belfry/dev/server';
import { freePort } from '@belfry/dev/testing/serverProcess';
import { emptyDatabase, jobsDoneIn } from '@belfry/dev/testing/town';
import { openDatabase } from '@belfry/server/db/database';
import { createLogger } from '@belfry/server/log';
import { fromRoot } from '../../scripts/expo';
import { walkFirstJourney } from '../support/firstJourney';
import { expect, test as base } from '../support/fixtures';

const urlOf = (port) => `http://127.0.0.1:${port}`;
const answers = (port) =>
  fetch(urlOf(port)).then(
    ({ ok }) => ok,
    () => false,
  );

/** Starts an npm script with no terminal. The function that it gives stops it as a service manager would. */
async function startScript(script, ports, settings) {
  const env = { ...process.env, ...ports, ...settings };
  const npm = spawn('npm', ['run', script], {
    cwd: fromRoot(''),
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => npm.kill());
  const exited = once(npm, 'exit');
  const answering = () => Promise.all(Object.values(ports).map(answers));
  await expect.poll(answering, { timeout: 120_000 }).not.toContain(false);
  return async () => {
    npm.kill('SIGTERM');
    await exited;
    expect(await answering()).not.toContain(true);
  };
}

const test = base.extend({
  town: async ({ request }, provide) => {
    const [PORT, APP_PORT, MAILBOX_PORT] = await Promise.all([freePort(), freePort(), freePort()]);
    const DATABASE_URL = await emptyDatabase();
    const stop = await startScript('dev', { PORT, APP_PORT, MAILBOX_PORT }, { DATABASE_URL });
    const db = openDatabase(DATABASE_URL, createLogger());
    async function mailsTo(address) {
      await jobsDoneIn(db);
      const mails = await (await request.get(`${urlOf(MAILBOX_PORT)}/mails.json`)).json();
      return mails.filter((mail) => mail.to === address);
    }
    await provide({ url: urlOf(APP_PORT), mailsTo });
    await Promise.all([db.close(), stop()]);
  },
});

test('npm run dev runs the main job, and SIGTERM stops all of it', async ({ open, town }) => {
  await walkFirstJourney(open, town);
});

test('SIGTERM to npm start stops the server', async () => {
  const [PORT, smtpPort] = await Promise.all([freePort(), freePort()]);
  const settings = {
    ...devSettings,
    DATABASE_URL: await emptyDatabase(),
    PUBLIC_URL: urlOf(PORT),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  };
  const stop = await startScript('start', { PORT }, settings);
  expect((await fetch(`${urlOf(PORT)}/healthz`)).status).toBe(200);
  await stop();
});
