import type { ReactNode } from 'react';
import { MultiChoiceField } from '@/components/form/ChoiceFields';
import { DatesField } from '@/components/staff/DatesField';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import type { TownFormProps } from './HallFields';
import { townStrings } from './strings';

const WEEK = [1, 2, 3, 4, 5, 6, 7];

export function ClosedDaysFields({ form }: TownFormProps): ReactNode {
  const t = useStrings(townStrings);
  const formats = useFormats();
  return (
    <>
      <MultiChoiceField
        form={form}
        name="closedWeekdays"
        label={t('closedWeekdays')}
        options={WEEK.map((value) => ({ value, label: formats.weekday(value, 'short') }))}
      />
      <DatesField form={form} name="closedDays" label={t('closedDays')} hint={t('closedDaysHint')} />
    </>
  );
}
