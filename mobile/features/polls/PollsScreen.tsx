import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { usePolls, useVotedPollIds } from './polls.service';
import { pollStrings } from './strings';
import { useDeadline } from './useDeadline';

export function PollsScreen(): ReactNode {
  const t = useStrings(pollStrings);
  const { label, icon } = useFeature('polls');
  const deadlineOf = useDeadline();
  const polls = usePolls();
  const voted = useVotedPollIds();
  const latest = polls.data?.[0];
  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={polls}
        header={latest && deadlineOf(latest).closed && <Banner tone="neutral" text={t('empty')} />}
        empty={{ icon, title: t('empty'), hint: t('emptyHint') }}
        sectionOf={(poll) => t(deadlineOf(poll).closed ? 'closed' : 'open')}
        renderItem={(poll) => {
          const { closed, text } = deadlineOf(poll);
          return (
            <Row
              icon={icon}
              tone={closed ? 'neutral' : 'action'}
              title={poll.question}
              subtitle={text}
              trailing={voted.includes(poll.id) && <Pill tone="good" label={t('voted')} />}
              onPress={() => router.push(`/polls/${poll.id}`)}
            />
          );
        }}
      />
    </Screen>
  );
}
