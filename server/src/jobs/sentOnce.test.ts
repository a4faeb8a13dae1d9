import { createAlert } from '@belfry/core/alerts/staffApi';
import { requestCode, verifyCode } from '@belfry/core/auth/api';
import { registerDevice } from '@belfry/core/notifications/api';
import { test } from '@belfry/dev/testing/vitest';
import { expect, onTestFinished, vi } from 'vitest';
import { mailCode } from '../auth/codes';
import { openContext } from '../context';
import { composeMail } from '../mail/compose';
import { queueMail } from '../mail/outbox';
import { enqueue, job } from './job';
import { startRecovery } from './recovery';
import { startJobs } from './runner';

const email = 'camille@home.example';

/** Until the function that it returns is called, the town's writes fail as on a lost connection. */
function cutOff({ db }) {
  const spies = ['run', 'transaction'].map((name) =>
    vi.spyOn(db, name).mockRejectedValue(new Error('Connection terminated unexpectedly')),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

function takeOverHeartbeats() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  return () => vi.advanceTimersByTime(5000);
}

test.for([
  [
    'mail',
    'mailer',
    async (town) => queueMail(await openContext(town.runtime), composeMail(email, 'Hello', [])),
  ],
  ['sign-in code', 'mailer', (town) => town.guest().call(requestCode, { body: { email } })],
  [
    'push',
    'push',
    async (town) => {
      await town
        .guest()
        .call(registerDevice, { body: { pushToken: 'phone', platform: 'ios', topics: ['weather'] } });
      await town.staff.call(createAlert, { body: { topic: 'weather', title: 'Storm', body: 'Stay in.' } });
    },
  ],
])(
  'a %s is not sent again when the database is lost just after it left',
  async ([, service, cause], { town }) => {
    const { send } = town.runtime[service];
    const sending = vi.spyOn(town.runtime[service], 'send').mockImplementationOnce(async (given) => {
      const outcome = await send(given);
      setImmediate(cutOff(town));
      return outcome;
    });
    await cause(town);
    await expect.poll(() => town.db.rows('select from graphile_worker.jobs')).toEqual([]);
    expect(sending).toHaveBeenCalledTimes(1);
  },
);

test('a job that runs again leaves the mailed sign-in code as it is', async ({ town }) => {
  await town.guest().call(requestCode, { body: { email } });
  const [code] = (await town.mailsTo(email))[0].text.match(/\d{6}/);
  await enqueue(town.db, mailCode, await town.db.one(`select id, 'en' as language from sign_in_codes`));
  expect(await town.mailsTo(email)).toHaveLength(1);
  expect((await town.guest().attempt(verifyCode, { body: { email, code } })).status).toBe(200);
});

test('a process that is stopping shows that it is alive until its last job is done', async ({ town }) => {
  const beat = takeOverHeartbeats();
  let finish;
  const slow = job('slow', () => new Promise((resolve) => (finish = resolve)));
  await enqueue(town.db, slow, {});
  const stop = await startJobs({ ...town.runtime, modules: [{ jobs: [slow] }] });
  const holder = `id = (select locked_by from graphile_worker.jobs where task_identifier = 'slow')`;
  await expect.poll(() => finish && town.db.run(`delete from job_runners where ${holder}`)).toBe(1);

  const stopping = stop();
  onTestFinished(() => Promise.all([finish(), stopping]));
  beat();
  await expect.poll(() => town.db.run(`select from job_runners where ${holder}`)).toBe(1);
});

test('after an outage, other processes get one heartbeat’s time before their jobs are taken', async () => {
  const beat = takeOverHeartbeats();
  const run = vi.fn().mockRejectedValueOnce(new Error('Connection refused')).mockResolvedValue(0);
  const stop = startRecovery({ db: { run }, log: { warn: vi.fn() } }, { id: 'runner' });
  const releasesAfterBeat = async () => {
    await new Promise(setImmediate);
    beat();
    await new Promise(setImmediate);
    return run.mock.calls.filter(([sql]) => sql.includes('force_unlock_workers')).length;
  };
  expect([await releasesAfterBeat(), await releasesAfterBeat()]).toEqual([0, 1]);
  await stop();
});

test('a job whose end could not be recorded is freed, but not while it may still be running', async ({
  town,
}) => {
  await enqueue(town.db, { name: 'stuck' }, {});
  await town.db.run(`insert into job_runners values ('runner', now())`);
  await town.db.run(
    `update graphile_worker._private_jobs set locked_by = 'runner', locked_at = now() - interval '1 minute'
     where id = (select id from graphile_worker.jobs where task_identifier = 'stuck')`,
  );
  async function lockedAfterBeat(jobsUnderWay) {
    await startRecovery(town.runtime, { id: 'runner', jobsUnderWay })();
    return town.db.run(`select from graphile_worker.jobs where locked_by = 'runner'`);
  }
  expect([await lockedAfterBeat(1), await lockedAfterBeat(0)]).toEqual([1, 0]);
});
