import type { Ballot } from '@belfry/core/polls/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useBallot } from './polls.service';
import { ResultBars } from './ResultBars';
import { pollStrings } from './strings';
import { useDeadline } from './useDeadline';
import { VoteForm } from './VoteForm';

function BallotView({ ballot }: { ballot: Ballot }): ReactNode {
  const t = useStrings(pollStrings);
  const deadline = useDeadline()(ballot);
  const { question, results, maxChoices, myOptionIds } = ballot;
  return (
    <>
      <Stack gap={4}>
        <Heading variant="title">{question}</Heading>
        <Text variant="caption" colour="muted">
          {deadline.text}
        </Text>
      </Stack>
      {myOptionIds && <Banner tone="good" text={t('alreadyVoted')} />}
      {results ? (
        <ResultBars results={results} maxChoices={maxChoices} myOptionIds={myOptionIds} />
      ) : (
        <VoteForm poll={ballot} />
      )}
    </>
  );
}

export function PollScreen(): ReactNode {
  const query = useBallot(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={useFeature('polls').label} back="/polls">
      <QueryView query={query}>{(ballot) => <BallotView ballot={ballot} />}</QueryView>
    </Screen>
  );
}
