import type { ReactNode } from 'react';
import { useSection } from '@/components/staff/section';
import { TwoPanes } from '@/components/staff/TwoPanes';
import { ConversationPane } from './conversation/ConversationPane';
import { Inbox } from './inbox/Inbox';
import { tools } from './tools/tools';

/** /staff/messages, then a conversation's id or a tool's key. */
export function MessagesSection(): ReactNode {
  const [opened] = useSection().path;
  const tool = tools.find(({ key }) => key === opened);
  if (tool) return <tool.Screen />;
  return (
    <TwoPanes
      list={<Inbox openId={opened} />}
      detail={opened && <ConversationPane key={opened} id={opened} />}
    />
  );
}
