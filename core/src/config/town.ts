import { z } from 'zod';
import { fileUrl } from '../files/api';
import { isTimeZone } from '../time/days';
import { weekdays } from '../validation/calendar';
import { day, language, latitude, line, longitude, says } from '../validation/fields';

export const isColour = (text: string): boolean => /^#[\dA-F]{6}$/i.test(text);

const colourWanted = says({
  en: 'Enter a colour as # and six characters, such as #0B6FB8.',
  fr: 'Saisissez une couleur avec # et six caractères, par exemple #0B6FB8.',
});

export const town = z.object({
  /** Empty until the town is set up. */
  name: z.string(),
  timeZone: z.string().refine(isTimeZone),
  /** The town hall. */
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  /** The language of mail to staff and officials. */
  language,
  crestUrl: z.string().nullable(),
  colour: z.string().trim().toUpperCase().refine(isColour, colourWanted),
  /** How long personal data stays in closed messages and reports. */
  retentionMonths: z.number().int().min(1).max(120),
  /** Weekdays (Monday is 1) and dates that are not working days at the town hall. */
  closedWeekdays: weekdays.max(6),
  closedDays: z.array(day).max(400),
  /** True once it has a name. */
  setUp: z.boolean(),
});
export type Town = z.infer<typeof town>;

export const townChanges = town
  .omit({ setUp: true })
  .extend({
    name: line(1, 80),
    timeZone: line(1, 64).refine(
      isTimeZone,
      says({
        en: 'Pick a time zone, such as Europe/Paris.',
        fr: 'Choisissez un fuseau horaire, par exemple Europe/Paris.',
      }),
    ),
    lat: latitude,
    lng: longitude,
    crestUrl: fileUrl.nullable(),
  })
  .partial();
export type TownChanges = z.infer<typeof townChanges>;
