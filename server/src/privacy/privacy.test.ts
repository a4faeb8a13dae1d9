import { getMe } from '@belfry/core/auth/api';
import { listRevisions } from '@belfry/core/config/staffApi';
import { deleteMyAccount, eraseMyData } from '@belfry/core/privacy/api';
import { listMyReports, sendReport } from '@belfry/core/reports/api';
import { openDemo } from '@belfry/dev/demo/demo';
import { fillTown } from '@belfry/dev/demo/fillTown';
import { tablesHolding } from '@belfry/dev/testing/tables';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { deviceIdOf } from '../http/caller';

test('in a town full of content, a device’s data and any account but the last clerk’s can be erased', async ({
  town,
}) => {
  const demo = await openDemo(town.runtime, town.url);
  await fillTown(demo);
  const neighbour = town.guest();
  await neighbour.call(sendReport, { body: { kind: 'suggestion', text: 'More benches, please.' } });
  await town.setFeature('reports', 'off');
  await town.jobsDone();

  const deviceId = deviceIdOf(demo.parent.headers['X-Device-Id']);
  expect(await tablesHolding(town.db, deviceId)).toContain('reports');
  await demo.parent.call(eraseMyData);
  expect(await tablesHolding(town.db, deviceId)).toEqual([]);
  expect((await neighbour.call(listMyReports)).items).toMatchObject([{ text: 'More benches, please.' }]);

  const parent = await demo.parent.call(getMe);
  await demo.parent.call(deleteMyAccount);
  expect((await demo.parent.attempt(getMe)).status).toBe(401);
  expect(await tablesHolding(town.db, parent.id)).toEqual([]);
  expect(await tablesHolding(town.db, parent.email)).toEqual(['invoices']);

  expect((await town.staff.attempt(deleteMyAccount)).body.error.code).toBe('last_staff');
  const successor = await town.signedIn('staff', 'successor@town.example');
  await town.staff.call(deleteMyAccount);
  expect((await successor.call(listRevisions)).items[0].author).toBeNull();
});
