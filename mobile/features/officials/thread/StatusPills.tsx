import type { ConversationFacts, MessageStatus } from '@belfry/core/officials/conversation';
import { daysLeft } from '@belfry/core/officials/status';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { summaryStrings } from '../strings';
import { threadStrings } from './strings';

const tones: Record<MessageStatus, Tone> = {
  received: 'neutral',
  passed_on: 'action',
  answered: 'good',
  closed: 'neutral',
};

export function StatusPill({ status }: { status: MessageStatus }): ReactNode {
  const t = useStrings(summaryStrings);
  return <Pill tone={tones[status]} label={t(status)} />;
}

/** For those who answer: how long is left or, once nothing is awaited, the status. */
export function DuePill({ message }: { message: ConversationFacts }): ReactNode {
  const t = useStrings(threadStrings);
  const formats = useFormats();
  const left = daysLeft(message, useToday());
  if (left === null) return <StatusPill status={message.status} />;
  if (left < 0) return <Pill tone="bad" label={t('late', { count: -left })} />;
  if (left <= 1) return <Pill tone="warning" label={t(left === 0 ? 'dueToday' : 'dueTomorrow')} />;
  return <Pill label={t('due', { day: formats.day(message.dueOn, 'short') })} />;
}
