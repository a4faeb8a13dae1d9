import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';
import { deleteOldResults } from './idempotency';

const forgetOldRequests = recurringJob('forget-old-requests', '7 * * * *', async ({ db, now }) => {
  await db.run(`delete from rate_limits where expire < $1`, [Date.now()]);
  await deleteOldResults(db, now);
});

export const httpModule: ServerModule = {
  jobs: [forgetOldRequests],
  async eraseDevice({ db }, deviceId) {
    await db.run(`delete from idempotent_results where device_id = $1`, [deviceId]);
  },
};
