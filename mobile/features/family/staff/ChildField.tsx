import { staffChildren, type bookingInput } from '@belfry/core/family/staffApi';
import { useState, type ReactNode } from 'react';
import { Field, useField } from '@/components/form/Field';
import { SearchBox } from '@/components/Input';
import { Stack } from '@/components/Layout';
import { Check } from '@/components/Switch';
import { useApi } from '@/hooks/useApi';
import type { FormOf } from '@/hooks/useApiForm';
import { useDebounced } from '@/hooks/useDebounced';
import { useStrings } from '@/hooks/useStrings';
import { familyStaffStrings } from './strings';

const MOST_SHOWN = 5;

/** A town has thousands of children, so the server does the searching. The chosen one always stays in view. */
export function ChildField({ form }: { form: FormOf<typeof bookingInput> }): ReactNode {
  const t = useStrings(familyStaffStrings);
  const { field, frame } = useField({ form, name: 'childId', label: t('child') });
  const id = field.value ?? '';
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const found = useApi(staffChildren.list, { query: { q, limit: MOST_SHOWN } }, { keepPrevious: true });
  const chosen = useApi(staffChildren.find, { params: { id } }, { enabled: id !== '' }).data;
  const matches = found.data?.items ?? [];
  const shown = chosen && !matches.some((child) => child.id === id) ? [chosen, ...matches] : matches;
  return (
    <Field
      {...frame}
      error={frame.error ?? found.error?.message}
      hint={found.data?.items.length === 0 ? t('noChildFound') : null}
    >
      <SearchBox label={t('findChild')} value={search} onChange={setSearch} />
      <Stack gap={4} role="radiogroup" aria-label={frame.label}>
        {shown.map((child) => (
          <Check
            key={child.id}
            role="radio"
            label={child.firstName}
            hint={child.parentEmail}
            value={child.id === id}
            onChange={() => field.onChange(child.id)}
          />
        ))}
      </Stack>
    </Field>
  );
}
