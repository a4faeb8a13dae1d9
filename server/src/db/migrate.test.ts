import { administer, databaseUrlOf } from '@belfry/dev/postgres';
import { freePort } from '@belfry/dev/testing/serverProcess';
import { expect, test } from 'vitest';
import { createLogger } from '../log';
import { MIGRATIONS } from '../production';
import { OperatorError } from '../settings';
import { migrate } from './migrate';

async function complaintAbout(url) {
  const error = await migrate(url, MIGRATIONS, createLogger()).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(OperatorError);
  return error.message;
}

test('a database that is out of reach, missing or not in UTF-8 is explained in one sentence', async () => {
  const name = `${process.env.BELFRY_TEST_TEMPLATE}_ascii`;
  expect(await complaintAbout(`postgres://127.0.0.1:${await freePort()}/belfry`)).toMatch(/start it/);
  expect(await complaintAbout(databaseUrlOf(name))).toMatch(/^PostgreSQL refused the connection/);
  await administer((client) =>
    client.query(`create database ${name} template template0 encoding 'SQL_ASCII' locale 'C'`),
  );
  expect(await complaintAbout(databaseUrlOf(name))).toMatch(/must name a UTF-8 database/);
});
