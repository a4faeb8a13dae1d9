import { calendarOf, repeatKinds } from '@belfry/core/rotas/recurrence';
import { recurrenceFields, type rotaInput } from '@belfry/core/rotas/staffApi';
import { addDays } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { ChoiceField, MultiChoiceField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { FieldPair } from '@/components/form/FieldPair';
import { NumberField } from '@/components/form/NumberField';
import { useMonthWeekOptions, WeekdaysField } from '@/components/form/WeekFields';
import type { FormOf } from '@/hooks/useApiForm';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { DatesField } from '@/components/staff/DatesField';
import { rotasStaffStrings } from './strings';

export type RotaForm = FormOf<typeof rotaInput>;

const DAYS_PREVIEWED = 4;

/** What the rule comes to, so that a clerk can hold it against the paper calendar before saving. */
function Preview({ form }: { form: RotaForm }): ReactNode {
  const t = useStrings(rotasStaffStrings);
  const formats = useFormats();
  const today = useToday();
  const rule = recurrenceFields.safeParse(useWatch({ control: form.control })).data;
  if (!rule || (rule.repeats === 'cycle' && !rule.firstDay)) return null;
  const days = calendarOf(rule, [], today, addDays(today, 366)).days.slice(0, DAYS_PREVIEWED);
  if (days.length === 0) return null;
  return (
    <Banner
      icon="calendar-outline"
      text={t('preview', { days: days.map((day) => formats.day(day, 'weekday')).join(', ') })}
    />
  );
}

export function RecurrenceFields({ form }: { form: RotaForm }): ReactNode {
  const t = useStrings(rotasStaffStrings);
  const monthWeeks = useMonthWeekOptions();
  const repeats = useWatch({ control: form.control, name: 'repeats' });
  const isCycle = repeats === 'cycle';
  const kinds = repeatKinds.map((value) => ({ value, label: t(value) }));
  const hint = repeats === 'oddWeeks' || repeats === 'evenWeeks' ? t('week53') : null;
  return (
    <>
      <ChoiceField form={form} name="repeats" label={t('repeats')} hint={hint} options={kinds} />
      {/* A wrong number stays in view until it is mended, or the form would refuse for no visible reason. */}
      {(isCycle || form.formState.errors.everyWeeks) && (
        <NumberField form={form} name="everyWeeks" label={t('everyWeeks')} hint={t('everyWeeksHint')} />
      )}
      {repeats === 'monthly' && (
        <MultiChoiceField form={form} name="monthWeeks" label={t('monthWeeks')} options={monthWeeks} />
      )}
      {repeats === 'dates' ? (
        <DatesField form={form} name="dates" label={t('addDate')} />
      ) : (
        <>
          <WeekdaysField form={form} name="weekdays" label={t('days')} />
          <FieldPair>
            <DateField
              form={form}
              name="firstDay"
              label={t('firstDay')}
              hint={isCycle ? t('firstDayHint') : null}
              optional={!isCycle}
            />
            <DateField form={form} name="lastDay" label={t('lastDay')} optional />
          </FieldPair>
          <Preview form={form} />
        </>
      )}
    </>
  );
}
