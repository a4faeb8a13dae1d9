import { featuresIn } from '@belfry/core/catalogue/catalogue';
import { selections, type Selection } from '@belfry/core/catalogue/manifest';
import { publishFeatures } from '@belfry/core/config/staffApi';
import { townChanges, type TownChanges } from '@belfry/core/config/town';
import { latitude, longitude } from '@belfry/core/validation/fields';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Check } from '@/components/Switch';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useConfig } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { refreshAll } from '@/services/queryClient';
import { showDone } from '@/services/toast';
import { useLanguage } from '@/store/languageStore';
import { Panel } from '../Panel';
import { HallFields } from './HallFields';
import { RetentionPanel } from './RetentionPanel';
import { townStrings } from './strings';

const schema: z.ZodType<TownChanges, TownChanges> = townChanges.extend({ lat: latitude, lng: longitude });

function SelectionChoice({
  value,
  onChange,
}: {
  value: Selection;
  onChange(value: Selection): void;
}): ReactNode {
  const t = useStrings(townStrings);
  const language = useLanguage();
  return (
    <Stack role="radiogroup" aria-label={t('features')}>
      {selections.map((selection) => {
        const features = featuresIn(selection);
        const added = features.filter((feature) => feature.selection === selection);
        const names = added.map(({ name }) => name[language]).join(', ');
        return (
          <Check
            key={selection}
            role="radio"
            label={t('selection', { name: t(selection), count: features.length })}
            hint={selection === 'basic' ? names : t('plus', { names })}
            value={selection === value}
            onChange={() => onChange(selection)}
          />
        );
      })}
    </Stack>
  );
}

/** All that the console shows until the town has a name. */
export function SetUpScreen(): ReactNode {
  const t = useStrings(townStrings);
  const { revision, town } = useConfig();
  const [selection, setSelection] = useState<Selection>('basic');
  const form = useApiForm({
    schema,
    initial: {
      name: '',
      timeZone: town.timeZone,
      language: useLanguage(),
      retentionMonths: town.retentionMonths,
    },
    draft: { key: 'set-up' },
    async onSubmit(details) {
      const changes = featuresIn(selection).map(({ key }) => ({ key, state: 'on' as const }));
      await request(publishFeatures, { body: { revision, changes, town: details } }).finally(refreshAll);
      showDone(t('ready'));
    },
  });
  return (
    <Screen title={t('setUp')} back="/settings">
      <Text colour="neutral">{t('setUpHint')}</Text>
      <Panel title={t('hall')}>
        <TextField form={form} name="name" label={t('name')} />
        <HallFields form={form} />
      </Panel>
      <RetentionPanel form={form} />
      <Panel title={t('features')}>
        <SelectionChoice value={selection} onChange={setSelection} />
      </Panel>
      <SubmitButton form={form} label={t('finish')} />
    </Screen>
  );
}
