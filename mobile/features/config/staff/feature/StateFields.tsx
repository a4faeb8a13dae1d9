import { featureStates, stateAt, type FeatureState } from '@belfry/core/config/availability';
import { PAUSE_REASON_MAX, type FeatureChoices } from '@belfry/core/config/choices';
import { settingIn } from '@belfry/core/config/featureSetting';
import { isLinkKey } from '@belfry/core/config/links';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { Stack } from '@/components/Layout';
import { Check } from '@/components/Switch';
import type { ApiForm } from '@/hooks/useApiForm';
import { useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { catalogueStrings } from '../catalogue/strings';
import { useEditor } from '../draft/editor';
import { featureStrings } from './strings';

export function StateFields({
  form,
  featureKey,
}: {
  form: ApiForm<FeatureChoices>;
  featureKey: string;
}): ReactNode {
  const t = useStrings(featureStrings);
  const nameOf = useStrings(catalogueStrings);
  const { timeZone } = useTown();
  const { published, now } = useEditor();
  const state = useWatch({ control: form.control, name: 'state' });
  const live = settingIn(published.features, featureKey);
  const offered = featureStates.filter((choice) => choice !== 'paused' || !isLinkKey(featureKey));

  // Dates belong to their state: a pause must not inherit the end of the season.
  function choose(chosen: FeatureState): void {
    if (chosen === state) return;
    form.setValue('endsAt', null);
    form.setValue('startsAt', null);
    form.setValue('state', chosen);
  }

  return (
    <>
      <Stack gap={8} role="radiogroup" aria-label={t('state')}>
        {offered.map((choice) => (
          <Check
            key={choice}
            role="radio"
            label={nameOf(choice)}
            hint={t(`${choice}Hint`)}
            value={choice === state}
            onChange={() => choose(choice)}
          />
        ))}
      </Stack>
      {state === 'paused' && (
        <>
          <TextField
            form={form}
            name="pauseReason"
            label={t('pauseReason')}
            countTo={PAUSE_REASON_MAX}
            optional
          />
          <TextField
            form={form}
            name="pauseLink"
            kind="url"
            label={t('pauseLink')}
            hint={t('linkHint')}
            optional
          />
        </>
      )}
      <DateTimeField
        form={form}
        name="startsAt"
        label={t('from')}
        hint={t('fromHint', { state: nameOf(live ? stateAt(live.schedule, now) : 'off'), zone: timeZone })}
        optional
      />
      {(state === 'on' || state === 'paused') && (
        <DateTimeField form={form} name="endsAt" label={t('until')} hint={t(`${state}UntilHint`)} optional />
      )}
    </>
  );
}
