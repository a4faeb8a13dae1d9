import type { HeldMail } from '@belfry/core/officials/conversation';
import type { Db } from '../../db/database';
import { lockParty, type Party } from '../letters/participants';
import type { MachineKind } from './machineMail';

export type Outcome = MachineKind | 'answer' | 'follow_up' | 'empty' | 'held' | 'discarded' | 'refused';

export type HeldDetails = Pick<HeldMail, 'reason' | 'from' | 'body' | 'attachmentNames'>;

export interface StoredMail extends Party {
  id: string;
  raw: Buffer;
}

/** A mail that is still in this state once its conversation is locked. */
export async function lockMail(
  db: Db,
  id: string,
  state: 'stored' | 'held',
): Promise<StoredMail | undefined> {
  const owner = await db.first<{ participantId: string }>(
    `select participant_id from incoming_mail where id = $1`,
    [id],
  );
  if (!owner) return undefined;
  const party = await lockParty(db, owner.participantId);
  const mail = await db.first<{ raw: Buffer }>(
    `select raw from incoming_mail where id = $1 and outcome = $2`,
    [id, state],
  );
  return mail && { ...party, ...mail, id };
}

/** Only a held mail is kept whole. */
export const settle = (db: Db, id: string, outcome: Outcome, held?: HeldDetails): Promise<number> =>
  db.run(
    `update incoming_mail set outcome = $2, held = $3, raw = case when $2 = 'held' then raw end where id = $1`,
    [id, outcome, held],
  );
