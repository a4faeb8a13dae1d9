import { found } from '@belfry/core/api/refusal';
import type { OfficialInput, StaffOfficial } from '@belfry/core/officials/staffApi';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { addressOf, offerNewReader } from '../conversations/consent';
import { lockWaitingFor } from '../conversations/store';
import { handOver } from '../conversations/handOver';
import { revokeParticipants } from '../letters/participants';
import { passOn } from '../letters/toOfficial';
import { logChanges, tellOldAddress, type Edit } from './changes';
import { findOtherOfficial, findOfficial, lockOfficial, upsertOfficial } from './queries';

/** The old address loses every conversation. The new one, if any, gets those that the team reads anyway. */
async function readdress(db: Db, official: StaffOfficial): Promise<void> {
  const moved = await db.rows<{ id: string }>(
    `update conversations set reader_email = case when handling = 'team' then $2 end, bounced = false
     where official_id = $1 and not erased returning id`,
    [official.id, addressOf(official)],
  );
  await revokeParticipants(
    db,
    moved.map(({ id }) => id),
    ['official'],
  );
}

async function handOnWaiting(
  context: Context,
  { after: official, by }: Edit,
  successorId: string | null,
): Promise<void> {
  const successor = await findOtherOfficial(
    context.db,
    official.active ? null : successorId,
    official.id,
    'successorId',
  );
  for (const conversation of await lockWaitingFor(context.db, official.id)) {
    if (conversation.handling === 'personal') await offerNewReader(context, conversation, successor);
    else if (official.active) await passOn(context, conversation, 'transferred');
    else await handOver(context, conversation, successor, by);
  }
}

/** Adds or rewrites an official, from the editor or an import, with all that follows from the change. */
export async function saveOfficial(
  context: Context,
  id: string,
  input: OfficialInput,
  by: string,
): Promise<StaffOfficial> {
  const { db } = context;
  const before = await lockOfficial(db, id);
  await findOtherOfficial(db, input.coverId, id, 'coverId');
  await upsertOfficial(db, id, input);
  const after = found(await findOfficial(db, id));
  if (!before) return after;

  const edit = { before, after, by };
  await logChanges(context, edit);
  await tellOldAddress(context, edit);
  if (addressOf(before) !== addressOf(after) || before.active !== after.active) {
    await readdress(db, after);
    await handOnWaiting(context, edit, input.successorId);
  }
  return after;
}
