import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { API_PREFIX } from '@belfry/core/api/endpoint';
import { paymentWebhook } from '@belfry/core/family/webhookApi';

/** Taken from the socket and not from PUBLIC_URL, so that the fake can only ever post to this very server. */
export function webhookUrlOf(server: Server): string {
  const { address, family, port } = server.address() as AddressInfo;
  const host = family === 'IPv6' ? `[${address}]` : address.replace(/^0\.0\.0\.0$/, '127.0.0.1');
  return `http://${host}:${port}${API_PREFIX}${paymentWebhook.path}`;
}
