import { randomUUID } from 'node:crypto';
import { DONE } from '@belfry/core/api/shapes';
import { listOfficials } from '@belfry/core/officials/api';
import { listOfficialChanges, orderOfficials, staffOfficials } from '@belfry/core/officials/staffApi';
import { resourceRoutes } from '../../http/resource';
import { route } from '../../http/route';
import { nameOf } from '../conversations/trail';
import { selectChanges } from './changes';
import {
  deleteOfficial,
  findOfficial,
  lockOfficial,
  saveOrder,
  searchOfficials,
  selectInOffice,
} from './queries';
import { saveOfficial } from './save';

export const directoryRoutes = [
  route(listOfficials, ({ db, query }) => selectInOffice(db, query), { cachedFrom: ['officials'] }),
  route(listOfficialChanges, ({ db, params, query }) => selectChanges(db, params.id, query)),
  route(orderOfficials, async ({ db, body }) => {
    await saveOrder(db, body.ids);
    return DONE;
  }),
  ...resourceRoutes(staffOfficials, {
    list: ({ db, query }) => searchOfficials(db, query),
    find: ({ db, params }) => findOfficial(db, params.id),
    create: (call) => saveOfficial(call, randomUUID(), call.body, nameOf(call.user)),
    update: async (call) =>
      (await lockOfficial(call.db, call.params.id)) &&
      saveOfficial(call, call.params.id, call.body, nameOf(call.user)),
    remove: ({ db, params }) => deleteOfficial(db, params.id),
  }),
];
