import type { Socket } from 'node:net';
import { MINUTE } from '@belfry/core/time/days';
import pg from 'pg';
import type { Logger } from '../log';

/** After a failover, or behind a firewall that has forgotten it, a connection goes silent without closing. */
const LONGEST_SILENCE = MINUTE;

/** pg's own `query_timeout` fails the query but leaves the connection open, and graphile-worker would use it again. */
export function closeWhenUnanswered(client: pg.Client, patience: number): void {
  const socket = client.connection.stream as Socket;
  let answeredBytes = socket.bytesWritten;
  client.on('drain', () => (answeredBytes = socket.bytesWritten));
  socket.setTimeout(patience).on('timeout', () => {
    if (socket.bytesWritten > answeredBytes) socket.destroy(new Error('PostgreSQL does not answer.'));
  });
}

/** A pool that outlives its connections, whether they are closed or go silent. */
export function createPool(config: pg.PoolConfig, log: Logger, patience = LONGEST_SILENCE): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: patience,
    async onConnect(client) {
      closeWhenUnanswered(client as pg.Client, patience);
      // PostgreSQL gives up too, or it would keep a lost connection's locks and its place for hours.
      await client.query(
        `select set_config(setting, $1, false)
         from unnest(array['statement_timeout', 'idle_in_transaction_session_timeout', 'tcp_keepalives_idle']) as setting`,
        [`${patience}ms`],
      );
      await config.onConnect?.(client);
    },
  });
  // Without these two listeners, a connection that PostgreSQL closes would end the process.
  pool.on('error', (err) => log.debug({ err }, 'idle database connection dropped'));
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  return pool;
}
