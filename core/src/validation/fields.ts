import { z } from 'zod';
import { languages, type Localized } from '../i18n/language';
import { FIRST_DAY, LAST_DAY } from '../time/days';

/** Gives a refinement its message in both languages: `.refine(rule, says({ en, fr }, 'endsAt'))`. */
export const says = (
  text: Localized,
  ...path: (string | number)[]
): { params: { text: Localized }; path: (string | number)[] } => ({ params: { text }, path });

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const unstorable = /\0|\p{Surrogate}/u;

/** Free text, trimmed. It may span lines. */
export const text = (min: number, max: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(
      (value) => !unstorable.test(value),
      says({
        en: 'This holds a character that cannot be saved. Type it again.',
        fr: 'Ce texte contient un caractère impossible à enregistrer. Saisissez-le à nouveau.',
      }),
    );

/** Text on one line: a name, a title, a mail's subject. */
export const line = (min: number, max: number): z.ZodString =>
  text(min, max).refine(
    (value) => !/[\r\n]/.test(value),
    says({ en: 'Keep this on one line.', fr: 'Écrivez ceci sur une seule ligne.' }),
  );

/** A field that may be left out, null or blank. All three read as null. */
export const optional = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodType<z.output<Schema> | null, z.input<Schema> | null>> => {
  const blankAsNull = (value: z.input<Schema> | null): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  const field: z.ZodType = z.preprocess(blankAsNull, schema.nullable());
  return (field as z.ZodType<z.output<Schema> | null, z.input<Schema> | null>).default(null);
};

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

export const email = z.string().trim().toLowerCase().max(254).check(z.email());

export const phone = line(2, 30).refine(
  (value) => /^\+?[\d\s.()-]+$/.test(value) && /\d.*\d/.test(value),
  says({
    en: 'Enter a phone number, such as 01 23 45 67 89.',
    fr: 'Saisissez un numéro, par exemple 01 23 45 67 89.',
  }),
);

/** A page on the web. Other schemes, such as javascript:, are refused. */
export const webAddress = line(1, 2000).check(z.url({ protocol: /^https?$/, hostname: z.regexes.domain }));

const inKnownYears = (value: string): boolean => FIRST_DAY <= value && value.slice(0, 10) <= LAST_DAY;
const unknownYear = says({
  en: 'Pick a year from 1900 to 2199.',
  fr: 'Choisissez une année entre 1900 et 2199.',
});

export const day = z.iso.date({ abort: true }).refine(inKnownYears, unknownYear);

/** Any ISO 8601 moment, rewritten in UTC so that two of them compare correctly as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(inKnownYears, unknownYear);

export const clockTime = z.iso.time({ precision: -1 });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const language = z.enum(languages);
export const localized = z.object({ en: z.string(), fr: z.string() });
