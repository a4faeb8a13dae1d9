import type { MessageInput } from '@belfry/core/officials/api';
import { router } from 'expo-router';
import { readDraft, writeDraft, type DraftPlace } from '@/store/draftStore';

type Sender = Partial<Pick<MessageInput, 'replyEmail' | 'senderName'>>;

// Among the drafts, so that erasing them forgets the sender too.
const SENDER: DraftPlace = { key: 'message.sender', saved: true };

export const rememberedSender = (): Sender => readDraft(SENDER) ?? {};

export const rememberSender = (sender: Sender): void =>
  writeDraft(SENDER, { ...rememberedSender(), ...sender });

export const draftFor = (officialId: string): DraftPlace => ({ key: `message.${officialId}`, saved: true });

/** Opens another official's form. What was written comes along, unless that form has a draft of its own. */
export function readdress(fromId: string, toId: string): void {
  if (!readDraft(draftFor(toId))) {
    writeDraft(draftFor(toId), readDraft(draftFor(fromId)));
    writeDraft(draftFor(fromId), undefined);
  }
  router.replace(`/officials/${toId}`);
}
