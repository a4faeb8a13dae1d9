import type { ReactNode } from 'react';
import { WeekdaysField } from '@/components/form/WeekFields';
import { DatesField } from '@/components/staff/DatesField';
import { useStrings } from '@/hooks/useStrings';
import type { TownFormProps } from './HallFields';
import { townStrings } from './strings';

export function ClosedDaysFields({ form }: TownFormProps): ReactNode {
  const t = useStrings(townStrings);
  return (
    <>
      <WeekdaysField form={form} name="closedWeekdays" label={t('closedWeekdays')} />
      <DatesField form={form} name="closedDays" label={t('closedDays')} hint={t('closedDaysHint')} />
    </>
  );
}
