import type { z } from 'zod';
import type { Language, Localized } from '../i18n/language';
import { fieldErrors } from '../validation/issues';
import type { ErrorBody } from './shapes';

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 410 | 413 | 423 | 429 | 500 | 503;

/** A request turned down for a reason that its sender can read. Throw it from anywhere below a route. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly text: Localized,
    private readonly fields?: (language: Language) => Record<string, string>,
  ) {
    super(text.en);
  }

  toBody(language: Language): ErrorBody {
    return { error: { code: this.code, message: this.text[language], fields: this.fields?.(language) } };
  }
}

/** Refuses one field for a rule that its schema cannot know. The form shows the text beside that field. */
export const invalidField = (field: string, text: Localized): Refusal =>
  new Refusal(400, 'invalid', text, (language) => ({ [field]: text[language] }));

export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', {
    en: 'This does not exist, or has been removed.',
    fr: 'Cet élément n’existe pas, ou a été supprimé.',
  });

/** The value, or a 404 when there is none. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}

/** The validated value, or a 400 that names each bad field. */
export function validate<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const text = { en: 'Some fields need correcting.', fr: 'Certains champs sont à corriger.' };
  throw new Refusal(400, 'invalid', text, (language) => fieldErrors(result.error, language));
}
