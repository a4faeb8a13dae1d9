import type { Language } from '@belfry/core/i18n/language';
import type { AddressState, ConversationFacts } from '@belfry/core/officials/conversation';
import type { Context } from '../../context';
import { columnOf } from '../../db/columnOf';
import type { Db } from '../../db/database';

/** The whole row. Each reader's response schema keeps only what that reader may see. */
export interface Conversation extends ConversationFacts {
  readerEmail: string | null;
  withTeam: boolean;
  assigneeId: string | null;
  deviceId: string | null;
  otherDevices: string[] | null;
  subject: string;
  senderName: string | null;
  replyEmail: string;
  language: Language;
  addressState: AddressState;
  codeHash: string | null;
  codeTries: number;
  waiting: boolean;
  version: number;
  remindedOn: string | null;
  announced: boolean;
  unread: boolean;
  awaitsRating: boolean;
  helpful: boolean | null;
  bounced: boolean;
  senderBounced: boolean;
  abusive: boolean;
  erased: boolean;
  firstAnsweredAt: string | null;
}

export type Changes = Partial<
  Omit<Conversation, 'id' | 'officialName' | 'officialRole' | 'answered' | 'waiting'>
>;

const withOfficial = (rows: string): string =>
  `with found as (${rows})
   select found.*, answered_at is not null as answered, name as official_name, role as official_role
   from found join officials on officials.id = official_id
   order by due_on, created_at`;

export const findConversation = (db: Db, id: string): Promise<Conversation | undefined> =>
  db.first(withOfficial(`select * from conversations where id = $1`), [id]);

/** Every change to a conversation starts here, so that two of them never interleave. */
export const lockConversation = (db: Db, id: string): Promise<Conversation | undefined> =>
  db.first(withOfficial(`select * from conversations where id = $1 for no key update`), [id]);

/** The conversations that wait for an official's answer, the soonest due first. */
export const lockWaitingFor = (db: Db, officialId: string): Promise<Conversation[]> =>
  db.rows(
    withOfficial(
      `select * from conversations where official_id = $1 and waiting order by id for no key update`,
    ),
    [officialId],
  );

/** For bookkeeping that changes nothing for someone who is writing an answer. */
export function update(db: Db, { id }: Conversation, changes: Changes): Promise<Conversation> {
  const assignments = Object.keys(changes).map((key, index) => `${columnOf(key)} = $${index + 2}`);
  return db.one(withOfficial(`update conversations set ${assignments.join()} where id = $1 returning *`), [
    id,
    ...Object.values(changes),
  ]);
}

/** Makes a new version, which stops an answer written against the one before. */
export const advance = (
  { db, now }: Context,
  conversation: Conversation,
  changes: Changes = {},
): Promise<Conversation> =>
  update(db, conversation, { ...changes, version: conversation.version + 1, updatedAt: now.toISOString() });

export const devicesOf = ({ deviceId, otherDevices }: Conversation): string[] =>
  deviceId ? [deviceId, ...(otherDevices ?? [])] : [];
