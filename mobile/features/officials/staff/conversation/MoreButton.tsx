import {
  closeMessage,
  markAbuse,
  transferMessage,
  type StaffConversation,
} from '@belfry/core/officials/inboxApi';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useApiAction } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { showDone } from '@/services/toast';
import { confirm } from '@/store/confirmStore';
import { OfficialChooser } from '../../thread/OfficialChooser';
import { threadStrings } from '../../thread/strings';
import { useOtherOfficials } from '../staff.service';
import { PhoneAnswerForm } from './NoteForms';
import { conversationStrings } from './strings';
import { Trail } from './Trail';

type Step = 'more' | 'transfer' | 'phone' | 'trail';

/** A conversation's rarer actions. One sheet holds them all, since iOS cannot swap one modal for another. */
export function MoreButton({ conversation }: { conversation: StaffConversation }): ReactNode {
  const t = useStrings(conversationStrings);
  const thread = useStrings(threadStrings);
  const { id, handling, status } = conversation;
  const others = useOtherOfficials(conversation.officialId);
  const [step, setStep] = useState<Step>();
  const transfer = useApiAction(transferMessage, { onSuccess: ({ outcome }) => showDone(thread(outcome)) });
  const closing = useApiAction(closeMessage, { done: t('closed') });
  const blocking = useApiAction(markAbuse);
  const params = { id };
  const leave = (): void => setStep(undefined);
  const thenLeave = { onSettled: leave };
  const live = !conversation.erased && !conversation.abusive;

  async function block(): Promise<void> {
    const question = { title: t('abuse'), body: t('abuseHint'), action: t('abuseAction') };
    if (await confirm({ ...question, destructive: true })) blocking.mutate({ params }, thenLeave);
  }

  const steps: Record<Step, ReactNode> = {
    more: (
      <>
        {live && (
          <Row
            icon="arrow-redo-outline"
            title={t('transfer')}
            subtitle={t(`transfer_${handling}`)}
            onPress={() => setStep('transfer')}
          />
        )}
        {live && handling === 'team' && (
          <>
            <Row
              icon="call-outline"
              title={t('phone')}
              subtitle={t('phoneHint')}
              onPress={() => setStep('phone')}
            />
            {status !== 'closed' && (
              <Row
                icon="archive-outline"
                title={t('close')}
                subtitle={t('closeHint')}
                onPress={() => closing.mutate({ params }, thenLeave)}
              />
            )}
            <Row icon="ban-outline" tone="bad" title={t('abuse')} subtitle={t('abuseHint')} onPress={block} />
          </>
        )}
        <Row
          icon="footsteps-outline"
          tone="neutral"
          title={t('trail')}
          subtitle={t('trailHint')}
          onPress={() => setStep('trail')}
        />
      </>
    ),
    transfer: (
      <OfficialChooser
        officials={others}
        explanation={t(`transfer_${handling}`)}
        action={t('transfer')}
        busy={transfer.isPending}
        onChoose={(officialId) => transfer.mutate({ params, body: { officialId } }, thenLeave)}
      />
    ),
    phone: <PhoneAnswerForm id={id} onDone={leave} />,
    trail: <Trail trail={conversation.trail} />,
  };

  return (
    <>
      <Button kind="secondary" icon="ellipsis-horizontal" label={t('more')} onPress={() => setStep('more')} />
      {step && (
        <Sheet title={t(step)} onClose={leave}>
          {steps[step]}
        </Sheet>
      )}
    </>
  );
}
