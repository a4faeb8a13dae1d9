import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useStrings } from '@/hooks/useStrings';
import { familyStaffStrings } from './strings';

export function ParentEmailField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactNode {
  const t = useStrings(familyStaffStrings);
  return <TextField {...props} kind="email" label={t('parentEmail')} hint={t('parentEmailHint')} />;
}
