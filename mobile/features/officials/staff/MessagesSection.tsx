import type { ReactNode } from 'react';
import { useSection } from '@/components/staff/section';
import { TwoPanes } from '@/components/staff/TwoPanes';
import { ConversationPane } from './conversation/ConversationPane';
import { MessagesInbox } from './inbox/MessagesInbox';

/** /staff/messages, then a conversation's id. */
export function MessagesSection(): ReactNode {
  const [opened] = useSection().path;
  return (
    <TwoPanes
      list={<MessagesInbox openId={opened} />}
      detail={opened && <ConversationPane key={opened} id={opened} />}
    />
  );
}
