import { getDeliveryFailures } from '@belfry/core/delivery/staffApi';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { findMailFailure, findPushFailure } from './queries';

export const deliveryModule: ServerModule = {
  routes: [
    route(getDeliveryFailures, async (call) => ({
      mail: (await findMailFailure(call)) ?? null,
      push: (await findPushFailure(call)) ?? null,
    })),
  ],
};
