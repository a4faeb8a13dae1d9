import { requestCode, verifyCode } from '@belfry/core/auth/api';
import { useState, type ReactNode } from 'react';
import { useApiAction } from '@/hooks/useApi';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { useSessionStore } from '@/store/sessionStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Inline } from '../Layout';
import { signInStrings } from './strings';

function AddressStep({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const t = useStrings(signInStrings);
  const form = useApiForm({
    schema: requestCode.body,
    initial: { email },
    async onSubmit(body) {
      await request(requestCode, { body });
      onSent(body.email);
    },
  });
  return (
    <>
      <TextField form={form} name="email" kind="email" label={t('email')} hint={t('intro')} submits />
      <SubmitButton form={form} icon="mail-outline" label={t('sendCode')} />
    </>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const t = useStrings(signInStrings);
  const resend = useApiAction(requestCode, { done: t('newCodeSent') });
  const form = useApiForm({
    schema: verifyCode.body,
    initial: { email, code: '' },
    async onSubmit(body) {
      const { token, user } = await request(verifyCode, { body });
      useSessionStore.setState({ session: { token, user }, expired: false });
    },
  });
  return (
    <>
      <Banner icon="mail-outline" text={t('codeSent', { email })} />
      <TextField form={form} name="code" kind="code" label={t('code')} autoFocus submits />
      <SubmitButton form={form} label={t('title')} />
      <Inline wrap spread>
        <Button
          kind="plain"
          label={t('anotherCode')}
          busy={resend.isPending}
          onPress={() => resend.mutate({ body: { email } })}
        />
        <Button kind="plain" label={t('anotherAddress')} onPress={onBack} />
      </Inline>
    </>
  );
}

export function SignInForm(): ReactNode {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <AddressStep email={email} onSent={(address) => setStep({ email: address, sent: true })} />
  );
}
