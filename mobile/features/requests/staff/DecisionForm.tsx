import { nextStatuses } from '@belfry/core/requests/rules';
import { decideRequest, type StaffRequest } from '@belfry/core/requests/staffApi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Chips } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { commonStrings } from '@/constants/strings';
import { useApiForm, type FormOf } from '@/hooks/useApiForm';
import { useFormats } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { refreshAll } from '@/services/queryClient';
import { showDone } from '@/services/toast';
import { requestsStaffStrings } from './strings';

const ANSWERS = ['accepted', 'declined'] as const;

/** Any time can be fixed; the resident's own are one tap away. */
function AppointmentTime({
  form,
  asked,
}: {
  form: FormOf<typeof decideRequest.body>;
  asked: StaffRequest;
}): ReactNode {
  const t = useStrings(requestsStaffStrings);
  const formats = useFormats();
  const chosen = useWatch({ control: form.control, name: 'startsAt' });
  const theirs = [asked.startsAt, ...asked.otherTimes].map((value) => ({
    value,
    label: formats.dateTime(value),
  }));
  return (
    <>
      <DateTimeField form={form} name="startsAt" label={t('time')} />
      {theirs.length > 1 && (
        <Chips
          label={t('theirTimes')}
          options={theirs}
          value={chosen}
          onChange={(time) => form.setValue('startsAt', time, { shouldValidate: true })}
        />
      )}
    </>
  );
}

/** Accepts or declines a request that waits, or cancels one that is accepted. */
export function DecisionForm({ asked }: { asked: StaffRequest }): ReactNode {
  const t = useStrings(requestsStaffStrings);
  const { id, feature, startsAt, endsAt, clashesWith } = asked;
  const isPending = asked.status === 'pending';
  const [first] = nextStatuses(asked, useNow());
  const form = useApiForm({
    schema: decideRequest.body,
    initial: { status: clashesWith ? 'declined' : first, answer: '', ...(!endsAt && { startsAt }) },
    draft: { key: `decision.${id}.${asked.status}` },
    async onSubmit(body, idempotencyKey) {
      await request(decideRequest, { params: { feature, id }, body, idempotencyKey });
      showDone(commonStrings()('saved'));
      await refreshAll();
    },
  });
  const status = useWatch({ control: form.control, name: 'status' });
  if (!first) return null;
  return (
    <>
      {clashesWith ? <Banner tone="warning" text={t('clash', { ref: clashesWith })} /> : null}
      {isPending && (
        <ChoiceField
          form={form}
          name="status"
          label={t('decision')}
          options={ANSWERS.map((value) => ({ value, label: t(`to.${value}`) }))}
        />
      )}
      {status === 'accepted' && !endsAt && <AppointmentTime form={form} asked={asked} />}
      <TextField
        form={form}
        name="answer"
        kind="text"
        label={t(isPending ? 'answer' : 'whyCancel')}
        hint={t('answerHint')}
        optional={status === 'accepted'}
      />
      <SubmitButton form={form} kind={isPending ? 'primary' : 'danger'} label={t(`send.${status}`)} />
    </>
  );
}
