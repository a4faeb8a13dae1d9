import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context as HonoContext } from 'hono';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { hash } from '../secrets';

/** The id under which a device's data is stored. Nobody can work back from it to the device's secret. */
export function deviceIdOf(secret: string | undefined): string | null {
  if (!secret || !z.regexes.guid.test(secret)) return null;
  return hash(secret.toLowerCase()).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export const bearerTokenOf = (authorization: string | null | undefined): string | undefined =>
  authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export const appVersionOf = (http: HonoContext): string | null =>
  http.req.header('x-app-version')?.slice(0, 20) ?? null;

/** The caller's network. Only as many X-Forwarded-For entries are believed as there are proxies of our own. */
export function networkOf(http: HonoContext, trustedHops: number): string {
  const forwarded =
    trustedHops > 0 ? http.req.header('x-forwarded-for')?.split(',').at(-trustedHops) : undefined;
  const address = forwarded?.trim() ?? getConnInfo(http).remote.address ?? '';
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  // One IPv6 subscriber holds a whole /64.
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
