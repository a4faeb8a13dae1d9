import { optionsOf } from '@belfry/core/config/featureSetting';
import { listMyMessages, listOfficials, type MyMessage, type Official } from '@belfry/core/officials/api';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useApiPages, useApiWhole } from '@/hooks/useApi';
import { useConfig } from '@/hooks/useConfig';

export const useOfficials = (): UseQueryResult<Official[]> => useApiWhole(listOfficials);

export const useMyMessages = (options?: { refetchInterval: number }): UseInfiniteQueryResult<MyMessage[]> =>
  useApiPages(listMyMessages, {}, options);

/** The answer time that the town promises, in working days. */
export const useAnswerDays = (): number => optionsOf(useConfig().features, 'officials').answerDays;
