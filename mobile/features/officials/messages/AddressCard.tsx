import { confirmAddress, correctAddress, type MyConversation } from '@belfry/core/officials/api';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { showDone } from '@/services/toast';
import { rememberSender } from '../directory/drafts';
import { addressStrings } from './addressStrings';

interface Props {
  conversation: MyConversation;
}

function CorrectionSheet({
  conversation: { id, replyEmail },
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const t = useStrings(addressStrings);
  const form = useApiForm({
    schema: correctAddress.body,
    initial: { replyEmail },
    async onSubmit(body) {
      await request(correctAddress, { params: { id }, body });
      rememberSender(body);
      showDone(t('codeSent'));
      onClose();
    },
  });
  return (
    <Sheet title={t('changeTitle')} onClose={onClose}>
      <TextField
        form={form}
        name="replyEmail"
        kind="email"
        label={t('email')}
        hint={t('changeHint')}
        submits
      />
      <SubmitButton form={form} label={t('sendCode')} />
    </Sheet>
  );
}

function CodeForm({ conversation: { id, replyEmail }, onCorrect }: Props & { onCorrect(): void }): ReactNode {
  const t = useStrings(addressStrings);
  const form = useApiForm({
    schema: confirmAddress.body,
    initial: { code: '' },
    async onSubmit(body) {
      await request(confirmAddress, { params: { id }, body });
      showDone(t('confirmed'));
    },
  });
  return (
    <Row icon="mail-outline" title={t('confirmTitle')} subtitle={t('codeHint', { email: replyEmail })}>
      <TextField form={form} name="code" kind="code" label={t('code')} submits />
      <SubmitButton form={form} kind="secondary" label={t('confirm')} />
      <Button kind="plain" label={t('change')} onPress={onCorrect} />
    </Row>
  );
}

/** Confirms or corrects the reply address. It shows nothing once all is well with it. */
export function AddressCard({ conversation }: Props): ReactNode {
  const t = useStrings(addressStrings);
  const [correcting, setCorrecting] = useState(false);
  const { addressState, senderBounced, replyEmail } = conversation;
  const confirmed = addressState === 'confirmed';
  const correct = (): void => setCorrecting(true);
  return (
    <>
      {addressState === 'stopped' || senderBounced ? (
        <Banner
          tone="warning"
          text={t(addressState === 'stopped' ? 'stopped' : 'bounced', { email: replyEmail })}
          action={confirmed ? undefined : { label: t('correct'), onPress: correct }}
        />
      ) : (
        !confirmed && <CodeForm key={replyEmail} conversation={conversation} onCorrect={correct} />
      )}
      {correcting && <CorrectionSheet conversation={conversation} onClose={() => setCorrecting(false)} />}
    </>
  );
}
