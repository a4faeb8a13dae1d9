import type { ImportReport, MappedField } from '@belfry/core/imports/staffApi';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { Button } from '../../Button';
import { Field } from '../../form/Field';
import { Inline, Stack } from '../../Layout';
import { Pill } from '../../Pill';
import { Select } from '../../Select';
import { Heading } from '../../Text';
import { importStrings } from './strings';

interface Props {
  report: ImportReport;
  onChange(key: string, column: number): void;
}

const MOST_PILLS = 6;

const isMissing = ({ required, column }: MappedField): boolean => required && column === 0;

/** Which of the file's columns fills which field. Until it is opened, it asks only for what is missing. */
export function ColumnMapping({ report: { columns, fields }, onChange }: Props): ReactNode {
  const t = useStrings(importStrings);
  const [open, setOpen] = useState(false);
  if (fields.length === 0) return null;
  const nameOf = (number: number): string => columns[number - 1]?.name || t('columnNumber', { number });
  const mapped = fields.filter(({ column }) => column > 0);
  const options = columns.map((_, index) => ({ value: index + 1, label: nameOf(index + 1) }));

  return (
    <Stack gap={8}>
      <Inline wrap spread>
        <Heading level={3}>{t('columns')}</Heading>
        <Button
          kind="plain"
          label={t(open ? 'hideColumns' : 'changeColumns')}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Inline>
      {!open && mapped.length > 0 && (
        <Inline wrap gap={6}>
          {mapped.slice(0, MOST_PILLS).map(({ key, label, column }) => (
            <Pill key={key} label={`${nameOf(column)} → ${label}`} />
          ))}
          {mapped.length > MOST_PILLS && (
            <Pill label={t('andMore', { number: mapped.length - MOST_PILLS })} />
          )}
        </Inline>
      )}
      {(open ? fields : fields.filter(isMissing)).map((field) => (
        <Field
          key={field.key}
          label={field.label}
          hint={columns[field.column - 1]?.example}
          error={isMissing(field) ? t('needed') : undefined}
        >
          <Select
            label={field.label}
            options={field.required ? options : [{ value: 0, label: t('notRead') }, ...options]}
            value={field.column}
            onChange={(column) => onChange(field.key, column)}
          />
        </Field>
      ))}
    </Stack>
  );
}
