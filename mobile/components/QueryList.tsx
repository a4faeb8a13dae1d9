import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { Button } from './Button';
import { EmptyState, type EmptyProps } from './EmptyState';
import { Stack } from './Layout';
import { Pending, shownData, StaleNotice, type Query } from './QueryView';
import { useContentStyle } from './Screen';
import { Heading } from './Text';

interface Paging {
  hasNextPage?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

type Source<Item> =
  | { query: Query<readonly Item[]> & Paging; items?: undefined }
  /** `items` is what the screen has made of the answer: filtered, sorted or regrouped. */
  | { query: Query<unknown> & Paging; items: readonly Item[] };

type Props<Item> = Source<Item> & {
  renderItem(item: Item, index: number): ReactElement;
  empty: EmptyProps;
  /** A search or filter is on, so an empty list means that nothing matches. */
  filtered?: boolean;
  /** By default, the item's `id`. */
  keyOf?(item: Item): string;
  /** A heading shows above each item whose section differs from the one before. */
  sectionOf?(item: Item): string;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A virtualised list with its loading, empty, error and stale states, pull to refresh, and paging. */
export function QueryList<Item>(props: Props<Item>): ReactNode {
  const { query, renderItem, empty, filtered, keyOf, sectionOf, header, footer } = props;
  const t = useStrings(commonStrings);
  const [pulled, setPulled] = useState(false);
  const data = shownData<unknown>(query);
  const items = data === undefined ? [] : (props.items ?? (data as readonly Item[]));
  const loadMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage?.());
  const nothing: EmptyProps = filtered
    ? { icon: 'search-outline', title: t('noMatch'), hint: t('noMatchHint') }
    : empty;

  function headingAbove(item: Item, index: number): string | undefined {
    const previous = items[index - 1];
    const section = sectionOf?.(item);
    return previous === undefined || sectionOf?.(previous) !== section ? section : undefined;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const heading = headingAbove(item, index);
        return (
          <Stack gap={10} style={styles.item}>
            {heading ? <Heading style={index > 0 && styles.heading}>{heading}</Heading> : null}
            {renderItem(item, index)}
          </Stack>
        );
      }}
      ListHeaderComponent={
        header || query.error ? (
          <Stack style={styles.header}>
            {header}
            {data !== undefined && <StaleNotice query={query} />}
          </Stack>
        ) : null
      }
      ListEmptyComponent={data === undefined ? <Pending query={query} /> : <EmptyState {...nothing} />}
      ListFooterComponent={
        <Stack>
          {query.hasNextPage && (
            <Button kind="secondary" label={t('loadMore')} busy={query.isFetching} onPress={loadMore} />
          )}
          {footer}
        </Stack>
      }
      onEndReached={query.error ? undefined : loadMore}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      initialNumToRender={16}
      windowSize={7}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: 10 },
  header: { paddingBottom: 14 },
  heading: { marginTop: 8 },
});
