import { listProcedures } from '@belfry/core/procedures/api';
import { staffProcedures } from '@belfry/core/procedures/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

test('residents see a procedure as soon as staff add, correct or delete it', async ({ town }) => {
  await town.setFeature('procedures', 'on');
  const seen = async () => (await town.guest().call(listProcedures)).items;
  const body = { title: 'Passport', situation: 'papers' };
  const params = { id: (await town.staff.call(staffProcedures.create, { body })).id };
  expect(await seen()).toMatchObject([{ ...body, checklist: '', url: null }]);

  const changes = { checklist: 'A photo', url: 'https://passports.example/', byAppointment: true };
  await town.staff.call(staffProcedures.update, { params, body: { ...body, ...changes } });
  expect(await seen()).toMatchObject([changes]);
  await town.staff.call(staffProcedures.remove, { params });
  expect(await seen()).toEqual([]);
});
