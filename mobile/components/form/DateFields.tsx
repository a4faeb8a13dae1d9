import { clockTimeOf, dayOf, instantAt } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { commonStrings } from '@/constants/strings';
import { useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import { IconButton } from '../Button';
import { Inline } from '../Layout';
import { Field, useField, type FieldProps } from './Field';
import { MomentInput, type MomentInputProps } from './MomentInput';

interface PickersProps {
  pickers: readonly MomentInputProps[];
  clear?: { name: string; onPress(): void };
}

function Pickers({ pickers, clear }: PickersProps): ReactNode {
  const t = useStrings(commonStrings);
  const scale = useTextScale();
  return (
    <Inline gap={0}>
      <Inline grow wrap>
        {pickers.map((picker) => (
          <View
            key={picker.mode}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: (picker.mode === 'date' ? 148 : 132) * scale }}
          >
            <MomentInput {...picker} />
          </View>
        ))}
      </Inline>
      {clear && (
        <IconButton
          icon="close"
          colour="muted"
          label={t('clear', { name: clear.name })}
          onPress={clear.onPress}
        />
      )}
    </Inline>
  );
}

function PickedField<Values extends FieldValues>({
  mode,
  ...props
}: FieldProps<Values> & Pick<MomentInputProps, 'mode'>): ReactNode {
  const { field, frame } = useField(props);
  const clear =
    props.optional && field.value ? { name: props.label, onPress: () => field.onChange(null) } : undefined;
  return (
    <Field {...frame}>
      <Pickers
        pickers={[{ mode, label: frame.label, value: field.value || null, onChange: field.onChange }]}
        clear={clear}
      />
    </Field>
  );
}

/** Holds a day, YYYY-MM-DD. */
export function DateField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <PickedField mode="date" {...props} />;
}

/** Holds a time of day, HH:mm. */
export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <PickedField mode="time" {...props} />;
}

/** Holds an ISO instant, picked as a day and a time on the town's clocks. */
export function DateTimeField<Values extends FieldValues>({
  defaultTime = '09:00',
  ...props
}: FieldProps<Values> & { defaultTime?: string }): ReactNode {
  const t = useStrings(commonStrings);
  const { field, frame } = useField(props);
  const { timeZone } = useTown();
  // While one half is missing or its year is being typed, the field holds "day/time", which the schema refuses.
  const value: string = field.value || '/';
  const [day = '', time = ''] = value.includes('/')
    ? value.split('/')
    : [dayOf(value, timeZone), clockTimeOf(value, timeZone)];

  function change(newDay: string, newTime: string): void {
    if (newDay >= '1970' && newTime) field.onChange(instantAt(newDay, newTime, timeZone).toISOString());
    else field.onChange(newDay || newTime ? `${newDay}/${newTime}` : null);
  }

  const { label } = props;
  return (
    <Field {...frame}>
      <Pickers
        pickers={[
          {
            mode: 'date',
            label: t('dateOf', { label }),
            value: day || null,
            onChange: (picked) => change(picked ?? '', time || defaultTime),
          },
          {
            mode: 'time',
            label: t('timeOf', { label }),
            value: time || null,
            onChange: (picked) => change(day, picked ?? ''),
          },
        ]}
        clear={
          props.optional && field.value ? { name: label, onPress: () => field.onChange(null) } : undefined
        }
      />
    </Field>
  );
}
