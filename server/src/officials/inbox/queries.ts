import type { Page } from '@belfry/core/api/shapes';
import type { InboxMessage, InboxQuery } from '@belfry/core/officials/inboxApi';
import { todayIn } from '@belfry/core/time/days';
import type { Context } from '../../context';
import { countRows } from '../../db/counts';
import type { Db } from '../../db/database';
import { selectPage } from '../../db/pages';
import { FIRST_BODY } from '../conversations/entries';

const READABLE = `conversations.handling = 'team' and not erased`;

/** All that staff are told of a conversation comes through here. */
const INBOX = `
  select conversations.id, ref, official_id, name as official_name, role as official_role,
    email is not null as official_has_address, conversations.handling, status, version, due_on,
    created_at, passed_on_at, answered_at, answered_at is not null as answered, updated_at,
    bounced, with_team, abusive, erased, assignee_id,
    (select coalesce(nullif(display_name, ''), email) from users where id = assignee_id) as assignee_name,
    case when ${READABLE} then subject end as subject,
    case when ${READABLE} then ${FIRST_BODY} end as body,
    case when ${READABLE} then reply_email end as reply_email,
    case when ${READABLE} then sender_name end as sender_name,
    case when ${READABLE} then address_state end as address_state,
    ${READABLE} and sender_bounced as sender_bounced
  from conversations join officials on officials.id = official_id`;

// PostgreSQL plans each call with its values, so the parts that are switched off cost nothing.
const FILTER = `
  (not $1 or waiting)
  and ($2::uuid is null or assignee_id = $2)
  and ($3::date is null or due_on < $3)
  and ($4::uuid is null or official_id = $4)`;

type Filter = Pick<InboxQuery, 'view' | 'officialId'>;

const valuesOf = (context: Context, { view, officialId }: Filter, userId?: string): unknown[] => [
  view !== 'all',
  view === 'mine' ? userId : null,
  view === 'late' ? todayIn(context) : null,
  officialId,
];

const MANY_MATCHES = 2000;

/**
 * The planner cannot tell a rare word from a common one. A rare one's conversations are fetched by their ids;
 * for a common one the inbox is walked in order, which fills a page long before its end.
 */
async function searchFor(db: Db, q?: string): Promise<{ condition: string; values: unknown[] }> {
  if (!q) return { condition: 'true', values: [] };
  const { ids } = await db.one<{ ids: string[] }>(
    `with matches as materialized (
       select conversation_id from conversation_words where words @@ (select search_query($1))
     )
     select array(select * from matches limit ${MANY_MATCHES}) as ids`,
    [q],
  );
  if (ids.length < MANY_MATCHES) return { condition: `conversations.id = any($5::uuid[])`, values: [ids] };
  const words = `(select words from conversation_words where conversation_id = conversations.id)`;
  return { condition: `${words} @@ (select search_query($5))`, values: [q] };
}

export async function selectInbox(
  context: Context,
  query: InboxQuery,
  userId: string,
): Promise<Page<InboxMessage>> {
  const search = await searchFor(context.db, query.q);
  return selectPage(
    context.db,
    {
      sql: `${INBOX} where ${FILTER} and ${search.condition}`,
      values: [...valuesOf(context, query, userId), ...search.values],
      orderBy: query.view === 'all' ? ['created_at', 'id'] : ['due_on', 'created_at', 'id'],
      descending: query.view === 'all',
    },
    query,
  );
}

export const countInbox = (context: Context, filter: Filter, userId?: string): Promise<number> =>
  countRows(context.db, `conversations where ${FILTER} order by due_on`, valuesOf(context, filter, userId));

export const findInboxMessage = (
  db: Db,
  id: string,
): Promise<(InboxMessage & { version: number }) | undefined> =>
  db.first(`${INBOX} where conversations.id = $1`, [id]);
