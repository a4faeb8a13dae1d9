import type { Day } from '@belfry/core/time/days';
import { day } from '@belfry/core/validation/fields';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { MultiChoiceField } from '@/components/form/ChoiceFields';
import { Field, useField } from '@/components/form/Field';
import { MomentInput } from '@/components/form/MomentInput';
import { Inline, Stack } from '@/components/Layout';
import { commonStrings } from '@/constants/strings';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import type { TownFormProps } from './HallFields';
import { townStrings } from './strings';

const WEEK = [1, 2, 3, 4, 5, 6, 7];

export function ClosedDaysFields({ form }: TownFormProps): ReactNode {
  const t = useStrings(townStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const picker = { flexGrow: 1, flexShrink: 1, flexBasis: 150 * useTextScale() };
  const { field, frame } = useField({
    form,
    name: 'closedDays',
    label: t('closedDays'),
    hint: t('closedDaysHint'),
  });
  const closedDays = field.value as Day[];
  const [picked, setPicked] = useState<Day | null>(null);

  function add(): void {
    field.onChange([...new Set([...closedDays, picked])].sort());
    setPicked(null);
  }

  return (
    <>
      <MultiChoiceField
        form={form}
        name="closedWeekdays"
        label={t('closedWeekdays')}
        options={WEEK.map((value) => ({ value, label: formats.weekday(value, 'short') }))}
      />
      <Field {...frame}>
        <Inline wrap>
          <Stack style={picker}>
            <MomentInput mode="date" label={t('closedDay')} value={picked} onChange={setPicked} />
          </Stack>
          <Button
            kind="secondary"
            label={t('addDay')}
            disabled={!day.safeParse(picked).success}
            onPress={add}
          />
        </Inline>
        <Inline wrap>
          {closedDays.map((closed) => (
            <Button
              key={closed}
              kind="secondary"
              icon="close"
              label={formats.day(closed)}
              aria-label={common('clear', { name: formats.day(closed) })}
              onPress={() => field.onChange(closedDays.filter((other) => other !== closed))}
            />
          ))}
        </Inline>
      </Field>
    </>
  );
}
