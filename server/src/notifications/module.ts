import { DONE } from '@belfry/core/api/shapes';
import {
  listUpdates,
  registerDevice,
  setDeviceTopics,
  unregisterDevice,
} from '@belfry/core/notifications/api';
import { after, DAY } from '@belfry/core/time/days';
import { route } from '../http/route';
import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';
import { deleteDevice, saveDevice, saveTopics } from '../push/devices';
import { sendPushBatch } from '../push/outbox';
import { deleteNotificationsBefore, deleteNotificationsOf, selectUpdates } from './queries';

const KEPT_FOR = 90 * DAY;

export const notificationsModule: ServerModule = {
  routes: [
    route(listUpdates, selectUpdates),
    route(registerDevice, (call) => saveDevice(call).then(() => DONE)),
    route(setDeviceTopics, ({ db, deviceId, body }) =>
      saveTopics(db, deviceId, body.topics).then(() => DONE),
    ),
    route(unregisterDevice, ({ db, deviceId }) => deleteDevice(db, deviceId).then(() => DONE)),
  ],
  jobs: [
    sendPushBatch,
    recurringJob('forget-old-notifications', '25 3 * * *', ({ db, now }) =>
      deleteNotificationsBefore(db, after(now, -KEPT_FOR)),
    ),
  ],
  async eraseDevice({ db }, deviceId) {
    await deleteDevice(db, deviceId);
    await deleteNotificationsOf(db, deviceId);
  },
};
