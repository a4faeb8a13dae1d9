import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, pageQuery } from '../api/shapes';
import { attributeValues } from '../attributes/schema';
import { featuresOn, manifestOf, type ManifestOn } from '../catalogue/catalogue';
import { optionalPosition } from '../geo/fields';
import { chooseADay, lastDayBeforeFirst, monthWeek, weekdays } from '../validation/calendar';
import {
  clockTime,
  day,
  email,
  id,
  line,
  optional,
  phone,
  says,
  text,
  webAddress,
} from '../validation/fields';
import type { PlacesManifest } from './manifest';

export type PlacesKey = ManifestOn<'places'>['key'];
export const placesKeys = featuresOn('places').map(({ key }) => key);
export const placesScope = { feature: z.enum(placesKeys) };
export const placesManifestOf = (key: PlacesKey): PlacesManifest => manifestOf(key) as PlacesManifest;

export const MOST_SPANS = 28;
export const MOST_CLOSURES = 50;

const span = z.object({
  weekdays: weekdays.refine((days) => days.length > 0, says(chooseADay)),
  opens: clockTime,
  closes: clockTime,
  monthWeek: optional(monthWeek),
});

const closure = z
  .object({ from: day, to: day, reason: optional(line(1, 120)) })
  .refine(({ from, to }) => from <= to, says(lastDayBeforeFirst, 'to'));

export const placeFields = z.object({
  name: line(1, 200),
  description: optional(text(1, 2000)),
  address: optional(line(1, 300)),
  ...optionalPosition,
  phone: optional(phone),
  email: optional(email),
  website: optional(webAddress),
  hours: z.array(span).max(MOST_SPANS).default([]),
  closures: z.array(closure).max(MOST_CLOSURES).default([]),
  hoursNote: optional(text(1, 500)),
  attributes: attributeValues,
});
export type PlaceFields = z.infer<typeof placeFields>;

export const place = placeFields.extend({ id });
export type Place = z.infer<typeof place>;

export const listPlaces = endpoint({
  method: 'get',
  path: '/places/{feature}',
  summary: "A feature's places, by name",
  access: 'public',
  feature: '{feature}',
  params: z.object(placesScope),
  query: pageQuery,
  response: page(place),
});
