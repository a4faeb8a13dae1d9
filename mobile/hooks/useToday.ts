import { dayOf, type Day } from '@belfry/core/time/days';
import { useTown } from './useConfig';
import { useNow } from './useNow';

/** The day that it is in the town, wherever the phone is. */
export const useToday = (): Day => dayOf(useNow(), useTown().timeZone);
