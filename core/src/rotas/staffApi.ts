import { z } from 'zod';
import { staffResource } from '../api/resource';
import { wholePosition } from '../geo/fields';
import { monthWeeks } from '../time/periods';
import { chooseADay, lastDayBeforeFirst, monthWeek, weekdays } from '../validation/calendar';
import { day, id, optional, says } from '../validation/fields';
import { change, rotaDetails, rotasScope, zone, zoneFields } from './api';
import { repeatKinds } from './recurrence';

export const MOST_DATES = 3000;

export const recurrenceFields = z.object({
  repeats: z.enum(repeatKinds),
  weekdays: weekdays.default([]),
  everyWeeks: z.number().int().min(2).max(52).default(2),
  monthWeeks: z.array(monthWeek).max(monthWeeks.length).default([]),
  firstDay: optional(day),
  lastDay: optional(day),
  dates: z.array(day).max(MOST_DATES).default([]),
});

const rotaFields = rotaDetails.extend(recurrenceFields.shape);

export const rotaInput = rotaFields
  .check(wholePosition)
  .refine((rota) => rota.repeats === 'dates' || rota.weekdays.length > 0, says(chooseADay, 'weekdays'))
  .refine((rota) => rota.repeats !== 'dates' || rota.dates.length > 0, says(chooseADay, 'dates'))
  .refine(
    (rota) => rota.repeats !== 'monthly' || rota.monthWeeks.length > 0,
    says({ en: 'Choose at least one.', fr: 'Faites au moins un choix.' }, 'monthWeeks'),
  )
  .refine(
    (rota) => rota.repeats !== 'cycle' || rota.firstDay !== null,
    says(
      {
        en: 'Pick the day from which the weeks are counted.',
        fr: 'Choisissez le jour à partir duquel compter les semaines.',
      },
      'firstDay',
    ),
  )
  .refine(
    ({ repeats, firstDay, lastDay }) => repeats === 'dates' || !firstDay || !lastDay || firstDay <= lastDay,
    says(lastDayBeforeFirst, 'lastDay'),
  );
export type RotaInput = z.infer<typeof rotaInput>;

const staffRota = rotaFields.extend({ id, zoneName: z.string().nullable() });
export type StaffRota = z.infer<typeof staffRota>;

/** Without a rota, it applies to all that fall on that day. */
const changeFields = change.extend({ rotaId: optional(id) });

export const changeInput = changeFields.refine(
  (given) => given.movedTo !== given.day,
  says(
    { en: 'Pick another day than the usual one.', fr: 'Choisissez un autre jour que le jour habituel.' },
    'movedTo',
  ),
);
export type ChangeInput = z.infer<typeof changeInput>;

const staffChange = changeFields.extend({ id, rotaName: z.string().nullable() });
export type StaffChange = z.infer<typeof staffChange>;

const ofFeature = { feature: '{feature}', scope: rotasScope } as const;

export const staffRotas = staffResource({
  ...ofFeature,
  path: '/staff/rotas/{feature}/rotas',
  plural: 'rotas of a feature',
  input: rotaInput,
  item: staffRota,
});

export const staffZones = staffResource({
  ...ofFeature,
  path: '/staff/rotas/{feature}/zones',
  plural: 'zones of a feature',
  input: zoneFields,
  item: zone,
});

export const staffChanges = staffResource({
  ...ofFeature,
  path: '/staff/rotas/{feature}/changes',
  plural: 'moved or cancelled days of a feature',
  input: changeInput,
  item: staffChange,
});
