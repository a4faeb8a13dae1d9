import { onDemand } from '@/components/onDemand';
import { mount } from '@/mount';
import { serverUrl } from './serverUrl';

mount({
  serverUrl,
  reportCrash: console.error,
  mapSurface: onDemand(async () => (await import('./map/DrawnMap')).DrawnMap),
  paymentSheet: onDemand(async () => (await import('./FakePaymentSheet')).FakePaymentSheet),
});
