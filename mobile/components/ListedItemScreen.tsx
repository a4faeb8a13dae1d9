import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { EmptyState } from './EmptyState';
import { Pending, QueryView, type Query } from './QueryView';
import { Screen } from './Screen';

const strings = defineStrings('listedItem', {
  en: { seeList: 'See the list' },
  fr: { seeList: 'Voir la liste' },
});

interface Props<Item> {
  feature: string;
  list: Query<readonly Item[]>;
  id: string;
  /** What to say when the list no longer has it. */
  gone: string;
  children(item: Item): ReactNode;
}

/** One item, read from its feature's whole list, so that it opens offline once that has been seen. */
export function ListedItem<Item extends { id: string }>({
  feature,
  list,
  id,
  gone,
  children,
}: Props<Item>): ReactNode {
  const t = useStrings(strings);
  const { icon } = useFeature(feature);
  const item = list.data?.find((candidate) => candidate.id === id);
  const toList = { label: t('seeList'), onPress: () => router.dismissTo(`/${feature}`) };
  // A link may lead to an item that is newer than the list in the cache, so only a fresh list can call it gone.
  const missing =
    list.isFetching || list.error || !list.data ? (
      <Pending query={list} />
    ) : (
      <EmptyState icon={icon} title={gone} action={toList} />
    );
  return item ? <QueryView query={list}>{() => children(item)}</QueryView> : missing;
}

export function ListedItemScreen<Item extends { id: string }>(props: Props<Item>): ReactNode {
  return (
    <Screen title={useFeature(props.feature).label} back={`/${props.feature}`}>
      <ListedItem {...props} />
    </Screen>
  );
}
