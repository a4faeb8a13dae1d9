import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../log';
import type { Cache } from './cache';
import { closeWhenUnanswered } from './connections';

const PING_EVERY = 300;
/** A listener that goes silent without closing leaves the cache stale for no longer than this. */
const TRUST_PER_PING = 900;
const PATIENCE = 5000;

export async function listenForChanges(client: pg.ClientBase, cache: Cache): Promise<void> {
  client.on('notification', ({ payload }) => payload && cache.changed(payload));
  await client.query('listen table_changed');
}

/** Keeps one connection listening for other processes' changes, and the cache in use only while it answers. */
export function watchChanges(connectionString: string, cache: Cache, log: Logger): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (): Promise<void> => sleep(PING_EVERY, undefined, { signal }).catch(() => undefined);

  async function listen(): Promise<void> {
    const client = new pg.Client({
      connectionString,
      application_name: 'belfry listener',
      connectionTimeoutMillis: PATIENCE,
    });
    client.on('error', () => cache.trustUntil(0));
    try {
      await client.connect();
      closeWhenUnanswered(client, PATIENCE);
      await listenForChanges(client, cache);
      cache.clear();
      while (!signal.aborted) {
        const askedAt = performance.now();
        await client.query('select');
        cache.trustUntil(askedAt + TRUST_PER_PING);
        await pause();
      }
    } finally {
      cache.trustUntil(0);
      await client.end();
    }
  }

  const watching = (async () => {
    while (!signal.aborted) {
      await listen().catch((err: unknown) => log.warn({ err }, 'not hearing changes, so not caching'));
      await pause();
    }
  })();

  return () => {
    stopping.abort();
    return watching;
  };
}
