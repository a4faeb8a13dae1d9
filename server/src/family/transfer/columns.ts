import type { Localized } from '@belfry/core/i18n/language';
import { column, required, usualColumns } from '../../imports/table/columns';

export const parentEmail = required(
  column('Parent’s e-mail', 'Courriel du parent', `${usualColumns.email.names}, *mail*, *courriel*`),
);

export const firstName = required(
  column(
    'Child’s first name',
    'Prénom de l’enfant',
    'prénom enfant, prénom élève, enfant prénom, child first name, prénom, first name, enfant, élève, child, pupil',
  ),
);

/** The words that files have for each value: those that exports write, and these others. */
export function wordsFor<Value extends string>(
  labels: Record<Value, Localized>,
  others: Partial<Record<Value, string[]>>,
): Record<Value, string[]> {
  const entries = (Object.keys(labels) as Value[]).map((value) => [
    value,
    [...Object.values(labels[value]), ...(others[value] ?? [])],
  ]);
  return Object.fromEntries(entries) as Record<Value, string[]>;
}
