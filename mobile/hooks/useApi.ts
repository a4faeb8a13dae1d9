import type { Endpoint, ResponseOf } from '@belfry/core/api/endpoint';
import { LARGEST_PAGE, type Page } from '@belfry/core/api/shapes';
import { MINUTE } from '@belfry/core/time/days';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { send, type InputArgs, type LooseInput, type RequestInput } from '@/services/api';
import { refreshAll, type CacheScope } from '@/services/queryClient';
import { showDone, showFailure } from '@/services/toast';
import { currentAvailability } from '@/store/configStore';

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Keeps showing the last answer while that of a new search or filter is on its way. */
  keepPrevious?: boolean;
}

type ReadArgs<E extends Endpoint> = InputArgs<E, [options?: ReadOptions]>;
export type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

function scopeOf({ access, feature }: Endpoint, { params }: LooseInput): CacheScope {
  const key = feature === '{feature}' ? String(params?.feature) : feature;
  if (access === 'staff' || access === 'secret' || (key && currentAvailability(key) === 'preview'))
    return 'unsaved';
  return access === 'user' ? 'private' : 'shared';
}

interface Reading {
  input: LooseInput;
  options: Omit<ReadOptions, 'keepPrevious'> & {
    queryKey: unknown[];
    meta: { scope: CacheScope };
    gcTime: number;
    placeholderData?: typeof keepPreviousData;
  };
}

function reading(kind: string, endpoint: Endpoint, args: readonly unknown[]): Reading {
  const [input = {}, { keepPrevious, ...given } = {}] = args as [LooseInput?, ReadOptions?];
  const scope = scopeOf(endpoint, input);
  const options = {
    ...given,
    queryKey: [endpoint.path, kind, input.params ?? {}, input.query ?? {}],
    meta: { scope },
    gcTime: scope === 'unsaved' ? 5 * MINUTE : Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
  return { input, options };
}

/** Reads one answer. The endpoint's access decides whether it is kept for offline use. */
export function useApi<E extends Endpoint>(endpoint: E, ...args: ReadArgs<E>): UseQueryResult<ResponseOf<E>> {
  const { input, options } = reading('one', endpoint, args);
  const query = useQuery<unknown>({
    ...options,
    queryFn: ({ signal }) => send(endpoint, { ...input, signal }),
  });
  return query as UseQueryResult<ResponseOf<E>>;
}

const fetchPage = async <E extends Endpoint>(
  endpoint: E,
  input: LooseInput,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<ItemOf<E>>> =>
  (await send(endpoint, { ...input, query: { ...input.query, cursor }, signal })) as Page<ItemOf<E>>;

const flatten = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] => pages.flatMap((page) => page.items);

/** Reads a list a page at a time, as it is scrolled. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  ...args: ReadArgs<E>
): UseInfiniteQueryResult<ItemOf<E>[]> {
  const { input, options } = reading('pages', endpoint, args);
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(endpoint, input, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<ItemOf<E>>) => page.nextCursor,
    select: flatten<ItemOf<E>>,
  });
}

/** Reads every page of a list that the phone sorts or searches by itself. */
export function useApiWhole<E extends Endpoint>(
  endpoint: E,
  ...args: ReadArgs<E>
): UseQueryResult<ItemOf<E>[]> {
  const { input, options } = reading('whole', endpoint, args);
  return useQuery<ItemOf<E>[]>({
    ...options,
    queryFn: async ({ signal }) => {
      const items: ItemOf<E>[] = [];
      const inFewPages = { ...input, query: { ...input.query, limit: LARGEST_PAGE } };
      let cursor: string | null = null;
      do {
        const page: Page<ItemOf<E>> = await fetchPage(endpoint, inFewPages, cursor, signal);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  });
}

export interface ActionOptions<Result> {
  /** Shown as a toast. */
  done?: string;
  onSuccess?(result: Result): void;
}

/** A write behind a button. A failure shows its reason; a success refreshes what is on screen. Forms use `useApiForm`. */
export function useApiAction<E extends Endpoint>(
  endpoint: E,
  { done, onSuccess }: ActionOptions<ResponseOf<E>> = {},
): UseMutationResult<ResponseOf<E>, Error, RequestInput<E>> {
  const underWay = useRef('');
  const action = useMutation<ResponseOf<E>, Error, RequestInput<E>>({
    mutationFn: (input: RequestInput<E>) =>
      send(endpoint, input as LooseInput).finally(() => (underWay.current = '')),
    onError: showFailure,
    onSuccess: (result) => {
      if (done) showDone(done);
      onSuccess?.(result);
    },
    // A refusal often means that the screen is out of date.
    onSettled: refreshAll,
  });
  const { mutate } = action;
  // The second tap of a double one can come before `isPending` has disabled the button.
  const mutateOnce = useCallback<typeof mutate>(
    (...args) => {
      const input = JSON.stringify([args[0]]);
      if (underWay.current === input) return;
      underWay.current = input;
      mutate(...args);
    },
    [mutate],
  );
  return { ...action, mutate: mutateOnce };
}
