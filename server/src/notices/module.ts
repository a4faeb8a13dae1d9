import { listNotices } from '@belfry/core/notices/api';
import { noticeFeatures } from '@belfry/core/notices/kinds';
import { staffNotices } from '@belfry/core/notices/staffApi';
import { todayIn } from '@belfry/core/time/days';
import { engineReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { noticesExporter } from './exporter';
import { publishNotice } from './publish';
import { deleteNotice, findNotice, insertNotice, selectForStaff, selectShown, updateNotice } from './queries';

export const noticesModule: ServerModule = {
  routes: [
    route(listNotices, (call) => selectShown(call, call.params.feature, call.query), {
      cachedFrom: ['notices'],
    }),
    ...resourceRoutes(staffNotices, {
      list: ({ db, params, query }) => selectForStaff(db, params.feature, query),
      find: ({ db, params }) => findNotice(db, params),
      create: (call) => publishNotice(call, (input) => insertNotice(call.db, call.params.feature, input)),
      update: (call) => publishNotice(call, (input) => updateNotice(call.db, call.params, input)),
      remove: ({ db, params }) => deleteNotice(db, params),
    }),
  ],
  exporters: noticeFeatures.map(noticesExporter),
  readiness: (context) =>
    engineReadiness(context.db, 'notices', noticeFeatures, 'ends_on >= $2', [todayIn(context)]),
};
