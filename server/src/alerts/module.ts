import { getAlert, listCurrentAlerts } from '@belfry/core/alerts/api';
import { createAlert, getAlertReach, listSentAlerts, withdrawAlert } from '@belfry/core/alerts/staffApi';
import { found, invalidField } from '@belfry/core/api/refusal';
import { millis } from '@belfry/core/time/days';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { deleteNotification } from '../notifications/queries';
import { countSubscribers } from '../push/devices';
import { findAlert, markWithdrawn, selectAllAlerts, selectCurrentAlerts } from './queries';
import { sendAlert } from './send';

const cached = { cachedFrom: ['alerts'] };

export const alertsModule: ServerModule = {
  routes: [
    route(listCurrentAlerts, (call) => selectCurrentAlerts(call, call.query), cached),
    route(getAlert, async (call) => found(await findAlert(call, call.params.id)), cached),
    route(listSentAlerts, ({ db, query }) => selectAllAlerts(db, query)),
    route(getAlertReach, async ({ db, push }) => ({
      pushConfigured: push !== null,
      devices: await countSubscribers(db),
    })),
    route(createAlert, (call) => {
      if (call.body.endsAt && millis(call.body.endsAt) <= call.now.getTime()) {
        throw invalidField('endsAt', {
          en: 'Pick a time that has not passed.',
          fr: 'Choisissez une date et une heure à venir.',
        });
      }
      return sendAlert(call, call.body);
    }),
    route(withdrawAlert, async ({ db, params }) => {
      const alert = found(await markWithdrawn(db, params.id));
      await deleteNotification(db, alert.id);
      return alert;
    }),
  ],
};
