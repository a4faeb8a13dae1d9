import type { ReactNode } from 'react';
import { useSection } from '@/components/staff/section';
import { TwoPanes } from '@/components/staff/TwoPanes';
import { ConversationPane } from './conversation/ConversationPane';
import { Inbox } from './inbox/Inbox';

/** /staff/messages, then a conversation's id. */
export function MessagesSection(): ReactNode {
  const [opened] = useSection().path;
  return (
    <TwoPanes
      list={<Inbox openId={opened} />}
      detail={opened && <ConversationPane key={opened} id={opened} />}
    />
  );
}
