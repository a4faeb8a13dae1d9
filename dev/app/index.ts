import { onDemand } from '@/components/onDemand';
import { mount } from '@/mount';
import { pushGateway } from '@/services/notifications/pushGateway';
import { receiveFakePush } from './fakePush';
import { serverUrl } from './serverUrl';

mount({
  serverUrl,
  reportCrash: console.error,
  push: pushGateway,
  receivePush: receiveFakePush,
  mapSurface: onDemand(async () => (await import('./map/DrawnMap')).DrawnMap),
  paymentSheet: onDemand(async () => (await import('./FakePaymentSheet')).FakePaymentSheet),
});
