import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, wholeListQuery } from '../api/shapes';
import { featuresOn, manifestOf, type ManifestOn } from '../catalogue/catalogue';
import { optionalPosition } from '../geo/fields';
import { clockTime, day, id, line, optional, phone, text } from '../validation/fields';
import type { RotasManifest } from './manifest';

export type RotasKey = ManifestOn<'rotas'>['key'];
export const rotasKeys = featuresOn('rotas').map(({ key }) => key);
export const rotasScope = { feature: z.enum(rotasKeys) };
export const rotasManifestOf = (key: RotasKey): RotasManifest => manifestOf(key) as RotasManifest;
export const roundsKeys = rotasKeys.filter((key) => rotasManifestOf(key).shape === 'rounds');

/** One rota, zone or change of a feature. */
export interface RotasItemKey {
  feature: RotasKey;
  id: string;
}

export const binColours = ['grey', 'yellow', 'green', 'blue', 'brown', 'red', 'black'] as const;
export type BinColour = (typeof binColours)[number];

export const zoneFields = z.object({ name: line(1, 120), streets: optional(text(1, 10_000)) });
export const zone = zoneFields.extend({ id });
export type Zone = z.infer<typeof zone>;

/** A round has a zone (none for the whole town) and a colour; a duty has hours and a place. */
export const rotaDetails = z.object({
  name: line(1, 120),
  note: optional(text(1, 1000)),
  zoneId: optional(id),
  colour: z.enum(binColours).default('grey'),
  startTime: clockTime.default('00:00'),
  endTime: clockTime.default('00:00'),
  address: optional(line(1, 300)),
  phone: optional(phone),
  ...optionalPosition,
});

export const change = z.object({ day, movedTo: optional(day), reason: optional(line(1, 120)) });

const rota = rotaDetails.extend({ id, days: z.array(day), changes: z.array(change) });
export type Rota = z.infer<typeof rota>;

const read = { method: 'get', access: 'public', feature: '{feature}', params: z.object(rotasScope) } as const;

export const listZones = endpoint({
  ...read,
  path: '/rotas/{feature}/zones',
  summary: 'The zones that a resident chooses from',
  query: wholeListQuery,
  response: page(zone),
});

export const listRotas = endpoint({
  ...read,
  path: '/rotas/{feature}',
  summary: 'The rotas, of all zones or of one, with their days for up to a year: by default, from yesterday',
  query: wholeListQuery.extend({ zoneId: id.optional(), from: day.optional(), to: day.optional() }),
  response: page(rota),
});
