import { after, DAY } from '@belfry/core/time/days';
import { startMailbox } from '@belfry/dev/mailbox/mailbox';
import { test } from '@belfry/dev/testing/vitest';
import { expect, onTestFinished } from 'vitest';
import { inTransaction, openContext } from '../context';
import { capBackOff } from '../jobs/recovery';
import { composeMail } from './compose';
import { queueMail } from './outbox';

const to = 'camille@home.example';
const queue = async (town, mail = composeMail(to, 'Hello', ['Hello'])) =>
  queueMail(await openContext(town.runtime), mail);
const retryAt = (town, when) =>
  town.db.run(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => ${when}) from graphile_worker.jobs`,
  );

test("someone's words stay text in a mail's headers and page", async ({ town }) => {
  await queue(town, composeMail(to, 'Hi\r\nBcc: eve@else.example', [{ quote: '<b>1 < 2</b>\nnext' }]));
  const [mail] = await town.mailsTo(to);
  expect(town.mailbox.mails).toHaveLength(1);
  expect(mail).toMatchObject({ from: 'hall@town.example', subject: 'Hi Bcc: eve@else.example' });
  expect(mail.html).toContain('&lt;b&gt;1 &lt; 2&lt;/b&gt;<br />next');
});

test('a mail queued in a transaction that fails is never sent', async ({ town }) => {
  const failing = inTransaction(await openContext(town.runtime), async (context) => {
    await queueMail(context, composeMail(to, 'Hello', ['Hello']));
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await town.mailsTo(to)).toEqual([]);
});

test('while the mail server is down a mail waits, at most a minute between tries, then leaves once', async ({
  town,
}) => {
  await town.mailbox.close();
  await queue(town);
  await town.jobsDone();
  await retryAt(town, `now() + interval '6 hours'`);
  await capBackOff(town.db);
  expect(
    await town.db.run(
      `select from graphile_worker.jobs where attempts > 0 and run_at <= now() + interval '1 minute'`,
    ),
  ).toBe(1);

  const back = await startMailbox(town.mailbox.port);
  onTestFinished(() => back.close());
  await retryAt(town, 'now()');
  await expect.poll(() => town.db.run('select from outgoing_mail')).toBe(0);
  expect(back.mails).toHaveLength(1);
});

test('a mail is given up when its address is refused, or after five days', async ({ town }) => {
  town.mailbox.unknownAddresses.add(to);
  await queue(town);
  expect(await town.mailsTo(to)).toEqual([]);
  expect(await town.db.run('select from outgoing_mail')).toBe(0);

  await town.mailbox.close();
  await queueMail(
    { ...(await openContext(town.runtime)), now: after(new Date(), -6 * DAY) },
    composeMail(to, 'Old', ['Old']),
  );
  await town.jobsDone();
  expect(await town.db.run('select from outgoing_mail')).toBe(0);
});
