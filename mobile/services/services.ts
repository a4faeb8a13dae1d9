import type { MapSurface } from '@/components/map/surface';
import type { PushGateway, ReceivePush } from './notifications/types';
import type { PaymentSheet } from './paymentSheet';

/** What an entry point hands to the app. */
export interface Services {
  /** The server's address, without a trailing slash. */
  serverUrl: string;
  reportCrash(error: Error): void;
  push: PushGateway;
  /** None where no push can arrive. */
  receivePush?: ReceivePush;
  /** None when the town has no maps key. */
  mapSurface?: MapSurface;
  /** None until the town chooses a card processor. */
  paymentSheet?: PaymentSheet;
}

let provided: Services | undefined;

export function provideServices(given: Services): void {
  provided = given;
}

export function services(): Services {
  if (!provided) throw new Error('The app was not started through mount().');
  return provided;
}
