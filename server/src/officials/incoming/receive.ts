import { MEGABYTE } from '@belfry/core/files/api';
import { inTransaction, type Context } from '../../context';
import { enqueue, job } from '../../jobs/job';
import { hash } from '../../secrets';
import { selectHolders } from '../letters/participants';
import { parseHeaders, replyTokensOf, unlessPastLimits } from './parse';
import { sortMail } from './sort';
import type { Outcome } from './store';

/** Three attachments of 10 MB, as mail encodes them. */
export const MAIL_MAX_BYTES = 45 * MEGABYTE;

/** Finishes the work if the process that stored a mail could not. */
export const sortStoredMail = job<{ id: string }>('sort-stored-mail', (context, { id }) =>
  sortMail(context, id),
);

/** The mail's id, unless it was taken before. */
const store = (
  context: Context,
  participantId: string,
  fingerprint: string,
  raw: Buffer,
): Promise<string | undefined> =>
  inTransaction(context, async ({ db, now }) => {
    const stored = await db.first<{ id: string }>(
      `insert into incoming_mail (participant_id, fingerprint, raw, received_at) values ($1, $2, $3, $4)
       on conflict do nothing returning id`,
      [participantId, fingerprint, raw, now],
    );
    if (stored) await enqueue(db, sortStoredMail, stored);
    return stored?.id;
  });

/**
 * Takes one raw mail. Unless this throws or gives `ignored` (the mail is not addressed to one of our
 * tokens), it is safe in the database, and its source may delete it.
 */
export async function receiveMail(
  context: Context,
  raw: Buffer,
): Promise<Outcome | 'ignored' | 'duplicate' | 'stored'> {
  const { db, log } = context;
  const headers = await parseHeaders(raw).catch(unlessPastLimits);
  if (!headers) return 'ignored';
  const [participant] = await selectHolders(db, replyTokensOf(headers), 'reply');
  if (!participant) return 'ignored';
  const id = await store(context, participant.id, hash(headers.messageId ?? raw.toString('latin1')), raw);
  if (!id) return 'duplicate';

  await sortMail(context, id).catch((err: unknown) =>
    log.warn({ err, mail: id }, 'stored mail waits for its job'),
  );
  const sorted = await db.first<{ outcome: Outcome | 'stored' }>(
    `select outcome from incoming_mail where id = $1`,
    [id],
  );
  return sorted?.outcome ?? 'refused';
}
