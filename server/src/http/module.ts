import { after, DAY } from '@belfry/core/time/days';
import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';

/** A phone may stay offline for months with a report whose answer it never got. */
const REPLAY_WINDOW = 180 * DAY;

const forgetOldRequests = recurringJob('forget-old-requests', '7 * * * *', async ({ db, now }) => {
  await db.run(`delete from rate_limits where expire < $1`, [Date.now()]);
  await db.run(`delete from idempotent_results where created_at < $1`, [after(now, -REPLAY_WINDOW)]);
});

export const httpModule: ServerModule = {
  jobs: [forgetOldRequests],
  async eraseDevice({ db }, deviceId) {
    await db.run(`delete from idempotent_results where device_id = $1`, [deviceId]);
  },
};
