import { listTimeZones } from '@belfry/core/config/staffApi';
import type { TownChanges } from '@belfry/core/config/town';
import { languageNames, languages } from '@belfry/core/i18n/language';
import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { Field, useField } from '@/components/form/Field';
import { PositionField } from '@/components/form/PositionField';
import { Select } from '@/components/Select';
import { useApi } from '@/hooks/useApi';
import type { ApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { townStrings } from './strings';

export interface TownFormProps {
  form: ApiForm<TownChanges>;
}

function TimeZoneField({ form }: TownFormProps): ReactNode {
  const t = useStrings(townStrings);
  const { field, frame } = useField({ form, name: 'timeZone', label: t('timeZone') });
  const chosen = String(field.value);
  const zones = new Set([chosen, ...(useApi(listTimeZones).data?.items ?? [])]);
  const options = [...zones].map((value) => ({ value, label: value.replace(/_/g, ' ') }));
  return (
    <Field {...frame}>
      <Select label={frame.label} options={options} value={chosen} onChange={field.onChange} />
    </Field>
  );
}

export function HallFields({ form }: TownFormProps): ReactNode {
  const t = useStrings(townStrings);
  return (
    <>
      <TimeZoneField form={form} />
      <ChoiceField
        form={form}
        name="language"
        label={t('language')}
        options={languages.map((value) => ({ value, label: languageNames[value] }))}
      />
      <PositionField form={form} label={t('position')} hint={t('positionHint')} />
    </>
  );
}
