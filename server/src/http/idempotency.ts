import type { Endpoint } from '@belfry/core/api/endpoint';
import { after, DAY } from '@belfry/core/time/days';
import type { HonoRequest } from 'hono';
import pg from 'pg';
import type { BatchQuery } from '../db/batches';
import type { Db } from '../db/database';
import { hash } from '../secrets';
import type { Call } from './route';

/** What identifies a create across its retries: who sent it, where to, and with which Idempotency-Key. */
export function requestHashOf(
  request: HonoRequest,
  deviceId: string | null,
  userId?: string,
): string | undefined {
  const key = request.method === 'POST' ? request.header('idempotency-key') : undefined;
  const sender = userId ?? deviceId;
  return key && sender ? hash(JSON.stringify([sender, request.path, request.query(), key])) : undefined;
}

const FIND_RESULT: BatchQuery = {
  name: 'find-result',
  sql: `select turn, result from json_array_elements_text(batch) with ordinality as asked(request, turn),
          lateral (select result from idempotent_results where request_hash = request limit 1) as known`,
};

export const findResult = (db: Db, requestHash: string): Promise<{ result: unknown } | undefined> =>
  db.batched(FIND_RESULT, requestHash);

/** Fails on the primary key when a twin request got there first, which rolls this one back. */
export const saveResult = (call: Call<Endpoint>, { access }: Endpoint, result: unknown): Promise<number> =>
  call.db.run(
    `insert into idempotent_results (request_hash, device_id, result, created_at) values ($1, $2, $3, $4)`,
    [call.requestHash, access === 'device' ? call.deviceId : null, JSON.stringify(result), call.now],
  );

export const lostToTwin = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.constraint === 'idempotent_results_pkey';

/** A phone may stay offline for months with a report whose answer it never got. That answer holds only ids. */
const KEPT_FOR_DEVICES = 180 * DAY;
/** Other answers can name people, such as the child that a clerk added, and erasure does not look inside them. */
const KEPT_FOR_OTHERS = DAY;

export const deleteOldResults = (db: Db, now: Date): Promise<number> =>
  db.run(`delete from idempotent_results where created_at < $1 or (device_id is null and created_at < $2)`, [
    after(now, -KEPT_FOR_DEVICES),
    after(now, -KEPT_FOR_OTHERS),
  ]);
