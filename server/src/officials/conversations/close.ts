import type { Context } from '../../context';
import { tellSender } from '../letters/toResident';
import { advance, type Conversation } from './store';
import { record } from './trail';

export async function close(context: Context, conversation: Conversation, by?: string): Promise<void> {
  if (conversation.status === 'closed') return;
  await advance(context, conversation, { status: 'closed' });
  await record(context, conversation, 'closed', { by });
  if (conversation.waiting) await tellSender(context, conversation, 'closed');
}
