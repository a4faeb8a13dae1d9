import type { Day } from '@belfry/core/time/days';
import { day as validDay } from '@belfry/core/validation/fields';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field, useField, type FieldProps } from '../form/Field';
import { FieldPair } from '../form/FieldPair';
import { MomentInput } from '../form/MomentInput';
import { Inline } from '../Layout';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { staffKitStrings } from './strings';

const FIRST_SHOWN = 12;

/** Holds a list of days, in order. Of an imported calendar's hundreds, it starts with the next few. */
export function DatesField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const t = useStrings(staffKitStrings);
  const formats = useFormats();
  const today = useToday();
  const { field, frame } = useField(props);
  const [picked, setPicked] = useState<Day | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const isPicked = validDay.safeParse(picked).success;
  const days: Day[] = field.value ?? [];
  const shown =
    showsAll || days.length <= FIRST_SHOWN ? days : days.filter((day) => day >= today).slice(0, FIRST_SHOWN);

  function add(): void {
    field.onChange([...new Set([...days, picked])].sort());
    setPicked(null);
  }

  return (
    <Field {...frame}>
      <FieldPair>
        <MomentInput mode="date" label={frame.label} value={picked} onChange={setPicked} />
        <Button kind="secondary" icon="add" label={t('addThisDate')} disabled={!isPicked} onPress={add} />
      </FieldPair>
      {isPicked && <Banner tone="warning" text={t('notAdded')} />}
      <Inline wrap>
        {shown.map((day) => (
          <Button
            key={day}
            kind="secondary"
            icon="close"
            label={formats.day(day)}
            aria-label={t('removeDate', { day: formats.day(day) })}
            onPress={() => field.onChange(days.filter((other) => other !== day))}
          />
        ))}
        {shown.length < days.length && (
          <Button
            kind="plain"
            label={t('showAll', { total: days.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Inline>
    </Field>
  );
}
