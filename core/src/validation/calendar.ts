import { z } from 'zod';
import type { Localized } from '../i18n/language';
import { monthWeeks } from '../time/periods';

/** Monday is 1 and Sunday is 7. */
export const weekdays = z.array(z.number().int().min(1).max(7)).max(7);

export const monthWeek = z.literal(monthWeeks);

export const chooseADay: Localized = { en: 'Choose at least one day.', fr: 'Choisissez au moins un jour.' };

export const lastDayBeforeFirst: Localized = {
  en: 'The last day cannot be before the first.',
  fr: 'Le dernier jour ne peut pas précéder le premier.',
};

export const endsBeforeItStarts: Localized = {
  en: 'The end cannot be before the start.',
  fr: 'La fin ne peut pas précéder le début.',
};
