import type { z } from 'zod';

type Checked<Value> =
  | { value: Value; issues?: undefined }
  | { value?: undefined; issues: readonly [z.core.$ZodIssue, ...z.core.$ZodIssue[]] };

/** Through zod's Standard Schema interface: each failure of `safeParse` leaves 2 KB until V8's next full collection. */
export const checked = <Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): Checked<z.output<Schema>> => schema['~standard'].validate(value) as Checked<z.output<Schema>>;
