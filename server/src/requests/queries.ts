import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { Language } from '@belfry/core/i18n/language';
import type { Period, TownRequest } from '@belfry/core/requests/api';
import type { RequestsQuery, StaffRequest } from '@belfry/core/requests/staffApi';
import type { Context } from '../context';
import { cappedCount } from '../db/counts';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { NEWEST_FIRST, selectPage, type Listing } from '../db/pages';

export type StoredRequest = StaffRequest & { deviceId: string | null; language: Language };

/** What core's `nextStatuses` still lets be cancelled, at the moment that the placeholder gives. */
export const openAt = (now: string): string =>
  `(status = 'pending' or (status = 'accepted' and closes_at > ${now}))`;

const ACCEPTED_HIRE = `status = 'accepted' and ends_at is not null`;

const hireDuring = (offer: string, start: string, end: string): string =>
  `select ref from requests where offer_id = ${offer} and ${ACCEPTED_HIRE}
   and tstzrange(starts_at, ends_at) && tstzrange(${start}, ${end}) limit 1`;

const SELECT = `select request.*,
  (select to_json(request_offers) from request_offers where id = offer_id) as offer,
  case when status = 'pending' then (${hireDuring('request.offer_id', 'request.starts_at', 'request.ends_at')}) end
    as clashes_with
  from requests as request`;

export const isTaken = async (db: Db, offerId: string, startsAt: string, endsAt: string): Promise<boolean> =>
  (await db.run(hireDuring('$1', '$2', '$3'), [offerId, startsAt, endsAt])) > 0;

export const selectTakenTimes = (
  { db, now }: Context,
  offer: { feature: string; id: string },
  query: PageQuery,
): Promise<Page<Period>> =>
  selectPage(
    db,
    {
      sql: `select starts_at, ends_at from requests
            where feature = $1 and offer_id = $2 and ${ACCEPTED_HIRE} and closes_at > $3`,
      values: [offer.feature, offer.id, now],
      orderBy: ['starts_at'],
    },
    query,
  );

export const selectRequestsOf = (db: Db, deviceId: string, query: PageQuery): Promise<Page<TownRequest>> =>
  selectPage(db, { sql: `${SELECT} where device_id = $1`, values: [deviceId], ...NEWEST_FIRST }, query);

export function searchRequests(
  { db, now }: Context,
  feature: string,
  query: RequestsQuery,
): Promise<Page<StaffRequest>> {
  const sql = `${SELECT} where feature = $1 and contains_search(
    concat_ws(' ', ref, name, email, note, (select name from request_offers where id = offer_id)), $2)`;
  const values = [feature, query.q];
  const listings: Record<RequestsQuery['filter'], Listing> = {
    all: { sql, values, ...NEWEST_FIRST },
    toAnswer: { sql: `${sql} and status = 'pending'`, values, orderBy: ['created_at', 'id'] },
    upcoming: {
      sql: `${sql} and status = 'accepted' and closes_at > $3`,
      values: [...values, now],
      orderBy: ['starts_at', 'id'],
    },
  };
  return selectPage(db, listings[query.filter], query);
}

export const allRequests = (db: Db, feature: string): AsyncIterable<StaffRequest> =>
  cursor(db, `${SELECT} where feature = $1 order by created_at, id`, [feature]);

/** A request is looked up on behalf of its device, or of the staff of its feature. */
export type Lookup = { id: string } & ({ deviceId: string } | { feature: string });

export const findRequest = (
  db: Db,
  lookup: Lookup,
  lock: 'for update' | '' = '',
): Promise<StoredRequest | undefined> =>
  'deviceId' in lookup
    ? db.first(`${SELECT} where id = $1 and device_id = $2 ${lock}`, [lookup.id, lookup.deviceId])
    : db.first(`${SELECT} where id = $1 and feature = $2 ${lock}`, [lookup.id, lookup.feature]);

export const saveDecision = ({ db, now }: Context, request: TownRequest): Promise<number> =>
  db.run(
    `update requests set status = $2, cancelled_by = $3, starts_at = $4, answer = $5, decided_at = $6 where id = $1`,
    [request.id, request.status, request.cancelledBy, request.startsAt, request.answer, now],
  );

export interface Counts {
  offers: number;
  waiting: number;
}

export const countWork = (db: Db, feature: string): Promise<Counts> =>
  db.one(
    `select ${cappedCount('request_offers where feature = $1 and not deleted')} as offers,
            ${cappedCount(`requests where feature = $1 and status = 'pending'`)} as waiting`,
    [feature],
  );
