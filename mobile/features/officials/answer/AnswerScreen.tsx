import { decideHeldMailByLink, getAnswerLink, renewAnswerLink } from '@belfry/core/officials/linkApi';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { Stack } from '@/components/Layout';
import { shownData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useApi, useApiAction } from '@/hooks/useApi';
import { useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { Bubble } from '../thread/Bubble';
import { HeldMailCard } from '../thread/HeldMailCard';
import { LinkView } from '../thread/LinkView';
import { DuePill } from '../thread/StatusPills';
import { threadStrings } from '../thread/strings';
import { LinkAnswerForm, type LinkProps } from './LinkAnswerForm';
import { NotForYou } from './NotForYou';
import { answerStrings } from './strings';

function ExpiredLink({ token }: { token: string }): ReactNode {
  const t = useStrings(answerStrings);
  const renewal = useApiAction(renewAnswerLink);
  if (renewal.isSuccess)
    return <EmptyState icon="mail-outline" tone="good" title={t('renewed')} hint={t('renewedHint')} />;
  const renew = {
    label: t('renew'),
    busy: renewal.isPending,
    onPress: () => renewal.mutate({ params: { token } }),
  };
  return <EmptyState icon="time-outline" title={t('expired')} hint={t('expiredHint')} action={renew} />;
}

function Thread({ token, conversation }: LinkProps): ReactNode {
  const t = useStrings(answerStrings);
  const thread = useStrings(threadStrings);
  const held = useApiAction(decideHeldMailByLink);
  const { senderName, replyEmail, addressState, handling } = conversation;
  return (
    <>
      <Stack gap={2}>
        <Heading variant="title">{conversation.subject}</Heading>
        <Text variant="small" colour="muted" selectable>
          {t('from', {
            sender: [senderName, replyEmail].filter(Boolean).join(', '),
            state: thread(addressState),
          })}
        </Text>
      </Stack>
      <Fact
        icon={handling === 'personal' ? 'lock-closed-outline' : 'eye-outline'}
        text={t(`readBy_${handling}`)}
      />
      {conversation.entries.map((entry) => (
        <Bubble key={entry.id} entry={entry} reader="town" senderName={senderName} />
      ))}
      {conversation.heldMail.map((mail) => (
        <HeldMailCard
          key={mail.id}
          mail={mail}
          busy={held.isPending}
          onDecide={(decision) => held.mutate({ params: { token, id: mail.id }, body: { decision } })}
        />
      ))}
      {conversation.status === 'answered' && <Banner tone="good" text={t('answered')} />}
      {conversation.withTeam && <Banner text={t('withTeam')} />}
      {conversation.handover && <Banner tone="warning" text={thread('consentAwaited')} />}
      {conversation.abusive && <Banner tone="neutral" icon="ban-outline" text={t('abusive')} />}
    </>
  );
}

/** The page behind an official's mailed link. Opening it changes nothing. */
export function AnswerScreen(): ReactNode {
  const t = useStrings(answerStrings);
  const town = useTown().name;
  const { token } = useLocalSearchParams<{ token: string }>();
  const link = useApi(getAnswerLink, { params: { token } });
  const open = shownData(link)?.conversation;
  const reload = async (): Promise<number | undefined> => (await link.refetch()).data?.conversation?.version;
  return (
    <Screen
      title={open ? t('to', { name: open.officialName }) : town}
      subtitle={open ? `${town} · ${open.ref}` : undefined}
      back={false}
      actions={open && <DuePill message={open} />}
    >
      <LinkView query={link}>
        {({ state, conversation }) => {
          if (state === 'expired') return <ExpiredLink token={token} />;
          if (!conversation)
            return <EmptyState icon="checkmark-done-outline" title={t('revoked')} hint={t('revokedHint')} />;
          return (
            <>
              <Thread token={token} conversation={conversation} />
              {!conversation.abusive && (
                <>
                  <LinkAnswerForm
                    key={conversation.id}
                    token={token}
                    conversation={conversation}
                    reload={reload}
                  />
                  <NotForYou token={token} conversation={conversation} />
                </>
              )}
            </>
          );
        }}
      </LinkView>
    </Screen>
  );
}
