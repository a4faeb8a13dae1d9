import { createAlert } from '@belfry/core/alerts/staffApi';
import { requestCode } from '@belfry/core/auth/api';
import { getDeliveryFailures } from '@belfry/core/delivery/staffApi';
import { registerDevice } from '@belfry/core/notifications/api';
import { startMailbox } from '@belfry/dev/mailbox/mailbox';
import { test } from '@belfry/dev/testing/vitest';
import { expect, onTestFinished, vi } from 'vitest';
import { openContext } from '../context';
import { composeMail } from '../mail/compose';
import { queueMail } from '../mail/outbox';
import { PushFailed } from '../push/relay';

test('staff see what waits while mail and push fail, and nothing once both work again', async ({ town }) => {
  const failures = () => town.jobsDone().then(() => town.staff.call(getDeliveryFailures));
  const mailAt = async (instant) => {
    await town.setTime(instant);
    await queueMail(await openContext(town.runtime), composeMail('camille@home.example', 'Hello', []));
  };
  expect(await failures()).toEqual({ mail: null, push: null });

  await town.mailbox.close();
  const relay = vi.spyOn(town.push, 'send').mockRejectedValue(new PushFailed('HTTP 503'));
  await mailAt('2031-05-06T08:00:00Z');
  await mailAt('2031-05-06T09:00:00Z');
  await town.guest().call(requestCode, { body: { email: 'camille@home.example' } });
  await town
    .guest()
    .call(registerDevice, { body: { pushToken: 'phone', platform: 'ios', topics: ['weather'] } });
  await town.staff.call(createAlert, { body: { topic: 'weather', title: 'Storm', body: 'Stay indoors.' } });
  expect(await failures()).toEqual({
    mail: { waiting: 3, since: expect.stringContaining('2031-05-06T08:00'), error: 'ESOCKET' },
    push: { waiting: 1, since: expect.stringContaining('2031-05-06T09:00'), error: 'HTTP 503' },
  });
  expect(await town.db.run(`select from graphile_worker._private_jobs where payload::text ~ 'camille'`)).toBe(
    0,
  );

  onTestFinished((await startMailbox(town.mailbox.port)).close);
  relay.mockRestore();
  await town.db.run(
    `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
  );
  await expect.poll(failures).toEqual({ mail: null, push: null });
});
