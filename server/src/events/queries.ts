import type { Page, PageQuery, SearchQuery } from '@belfry/core/api/shapes';
import type { EventOutline, TownEvent } from '@belfry/core/events/api';
import type { EventInput } from '@belfry/core/events/staffApi';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

export const EVENT_FIELDS = [
  'title',
  'description',
  'place',
  'lat',
  'lng',
  'startsAt',
  'endsAt',
  'category',
] as const;
const COLUMNS = 'title, description, place, lat, lng, starts_at, ends_at, category';
const VALUES = '$1, $2, $3, $4, $5, $6, $7, $8';
const valuesOf = (event: EventInput): unknown[] => EVENT_FIELDS.map((field) => event[field]);
const orderBy = ['starts_at', 'id'];

/** The events under way at some time from `from` until `to`, if there is one. */
export const selectEventsBetween = (
  db: Db,
  from: Date,
  to: Date | null,
  query: PageQuery,
): Promise<Page<TownEvent>> =>
  selectPage(
    db,
    {
      sql: `select * from events
            where ends_at >= $1 and (ends_at > $1 or starts_at = $1)
              and starts_at < coalesce($2::timestamptz, 'infinity')`,
      values: [from, to],
      orderBy,
    },
    query,
  );

export const selectOutlines = (db: Db, ids: readonly string[], now: Date): Promise<EventOutline[]> =>
  db.rows(`select id, title, place, starts_at from events where id = any($1) and starts_at > $2`, [ids, now]);

const AMONG_PAST = 'past.';

/** What is to come, the soonest first; then what is past, the latest first. The cursor tells which part it is in. */
export async function searchEvents(
  db: Db,
  now: Date,
  { q, cursor, limit }: SearchQuery,
): Promise<Page<TownEvent>> {
  const part = (past: boolean, query: PageQuery): Promise<Page<TownEvent>> => {
    const sql = `select * from events
      where ends_at ${past ? '<=' : '>'} $1 and contains_search(concat_ws(' ', title, place, category), $2)`;
    return selectPage(db, { sql, values: [now, q], orderBy, descending: past }, query);
  };
  const pastCursor = cursor?.split(AMONG_PAST)[1];
  const coming =
    pastCursor === undefined ? await part(false, { cursor, limit }) : { items: [], nextCursor: null };
  if (coming.items.length === limit) return { ...coming, nextCursor: coming.nextCursor ?? AMONG_PAST };
  const past = await part(true, { cursor: pastCursor, limit: limit - coming.items.length });
  return {
    items: [...coming.items, ...past.items],
    nextCursor: past.nextCursor && AMONG_PAST + past.nextCursor,
  };
}

export const allEvents = (db: Db): AsyncIterable<TownEvent & { calendarKey: string | null }> =>
  cursor(db, `select * from events order by starts_at, id`);

export const findEvent = (db: Db, id: string): Promise<TownEvent | undefined> =>
  db.first(`select * from events where id = $1`, [id]);

export const insertEvent = (db: Db, event: EventInput): Promise<TownEvent> =>
  db.one(`insert into events (${COLUMNS}) values (${VALUES}) returning *`, valuesOf(event));

export const updateEvent = (db: Db, id: string, event: EventInput): Promise<TownEvent | undefined> =>
  db.first(`update events set (${COLUMNS}) = (${VALUES}) where id = $9 returning *`, [
    ...valuesOf(event),
    id,
  ]);

export const deleteEvent = (db: Db, id: string): Promise<number> =>
  db.run(`delete from events where id = $1`, [id]);
