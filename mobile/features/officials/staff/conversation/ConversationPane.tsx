import { getConversation, type StaffConversation } from '@belfry/core/officials/inboxApi';
import { useRef, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { Inline, Stack } from '@/components/Layout';
import { Pending, shownData, Skeleton, StaleNotice } from '@/components/QueryView';
import { Screen, Scroller } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { Heading, Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide, useTextScale } from '@/hooks/useWindow';
import { threadStrings } from '../../thread/strings';
import { InboxPill, titleOf } from '../inbox/InboxCard';
import { inboxStrings } from '../inbox/strings';
import { StaffHeldMail } from '../tools/HeldMailScreen';
import { AssignButton } from './AssignButton';
import { Composer } from './Composer';
import { MoreButton } from './MoreButton';
import { Notices } from './Notices';
import { conversationStrings } from './strings';
import { Timeline } from './Trail';

const INBOX = '/staff/messages';
/** In a lower window, a composer that stayed in place would leave no room to read. */
const PINNED_FROM_HEIGHT = 700;

/** Keeps the latest of a conversation in view. */
function FollowingScroller({ follow, children }: { follow: boolean; children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <Scroller
      ref={scroller}
      onContentSizeChange={() => follow && scroller.current?.scrollToEnd({ animated: false })}
    >
      {children}
    </Scroller>
  );
}

function partiesOf(conversation: StaffConversation): string {
  const t = conversationStrings();
  const { senderName, replyEmail, addressState, officialName } = conversation;
  const sender = [senderName, replyEmail].filter(Boolean).join(', ');
  const from = addressState && t('from', { sender, state: threadStrings()(addressState) });
  return [inboxStrings()('to', { name: officialName }), from].filter(Boolean).join(' · ');
}

export function ConversationPane({ id }: { id: string }): ReactNode {
  const t = useStrings(conversationStrings);
  const formats = useFormats();
  const section = useSection();
  const wide = useIsWide();
  const tall = useWindowDimensions().height >= PINNED_FROM_HEIGHT * useTextScale();
  const query = useApi(getConversation, { params: { id } }, { refetchInterval: 30_000 });
  // The composer starts from the saved draft, so it waits for a fresh one.
  const conversation = query.isFetchedAfterMount ? shownData(query) : undefined;
  if (!conversation) {
    return (
      <Screen title={section.title} back={INBOX}>
        {query.isFetchedAfterMount ? <Pending query={query} /> : <Skeleton />}
      </Screen>
    );
  }

  const readable = conversation.subject !== null;
  const actions = (
    <>
      {readable && <AssignButton conversation={conversation} />}
      <MoreButton conversation={conversation} />
    </>
  );
  const composer = readable && !conversation.abusive && (
    <Composer conversation={conversation} reload={async () => (await query.refetch()).data?.version} />
  );
  const thread = (
    <>
      <StaleNotice query={query} />
      <Inline wrap>
        <InboxPill message={conversation} />
        <Text variant="caption" colour="muted">
          {t('received', { when: formats.dateTime(conversation.createdAt) })}
        </Text>
      </Inline>
      <Timeline conversation={conversation} />
      {conversation.heldMail.map((mail) => (
        <StaffHeldMail key={mail.id} mail={mail} />
      ))}
      <Notices conversation={conversation} />
    </>
  );

  return wide ? (
    <Screen
      title={titleOf(conversation)}
      subtitle={`${conversation.ref} · ${partiesOf(conversation)}`}
      actions={actions}
      scroll={false}
      footer={tall && composer}
    >
      <FollowingScroller follow={conversation.entries.length > 1}>
        {thread}
        {!tall && composer}
      </FollowingScroller>
    </Screen>
  ) : (
    <Screen title={conversation.ref} back={INBOX}>
      <Stack gap={2}>
        <Heading variant="title">{titleOf(conversation)}</Heading>
        <Text variant="small" colour="muted" selectable>
          {partiesOf(conversation)}
        </Text>
      </Stack>
      <Inline wrap>{actions}</Inline>
      {thread}
      {composer}
    </Screen>
  );
}
