import type { User } from '@belfry/core/auth/api';
import type { TrailEvent, TrailKind } from '@belfry/core/officials/inboxApi';
import { after, HOUR } from '@belfry/core/time/days';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Conversation } from './store';

/** What staff see of a personal conversation's trail: where it went, and nothing that its sender did. */
const ROUTING_KINDS: TrailKind[] = [
  'passed_on',
  'bounced',
  'delayed',
  'reminded',
  'consent_asked',
  'transferred',
  'answered',
  'closed',
];

export const nameOf = ({ displayName, email }: User): string => displayName || email;

export async function record(
  { db, now }: Context,
  { id }: Pick<Conversation, 'id'>,
  kind: TrailKind,
  { by, to }: { by?: string | null; to?: string | null } = {},
): Promise<void> {
  await db.run(
    `insert into conversation_trail (conversation_id, kind, actor_name, target_name, created_at)
     values ($1, $2, $3, $4, $5)`,
    [id, kind, by, to, now],
  );
}

/** An open screen refreshes itself, so one reader counts once an hour. */
export async function recordReading(
  { db, now }: Context,
  conversationId: string,
  reader: User,
): Promise<void> {
  await db.run(
    `insert into conversation_trail (conversation_id, kind, actor_name, created_at)
     select $1, 'read', $2, $3 where not exists (
       select from conversation_trail
       where conversation_id = $1 and kind = 'read' and actor_name = $2 and created_at > $4
     )`,
    [conversationId, nameOf(reader), now, after(now, -HOUR)],
  );
}

export const selectTrail = (
  db: Db,
  { id, handling }: Pick<Conversation, 'id' | 'handling'>,
): Promise<TrailEvent[]> =>
  db.rows(
    `select * from conversation_trail where conversation_id = $1 and ($2 = 'team' or kind = any($3)) order by id`,
    [id, handling, ROUTING_KINDS],
  );
