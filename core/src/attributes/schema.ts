import { z } from 'zod';
import { validate } from '../api/refusal';
import { line, optional, text } from '../validation/fields';
import type { Attribute, Attributes, AttributeValues } from './attribute';

const LONGEST_LINE = 200;
const LONGEST_TEXT = 2000;

export type ValuesSchema = z.ZodType<AttributeValues, AttributeValues | undefined>;

/** The values of any feature, as an engine's routes carry them. `validValues` holds them to one manifest. */
export const attributeValues: ValuesSchema = z
  .record(
    z.string().max(40),
    z.union([
      z.string().max(LONGEST_TEXT),
      z.number(),
      z.boolean(),
      z.array(z.string().max(40)).max(50),
      z.null(),
    ]),
  )
  .default({});

function fieldOf(attribute: Attribute): z.ZodType {
  switch (attribute.type) {
    case 'text':
      return attribute.long ? text(1, LONGEST_TEXT) : line(1, LONGEST_LINE);
    case 'number':
      return (attribute.decimal ? z.number() : z.number().int()).min(0).max(attribute.max);
    case 'switch':
      return z.boolean();
    case 'choice':
      return z.enum(Object.keys(attribute.choices));
    case 'choices': {
      const keys = Object.keys(attribute.choices);
      return z
        .array(z.enum(keys))
        .min(attribute.required ? 1 : 0)
        .max(keys.length)
        .transform((chosen) => keys.filter((key) => chosen.includes(key)));
    }
  }
}

/** The values of one feature. Keys that its manifest does not declare are dropped. */
export function valuesSchemaOf(attributes: Attributes): ValuesSchema {
  const fields = Object.entries(attributes).map(
    ([key, attribute]) =>
      [key, attribute.required ? fieldOf(attribute) : optional(fieldOf(attribute))] as const,
  );
  const schema: z.ZodType = z.object(Object.fromEntries(fields)).prefault({});
  return schema as ValuesSchema;
}

/** A body's `attributes` once held to the manifest, or a 400 that names each bad one. */
export const validValues = (attributes: Attributes, values: AttributeValues): AttributeValues =>
  validate(z.object({ attributes: valuesSchemaOf(attributes) }), { attributes: values }).attributes;
