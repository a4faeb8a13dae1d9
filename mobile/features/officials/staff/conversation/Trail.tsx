import type { StaffConversation, TrailEvent, TrailKind } from '@belfry/core/officials/inboxApi';
import type { ReactNode } from 'react';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { Bubble } from '../../thread/Bubble';
import { trailStrings } from './trailStrings';

/** What a bubble already says, or what would only be noise between the bubbles. */
const ONLY_IN_TRAIL: readonly TrailKind[] = [
  'read',
  'assigned',
  'unassigned',
  'noted',
  'answered',
  'answered_by_phone',
  'followed_up',
  'address_confirmed',
  'mail_held',
];

function useWords(): (event: TrailEvent) => [what: string, whoAndWhen: string] {
  const t = useStrings(trailStrings);
  const formats = useFormats();
  return ({ kind, actorName, targetName, createdAt }) => [
    t(kind, { target: targetName ?? '' }),
    [actorName, formats.dateTime(createdAt)].filter(Boolean).join(' · '),
  ];
}

/** Everything that was read or done, newest first. */
export function Trail({ trail }: { trail: readonly TrailEvent[] }): ReactNode {
  const wordsOf = useWords();
  return (
    <Stack role="list">
      {[...trail].reverse().map((event) => {
        const [what, whoAndWhen] = wordsOf(event);
        return (
          <Stack key={event.id} gap={0} role="listitem">
            <Text variant="label">{what}</Text>
            <Text variant="caption" colour="muted">
              {whoAndWhen}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

/** The conversation's bubbles, with the events that matter in their places between them. */
export function Timeline({
  conversation: { entries, trail, senderName },
}: {
  conversation: StaffConversation;
}): ReactNode {
  const wordsOf = useWords();
  return [...entries, ...trail.filter(({ kind }) => !ONLY_IN_TRAIL.includes(kind))]
    .sort((one, other) => one.createdAt.localeCompare(other.createdAt))
    .map((item) =>
      'author' in item ? (
        <Bubble key={item.id} entry={item} reader="town" senderName={senderName} />
      ) : (
        <Text key={item.id} variant="caption" colour="muted" centred>
          {wordsOf(item).join(' · ')}
        </Text>
      ),
    );
}
