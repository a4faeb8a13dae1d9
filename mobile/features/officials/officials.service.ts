import { optionsOf } from '@belfry/core/config/featureSetting';
import { listMyMessages, listOfficials, type MyMessage, type Official } from '@belfry/core/officials/api';
import { dayOf, type Day } from '@belfry/core/time/days';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useApiPages, useApiWhole } from '@/hooks/useApi';
import { useConfig, useTown } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';

export const useOfficials = (): UseQueryResult<Official[]> => useApiWhole(listOfficials);

export const useMyMessages = (options?: { refetchInterval: number }): UseInfiniteQueryResult<MyMessage[]> =>
  useApiPages(listMyMessages, {}, options);

/** The answer time that the town promises, in working days. */
export const useAnswerDays = (): number => optionsOf(useConfig().features, 'officials').answerDays;

export const useToday = (): Day => dayOf(useNow(), useTown().timeZone);
