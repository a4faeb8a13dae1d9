import { MOST_OTHER_TIMES, requestInput, sendRequest } from '@belfry/core/requests/api';
import { requestsManifest, type RequestsKey } from '@belfry/core/requests/features';
import { after, HOUR, millis } from '@belfry/core/time/days';
import { instant } from '@belfry/core/validation/fields';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateFields';
import { DiscardButton } from '@/components/form/DiscardButton';
import { NumberField } from '@/components/form/NumberField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Inline } from '@/components/Layout';
import { useApiForm, type FormOf } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { useUser } from '@/store/sessionStore';
import { offerStrings } from './offerStrings';

interface FieldsProps {
  form: FormOf<typeof requestInput>;
}

function PreferredTimes({ form }: FieldsProps): ReactNode {
  const t = useStrings(offerStrings);
  const others = useWatch({ control: form.control, name: 'otherTimes' }) ?? [];
  return (
    <>
      <DateTimeField form={form} name="startsAt" label={t('preferred')} />
      {others.map((_, index) => (
        <DateTimeField
          key={index}
          form={form}
          name={`otherTimes.${index}`}
          label={t('otherTime', { rank: index + 2 })}
          optional
        />
      ))}
      {others.length < MOST_OTHER_TIMES && (
        <Inline>
          <Button
            kind="plain"
            icon="add"
            label={t('anotherTime')}
            onPress={() => form.setValue('otherTimes', [...others, null])}
          />
        </Inline>
      )}
    </>
  );
}

const USUAL_HIRE = 4 * HOUR;

/** As in a calendar, moving the start moves the end, so that nobody picks the same day twice. */
function useEndFollowingStart({ control, getValues, setValue }: FieldsProps['form']): void {
  const startsAt = instant.safeParse(useWatch({ control, name: 'startsAt' })).data;
  const previous = useRef(startsAt);
  useEffect(() => {
    if (!startsAt || startsAt === previous.current) return;
    const endsAt = instant.safeParse(getValues('endsAt')).data;
    const length = endsAt && previous.current ? millis(endsAt) - millis(previous.current) : 0;
    previous.current = startsAt;
    setValue('endsAt', after(startsAt, length > 0 ? length : USUAL_HIRE).toISOString(), {
      shouldValidate: true,
    });
  }, [startsAt, getValues, setValue]);
}

function HirePeriod({ form }: FieldsProps): ReactNode {
  const t = useStrings(offerStrings);
  useEndFollowingStart(form);
  return (
    <>
      <DateTimeField form={form} name="startsAt" label={t('startsAt')} defaultTime="14:00" />
      <DateTimeField form={form} name="endsAt" label={t('endsAt')} defaultTime="18:00" />
      <NumberField form={form} name="attendees" label={t('attendees')} optional />
    </>
  );
}

export function RequestForm({ feature, offerId }: { feature: RequestsKey; offerId: string }): ReactNode {
  const t = useStrings(offerStrings);
  const email = useUser()?.email ?? '';
  const form = useApiForm({
    schema: requestInput,
    initial: {
      startsAt: '',
      otherTimes: [],
      endsAt: null,
      attendees: null,
      note: '',
      name: '',
      email,
      phone: '',
    },
    draft: { key: `request.${offerId}`, saved: true },
    async onSubmit(body, idempotencyKey) {
      const { id } = await request(sendRequest, { params: { feature, id: offerId }, body, idempotencyKey });
      router.replace(`/my-requests/${id}`);
    },
  });
  return (
    <>
      {requestsManifest(feature).kind === 'hire' ? (
        <HirePeriod form={form} />
      ) : (
        <PreferredTimes form={form} />
      )}
      <TextField form={form} name="note" kind="text" label={t('note')} optional />
      <TextField form={form} name="name" kind="name" label={t('name')} />
      <TextField form={form} name="email" kind="email" label={t('email')} />
      <TextField form={form} name="phone" kind="phone" label={t('phone')} optional />
      <SubmitButton form={form} icon="send" label={t('send')} />
      <DiscardButton form={form} />
    </>
  );
}
