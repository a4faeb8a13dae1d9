import type { Poll } from '@belfry/core/polls/api';
import { pollStatus } from '@belfry/core/polls/rules';
import { useFormats } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { pollStrings } from './strings';

/** Whether a poll has closed, and when it does or did, in words. */
export function useDeadline(): (poll: Poll) => { closed: boolean; text: string } {
  const t = useStrings(pollStrings);
  const formats = useFormats();
  const now = useNow();
  return (poll) =>
    pollStatus(poll, now) === 'closed'
      ? { closed: true, text: t('closedOn', { when: formats.date(poll.closesAt) }) }
      : { closed: false, text: t('openUntil', { when: formats.dateTime(poll.closesAt) }) };
}
