import { requireAvailable } from '@belfry/core/api/guards';
import { found } from '@belfry/core/api/refusal';
import { getFile } from '@belfry/core/files/api';
import { uploadImage, uploadPdf } from '@belfry/core/files/staffApi';
import { after, DAY } from '@belfry/core/time/days';
import { availabilityIn } from '../context';
import { route, type Route } from '../http/route';
import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';
import { prepareFile, type Accepted } from './prepare';
import { sendFile, storeFile } from './store';
import { deleteUnattachedFiles } from './unattached';

const uploadRoute = (endpoint: typeof uploadImage | typeof uploadPdf, accepted: Accepted): Route =>
  route(
    endpoint,
    async (call) => {
      const file = await prepareFile(call.file, accepted);
      return storeFile(call, file, { public: true, feature: call.query.feature, uploaderId: call.user.id });
    },
    // No connection is held while the picture is re-encoded.
    { transaction: false },
  );

export const filesModule: ServerModule = {
  routes: [
    uploadRoute(uploadImage, 'image'),
    uploadRoute(uploadPdf, 'pdf'),
    route(getFile, async (call) => {
      const { db, params, query, user } = call;
      const { feature } = found(
        await db.first<{ feature: string | null }>(`select feature from files where id = $1 and public`, [
          params.id,
        ]),
      );
      if (feature && user?.role !== 'staff') requireAvailable(availabilityIn(call, feature));
      return sendFile(db, params.id, query.size, 'private, max-age=604800, immutable');
    }),
  ],
  jobs: [
    recurringJob('delete-unattached-files', '27 2 * * *', ({ db, now }) =>
      deleteUnattachedFiles(db, null, after(now, -30 * DAY)),
    ),
  ],
  eraseDevice: ({ db, now }, deviceId) => deleteUnattachedFiles(db, deviceId, now),
};
