import { found } from '@belfry/core/api/refusal';
import { retentionStart } from '@belfry/core/privacy/retention';
import { after, DAY } from '@belfry/core/time/days';
import { inTransaction, type Context } from '../../context';
import { recurringJob } from '../../jobs/job';
import { revokeParticipants } from '../letters/participants';
import { close } from './close';
import { findConversation } from './store';

const BATCH = 500;
const WAIT_FOR_CONSENT = 30 * DAY;

/** Leaves only what the figures count: the reference, the official, the dates and the trail. */
export async function eraseConversations({ db, now }: Context, ids: readonly string[]): Promise<void> {
  await db.run(`select from conversations where id = any($1) order by id for no key update`, [ids]);
  await revokeParticipants(db, ids, ['resident', 'official']);
  await db.run(
    `with forgotten as (update participants set email = '' where conversation_id = any($1) returning id),
     letters as (delete from sent_letters where participant_id in (select id from forgotten)),
     mails as (delete from incoming_mail where participant_id in (select id from forgotten)),
     drafts as (delete from conversation_drafts where conversation_id = any($1)),
     proposals as (delete from handovers where conversation_id = any($1)),
     uploaded_names as (
       delete from idempotent_results where result ->> 'id' in (
         select file_id::text from conversation_files join conversation_entries on id = entry_id
         where conversation_id = any($1)
       )
     )
     delete from conversation_entries where conversation_id = any($1)`,
    [ids],
  );
  // Last, because it rebuilds the search words from what is left.
  await db.run(
    `with emptied as (
       update conversations set
         erased = true, status = 'closed', version = version + 1, awaits_rating = false, subject = '',
         reply_email = '', sender_name = null, device_id = null, other_devices = null, code_hash = null,
         reader_email = null
       where id = any($1) and not erased returning id
     )
     insert into conversation_trail (conversation_id, kind, created_at) select id, 'erased', $2 from emptied`,
    [ids, now],
  );
}

const selectIds = async ({ db }: Context, condition: string, values: unknown[]): Promise<string[]> =>
  (await db.rows<{ id: string }>(`select id from conversations where ${condition}`, values)).map(
    ({ id }) => id,
  );

/** A device that only opened a conversation by its link may be a shared one, so it merely loses sight of it. */
export async function eraseDevice(context: Context, deviceId: string): Promise<void> {
  await eraseConversations(context, await selectIds(context, `device_id = $1`, [deviceId]));
  await context.db.run(
    `update conversations set other_devices = array_remove(other_devices, $1) where other_devices @> array[$1::uuid]`,
    [deviceId],
  );
}

/** Staff cannot close a personal conversation, and one that waits for ever would never be anonymised. */
const closeThoseWithoutReader = (context: Context): Promise<void> =>
  inTransaction(context, async (within) => {
    const condition = `waiting and handling = 'personal' and (reader_email is null or bounced) and updated_at < $1
      order by id for no key update`;
    for (const id of await selectIds(within, condition, [after(within.now, -WAIT_FOR_CONSENT)]))
      await close(within, found(await findConversation(within.db, id)));
  });

export const anonymiseOldMessages = recurringJob('anonymise-old-messages', '37 2 * * *', async (context) => {
  const values = [retentionStart(context)];
  const eraseBatch = async (within: Context): Promise<boolean> => {
    const condition = `not erased and not waiting and updated_at < $1 limit ${BATCH} for no key update`;
    const ids = await selectIds(within, condition, values);
    await eraseConversations(within, ids);
    return ids.length === BATCH;
  };
  await closeThoseWithoutReader(context);
  while (await inTransaction(context, eraseBatch));
  await context.db.run(`delete from blocked_senders where created_at < $1`, values);
  await context.db.run(`delete from stopped_addresses where created_at < $1`, values);
});
