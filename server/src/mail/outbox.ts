import { randomUUID } from 'node:crypto';
import { DAY, millis } from '@belfry/core/time/days';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { enqueue, job, MOST_ATTEMPTS, type Job } from '../jobs/job';
import { recordSent } from '../jobs/recordSent';
import { MailRejected, type Mail } from './mailer';
import { outageOf } from './smtpErrors';

const GIVE_UP_AFTER = 5 * DAY;

export type MailOutcome = 'accepted' | 'failed';

interface QueuedMail {
  mail: Mail;
  outcomeJob: { name: string; payload: object } | null;
  queuedAt: string;
}

async function attempt({ db, mailer, now }: Context, id: string, queued: QueuedMail): Promise<MailOutcome> {
  try {
    await mailer.send(queued.mail);
    return 'accepted';
  } catch (error) {
    if (error instanceof MailRejected || now.getTime() - millis(queued.queuedAt) > GIVE_UP_AFTER)
      return 'failed';
    await db.run(`update outgoing_mail set last_failed_at = $2, last_error = $3 where id = $1`, [
      id,
      now,
      outageOf(error),
    ]);
    throw error;
  }
}

const settle = (database: Db, id: string, { outcomeJob }: QueuedMail, outcome: MailOutcome): Promise<void> =>
  database.transaction(async (db) => {
    const settled = await db.run(`delete from outgoing_mail where id = $1`, [id]);
    if (settled && outcomeJob) await enqueue(db, outcomeJob, { ...outcomeJob.payload, outcome });
  });

/** One job sends one mail to one address, so no other's failure can have it sent again. */
export const sendMail = job<{ id: string }>('send-mail', async (context, { id }) => {
  const queued = await context.db.first<QueuedMail>(
    `select mail, outcome_job, queued_at from outgoing_mail where id = $1`,
    [id],
  );
  if (!queued) return;
  const outcome = await attempt(context, id, queued);
  if (outcome === 'failed') context.log.warn({ mail: id }, 'mail could not be delivered');
  await recordSent(() => settle(context.db, id, queued, outcome));
});

interface QueueOptions<Payload> {
  /** The id of what the mail is about, by which `cancelMail` finds it. */
  about?: string;
  /** Runs once the mail server has accepted the mail, or once it never will. */
  onOutcome?: {
    job: Pick<Job, 'name'> & Partial<Job<NoInfer<Payload> & { outcome: MailOutcome }>>;
    payload: Payload;
  };
}

/** Queues a mail in the caller's transaction. It is tried for five days, and kept only until it has left. */
export async function queueMail<Payload extends object>(
  { db, now, settings }: Context,
  mail: Mail,
  { about, onOutcome }: QueueOptions<Payload> = {},
): Promise<void> {
  const id = randomUUID();
  // With a fixed Message-ID, mailboxes drop the second copy when a crash makes us send one twice.
  const messageId = `<${id}@${new URL(settings.PUBLIC_URL).hostname}>`;
  const outcomeJob = onOutcome && { name: onOutcome.job.name, payload: onOutcome.payload };
  await db.run(
    `with queued as (
       insert into outgoing_mail (id, about, mail, outcome_job, queued_at) values ($1, $2, $3, $4, $5) returning id
     )
     select from queued, graphile_worker.add_job($6, json_build_object('id', queued.id), max_attempts => $7)`,
    [id, about, { ...mail, messageId }, outcomeJob, now, sendMail.name, MOST_ATTEMPTS],
  );
}

/** Forgets the mail about these ids that has not left yet. */
export async function cancelMail(db: Db, about: readonly string[]): Promise<void> {
  await db.run(`delete from outgoing_mail where about = any($1)`, [about]);
}
