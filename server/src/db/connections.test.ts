import { newDatabase } from '@belfry/dev/testing/town';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createPool } from './connections';

test('a connection that goes silent is given up at both ends, and one that only listens is kept', async () => {
  const pool = createPool({ connectionString: await newDatabase(), max: 2 }, pino({ level: 'silent' }), 2000);
  onTestFinished(() => pool.end());
  const [listener, silent] = [await pool.connect(), await pool.connect()];
  onTestFinished(() => listener.release());
  await silent.query('begin; select pg_advisory_xact_lock(1)');
  silent.connection.stream.pause();

  await expect(silent.query('select')).rejects.toThrow('does not answer');
  silent.release();
  const { rows } = await pool.query(
    `select current_setting('idle_in_transaction_session_timeout') as patience from pg_advisory_xact_lock(1)`,
  );
  expect(rows).toEqual([{ patience: '2s' }]);
  expect((await listener.query('select')).rowCount).toBe(1);
});
