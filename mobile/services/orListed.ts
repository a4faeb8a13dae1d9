import type { Query } from '@/components/QueryView';
import { toApiError } from './apiError';

/** Until an item's own answer has come, its copy in a list stands in, so that it opens at once and offline. */
export const orListed = <Item extends { id: string }>(
  query: Query<Item>,
  listed: readonly Item[] | undefined,
  id: string,
): Query<Item> => {
  const failed = query.error !== null && toApiError(query.error).kind !== 'offline';
  return query.data || failed ? query : { ...query, data: listed?.find((item) => item.id === id) };
};
