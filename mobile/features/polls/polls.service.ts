import { castVote, getPoll, listMyVotes, listPolls, type Ballot, type Poll } from '@belfry/core/polls/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Query } from '@/components/QueryView';
import { useApi, useApiAction, useApiPages } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { newUuid } from '@/services/uuid';
import { pollStrings } from './strings';

export const usePolls = (): UseInfiniteQueryResult<Poll[]> => useApiPages(listPolls);

export const useVotedPollIds = (): string[] =>
  useApi(listMyVotes).data?.items.map(({ pollId }) => pollId) ?? [];

export const useBallot = (id: string): Query<Ballot> => useApi(getPoll, { params: { id } });

/** A double tap, or a second try after a lost answer, is the same vote and not a refused one. */
export function useVote(id: string): { sending: boolean; vote(optionIds: string[]): void } {
  const [idempotencyKey] = useState(newUuid);
  const { isPending, mutate } = useApiAction(castVote, { done: useStrings(pollStrings)('thanks') });
  return {
    sending: isPending,
    vote: (optionIds) => mutate({ params: { id }, body: { optionIds }, idempotencyKey }),
  };
}
