import type { Endpoint } from '@belfry/core/api/endpoint';
import type { HonoRequest } from 'hono';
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

export const findResult = (db: Db, requestHash: string): Promise<{ result: unknown } | undefined> =>
  db.first(`select result from idempotent_results where request_hash = $1`, [requestHash]);

/** Fails on the primary key when a twin request got there first, which rolls this one back. */
export const saveResult = (call: Call<Endpoint>, requestHash: string, result: unknown): Promise<number> =>
  call.db.run(
    `insert into idempotent_results (request_hash, device_id, result, created_at) values ($1, $2, $3, $4)`,
    [requestHash, call.deviceId, JSON.stringify(result), call.now],
  );
