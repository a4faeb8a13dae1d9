import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { featureKeys } from '../catalogue/catalogue';
import { MEGABYTE } from '../files/api';
import { id, line, says } from '../validation/fields';

export const IMPORT_MAX_BYTES = 10 * MEGABYTE;
export const IMPORT_MAX_ROWS = 50_000;

/** Something that the file leaves open: which town, which sheet, which way round its dates are. */
const question = z.object({
  key: z.string(),
  text: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
  /** While it is null, the file cannot be imported. */
  answer: z.string().nullable(),
});
export type Question = z.infer<typeof question>;

/** Where one of a feature's fields is read from. Columns count from 1, and 0 is none. */
const mappedField = z.object({
  key: z.string(),
  label: z.string(),
  required: z.boolean(),
  column: z.number(),
});
export type MappedField = z.infer<typeof mappedField>;

const importReport = z.object({
  created: z.number(),
  updated: z.number(),
  leftOut: z.number(),
  /** A row with a problem is either left out, or comes in without the value at fault. */
  problems: z.array(z.object({ line: z.number(), message: z.string(), leftOut: z.boolean() })),
  /** The first few items to be created, and to be updated. */
  samples: z.array(z.object({ line: z.number(), text: z.string(), isNew: z.boolean() })),
  notes: z.array(z.string()),
  questions: z.array(question),
  /** The file's own columns, each with its first value. */
  columns: z.array(z.object({ name: z.string(), example: z.string() })),
  fields: z.array(mappedField),
});
export type ImportReport = z.infer<typeof importReport>;

const importProgress = z.object({ step: z.enum(['reading', 'saving']), done: z.number(), total: z.number() });
export type ImportProgress = z.infer<typeof importProgress>;

/** A JSON object in a query parameter, since the body holds the file. */
const jsonObject = <Value extends z.ZodType>(
  value: Value,
): z.ZodType<Record<string, z.output<Value>>, string> =>
  line(2, 4000)
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        const text = { en: 'Write a JSON object.', fr: 'Écrivez un objet JSON.' };
        context.addIssue({ code: 'custom', ...says(text) });
        return z.NEVER;
      }
    })
    .pipe(z.record(line(1, 60), value));

const importQuery = z.object({
  dryRun: z.stringbool().default(false),
  /** Which of a feature's lists, when it has several. By default, the columns tell. */
  kind: line(1, 60).optional(),
  /** By question: a choice's value or its label. */
  answers: jsonObject(line(0, 200)).default({}),
  /** By field: a column's name or its number. */
  columns: jsonObject(z.union([z.number().int().min(0), line(0, 200)])).default({}),
});
export type ImportOptions = z.infer<typeof importQuery>;

const ofFeature = {
  access: 'staff',
  feature: null,
  params: z.object({ featureKey: z.enum(featureKeys) }),
} as const;

export const importFile = endpoint({
  ...ofFeature,
  method: 'post',
  path: '/staff/imports/{featureKey}',
  summary:
    'Fill a feature from a CSV, XLSX, GeoJSON or iCalendar file, or with dryRun preview what that would do',
  /** `run` is an id of the caller's making, by which to ask for progress meanwhile. */
  query: importQuery.extend({ run: id.optional() }),
  upload: { maxBytes: IMPORT_MAX_BYTES },
  response: importReport,
});

export const getImportProgress = endpoint({
  access: 'staff',
  feature: null,
  method: 'get',
  path: '/staff/import-runs/{id}',
  summary: 'How many rows an import under way has read or saved',
  params: z.object({ id }),
  response: z.object({ progress: importProgress.nullable() }),
});

export const exportList = endpoint({
  ...ofFeature,
  method: 'get',
  path: '/staff/exports/{featureKey}',
  summary: "A feature's list as CSV, in the caller's language",
  query: importQuery.pick({ kind: true }),
  response: 'download',
});
