import { isListed } from '@belfry/core/config/availability';
import type { Update } from '@belfry/core/notifications/api';
import { millis } from '@belfry/core/time/days';
import { availabilityIn, type Context } from '../context';
import type { Db } from '../db/database';
import { enqueue, job, type Job, type Timing } from '../jobs/job';
import { recordSent } from '../jobs/recordSent';
import { deleteTokens, selectRecipients, type Audience, type Recipient } from './devices';
import { recordPushHealth } from './health';
import { PushFailed, type Push, type PushOutcome, type PushRelay } from './relay';

/** The most that Google takes in one call. */
const BATCH_SIZE = 500;

/**
 * An alert jumps the queue by being due long ago. With a priority for push or for mail, the retries of a server that
 * hangs would take every worker, and the other would never leave.
 */
const timingFor = ({ topic }: Audience): Timing => (topic ? { runAt: new Date(0) } : {});

interface Batch {
  /** The notification's. */
  id: string;
  batch: number;
}

type Outgoing = Omit<Update, 'topic'> & Audience & { lastDeviceId: string | null; expiresAt: string };

const findOutgoing = (db: Db, { id, batch }: Batch): Promise<Outgoing | undefined> =>
  db.first(`select * from outgoing_pushes join notifications using (id) where id = $1 and batch = $2`, [
    id,
    batch,
  ]);

/** One push for each platform and language, to those who get the notification's feature. */
function pushesFor(context: Context, outgoing: Outgoing, recipients: readonly Recipient[]): Push[] {
  const { id, title, body, link, feature } = outgoing;
  const pushes = new Map<string, Push>();
  for (const { platform, language, pushToken, role, appVersion } of recipients) {
    if (feature && !isListed(availabilityIn(context, feature, role, appVersion))) continue;
    const push = pushes.get(platform + language) ?? {
      platform,
      tokens: [],
      note: { id, link, title: title[language], body: body[language] },
      expiresAt: new Date(outgoing.expiresAt),
    };
    push.tokens.push(pushToken);
    pushes.set(platform + language, push);
  }
  return [...pushes.values()];
}

const handOver = (context: Context, relay: PushRelay, pushes: readonly Push[]): Promise<PushOutcome> =>
  relay.send(pushes).catch(async (error: unknown) => {
    await recordPushHealth(context, error instanceof PushFailed ? error.message : 'unknown');
    throw error;
  });

/** Moving on and queueing commit together, so a job that runs again finds its batch gone. */
const queueNextBatch = (db: Db, { id, batch }: Batch, lastDeviceId: string, timing: Timing): Promise<void> =>
  db.transaction(async (within) => {
    const moved = await within.run(
      `update outgoing_pushes set batch = batch + 1, last_device_id = $3 where id = $1 and batch = $2`,
      [id, batch, lastDeviceId],
    );
    if (moved) await enqueue(within, sendPushBatch, { id, batch: batch + 1 }, timing);
  });

/** Each batch queues the next, so an alert to a whole city holds one worker and 500 tokens at a time. */
export const sendPushBatch: Job<Batch> = job('send-push-batch', async (context, batch) => {
  const { db, now, push: relay } = context;
  const outgoing = await findOutgoing(db, batch);
  if (!outgoing) return;
  const expired = millis(outgoing.expiresAt) <= now.getTime();
  const recipients = expired ? [] : await selectRecipients(db, outgoing, outgoing.lastDeviceId, BATCH_SIZE);
  const pushes = pushesFor(context, outgoing, recipients);
  const outcome = relay && pushes.length > 0 ? await handOver(context, relay, pushes) : undefined;

  const last = recipients[BATCH_SIZE - 1];
  await recordSent(() =>
    last
      ? queueNextBatch(db, batch, last.id, timingFor(outgoing))
      : db.run(`delete from outgoing_pushes where id = $1`, [batch.id]),
  );

  if (!outcome) return;
  await deleteTokens(db, outcome.deadTokens);
  await recordPushHealth(context, outcome.problem);
});

/** Pushes a recorded notification once the caller's transaction commits. It is tried until it expires. */
export async function queuePush(
  { db, push }: Context,
  id: string,
  audience: Audience,
  expiresAt: Date,
): Promise<void> {
  if (!push) return;
  await db.run(`insert into outgoing_pushes (id, expires_at) values ($1, $2)`, [id, expiresAt]);
  await enqueue(db, sendPushBatch, { id, batch: 0 }, timingFor(audience));
}
