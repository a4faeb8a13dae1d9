import { ALERT_BODY_MAX, ALERT_TITLE_MAX, alertInput, getAlertReach } from '@belfry/core/alerts/staffApi';
import type { ResponseOf } from '@belfry/core/api/endpoint';
import { topics } from '@belfry/core/notifications/api';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { useApi } from '@/hooks/useApi';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { services } from '@/services/services';
import { showDone } from '@/services/toast';
import { confirm } from '@/store/confirmStore';
import { alertStrings } from '../strings';
import { alertStaffStrings } from './strings';

export function AlertComposer(): ReactNode {
  const t = useStrings(alertStaffStrings);
  const named = useStrings(alertStrings);
  const formats = useFormats();
  const section = useSection();
  const reach = useApi(getAlertReach);
  const form = useApiForm({
    schema: alertInput,
    initial: { topic: 'weather', title: '', body: '', endsAt: null },
    draft: { key: 'alert' },
    async onSubmit({ topic, title, body, endsAt }, idempotencyKey) {
      await services().push.send(topic, title, body, { endsAt, idempotencyKey });
      showDone(t('sent'));
      form.discardDraft();
      section.close();
    },
  });
  const topic = useWatch({ control: form.control, name: 'topic' });

  function describe({ pushConfigured, devices }: ResponseOf<typeof getAlertReach>): string {
    const count = devices[topic];
    return pushConfigured ? t('reach', { count, devices: formats.number(count) }) : t('noRelay');
  }

  async function askThenSend(): Promise<void> {
    const alert = alertInput.safeParse(form.getValues()).data;
    // Submitting an invalid form only shows its errors.
    if (!alert) return form.submit();
    const { data } = await reach.refetch();
    const title = t('confirmSend', { title: alert.title });
    if (await confirm({ title, body: data && describe(data), action: t('sendNow') })) form.submit();
  }

  return (
    <Screen title={t('compose')} back="/staff/alerts">
      <ChoiceField
        form={form}
        name="topic"
        label={t('topic')}
        options={topics.map((value) => ({ value, label: named(value) }))}
      />
      <TextField form={form} name="title" label={t('title')} countTo={ALERT_TITLE_MAX} />
      <TextField form={form} name="body" kind="text" label={t('body')} countTo={ALERT_BODY_MAX} />
      <DateTimeField form={form} name="endsAt" label={t('endsAt')} hint={t('endsAtHint')} optional />
      {reach.data && <Banner icon="phone-portrait-outline" text={describe(reach.data)} />}
      <SubmitButton form={{ ...form, submit: askThenSend }} icon="send" label={t('send')} />
    </Screen>
  );
}
