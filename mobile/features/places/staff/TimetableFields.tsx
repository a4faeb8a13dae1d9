import { MOST_CLOSURES, MOST_SPANS, type placeFields } from '@belfry/core/places/api';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { FieldPair } from '@/components/form/FieldPair';
import { TextField } from '@/components/form/TextField';
import { TimeRangeFields } from '@/components/form/TimeRangeFields';
import { useMonthWeekOptions, WeekdaysField } from '@/components/form/WeekFields';
import { Inline, Stack } from '@/components/Layout';
import { Heading, Text } from '@/components/Text';
import type { FormOf } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { placesStaffStrings } from './strings';

type PlaceForm = FormOf<typeof placeFields>;

function Entry({
  name,
  onRemove,
  children,
}: {
  name: string;
  onRemove(): void;
  children: ReactNode;
}): ReactNode {
  const t = useStrings(placesStaffStrings);
  return (
    <Card role="group" aria-label={name}>
      <Inline>
        <Text variant="button" grow>
          {name}
        </Text>
        <IconButton
          icon="trash-outline"
          colour="muted"
          label={t('removeNamed', { name })}
          onPress={onRemove}
        />
      </Inline>
      {children}
    </Card>
  );
}

function Introduction({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Stack gap={2}>
      <Heading>{title}</Heading>
      <Text variant="caption" colour="muted">
        {hint}
      </Text>
    </Stack>
  );
}

export function HoursFields({ form, mayBeMonthly }: { form: PlaceForm; mayBeMonthly: boolean }): ReactNode {
  const t = useStrings(placesStaffStrings);
  const monthWeeks = [{ value: null, label: t('everyWeek') }, ...useMonthWeekOptions()];
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'hours' });

  // After a morning comes, most often, the afternoon of the same days.
  function add(): void {
    const last = form.getValues('hours')?.at(-1);
    const followsMorning = last && last.opens < last.closes && last.closes <= '13:30';
    if (followsMorning) append({ ...last, opens: '14:00', closes: '18:00' });
    else append({ weekdays: [], opens: '09:00', closes: '12:00', monthWeek: null });
  }

  return (
    <>
      <Introduction title={t('hours')} hint={t('hoursHint')} />
      {fields.map(({ id, monthWeek }, index) => (
        <Entry key={id} name={t('span', { number: index + 1 })} onRemove={() => remove(index)}>
          <WeekdaysField form={form} name={`hours.${index}.weekdays`} label={t('days')} />
          {/* Any place's hours can come from a file as monthly, and must not pass for weekly here. */}
          {(mayBeMonthly || Boolean(monthWeek)) && (
            <ChoiceField
              form={form}
              name={`hours.${index}.monthWeek`}
              label={t('monthWeek')}
              options={monthWeeks}
            />
          )}
          <TimeRangeFields
            form={form}
            from={{ name: `hours.${index}.opens`, label: t('opens') }}
            to={{ name: `hours.${index}.closes`, label: t('closes') }}
          />
        </Entry>
      ))}
      {fields.length < MOST_SPANS && (
        <Button kind="secondary" icon="add" label={t('addHours')} onPress={add} />
      )}
      <TextField form={form} name="hoursNote" label={t('note')} hint={t('noteHint')} optional />
    </>
  );
}

export function ClosureFields({ form }: { form: PlaceForm }): ReactNode {
  const t = useStrings(placesStaffStrings);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'closures' });
  const add = (): void => append({ from: '', to: '', reason: '' }, { shouldFocus: false });
  return (
    <>
      <Introduction title={t('closures')} hint={t('closuresHint')} />
      {fields.map(({ id }, index) => (
        <Entry key={id} name={t('closure', { number: index + 1 })} onRemove={() => remove(index)}>
          <FieldPair>
            <DateField form={form} name={`closures.${index}.from`} label={t('firstDay')} />
            <DateField form={form} name={`closures.${index}.to`} label={t('lastDay')} />
          </FieldPair>
          <TextField form={form} name={`closures.${index}.reason`} label={t('reason')} optional />
        </Entry>
      ))}
      {fields.length < MOST_CLOSURES && (
        <Button kind="secondary" icon="add" label={t('addClosure')} onPress={add} />
      )}
    </>
  );
}
