import { useId, type ReactNode } from 'react';
import { useController, type ControllerRenderProps, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/constants/strings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import { Inline, Stack } from '../Layout';
import { Text } from '../Text';
import { FieldNote } from './fieldNote';

/** What every field of the form kit takes. */
export interface FieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string | null;
  optional?: boolean;
}

interface Frame {
  label: string;
  hint?: string | null;
  error?: string;
}

/** Binds a field to its form: `field` has the value and `onChange`; `frame` goes to `Field`. */
export function useField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  optional,
}: FieldProps<Values>): {
  field: ControllerRenderProps<Values, Path<Values>>;
  frame: Frame;
} {
  const t = useStrings(commonStrings);
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error?.message ?? fieldState.error?.root?.message;
  // After a reset that leaves it no value, the controller would show the one that it started with: a discarded draft's.
  const value = form.getValues(name);
  return {
    field: { ...field, value },
    frame: { label: optional ? t('optional', { label }) : label, hint, error },
  };
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  aside,
  children,
}: Frame & { aside?: string; children: ReactNode }): ReactNode {
  const id = useId();
  const text = error ?? hint;
  const flexBasis = 140 * useTextScale();
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <Stack gap={6}>
      <Text variant="label" colour="neutral">
        {label}
      </Text>
      <FieldNote value={text ? { id, text, invalid: Boolean(error) } : {}}>{children}</FieldNote>
      {text || aside ? (
        <Inline wrap style={styles.notes}>
          <Text
            key={error}
            id={id}
            style={[styles.note, { flexBasis }]}
            variant="caption"
            colour={error ? 'bad' : 'muted'}
            role={error ? 'alert' : undefined}
          >
            {text}
          </Text>
          {aside ? (
            <Text variant="caption" colour="muted">
              {aside}
            </Text>
          ) : null}
        </Inline>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notes: { justifyContent: 'flex-end', rowGap: 0 },
  note: { flexGrow: 1, flexShrink: 1 },
});
