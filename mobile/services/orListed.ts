import type { Query } from '@/components/QueryView';

type Listed<Item> = Pick<Query<readonly Item[]>, 'data' | 'dataUpdatedAt'>;

/** An item's copy in a list stands in while it is the fresher, so that it opens at once and whatever the network does. */
export function orListed<Item extends { id: string }>(
  query: Query<Item>,
  lists: readonly Listed<Item>[],
  id: string,
): Query<Item> {
  return lists.reduce((freshest: Query<Item>, { data, dataUpdatedAt }) => {
    const listed = dataUpdatedAt > freshest.dataUpdatedAt && data?.find((item) => item.id === id);
    return listed ? { ...query, data: listed, dataUpdatedAt } : freshest;
  }, query);
}
