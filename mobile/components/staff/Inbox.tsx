import type { Endpoint, ResponseOf } from '@belfry/core/api/endpoint';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useApi, useApiPages } from '@/hooks/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useStrings } from '@/hooks/useStrings';
import type { LooseInput } from '@/services/api';
import { Button } from '../Button';
import { Chips, type Option } from '../Chips';
import { SearchBox } from '../Input';
import { QueryList } from '../QueryList';
import { QueryView, Skeleton } from '../QueryView';
import { Row, type RowProps } from '../Row';
import { Screen } from '../Screen';
import type { HeaderProps } from '../ScreenHeader';
import { NEW_ITEM } from './editorProps';
import { useSection } from './section';
import { TwoPanes } from './TwoPanes';

type Item<Find extends Endpoint> = ResponseOf<Find> & { id: string };

interface InboxProps<Find extends Endpoint> {
  /** Takes `q` and `filter`. With no filter, it lists everything. */
  list: Endpoint;
  find: Find;
  /** The path's own parameters, such as an engine's `feature`. */
  scope?: Record<string, string>;
  /** The first one is on at the start. Each says what its list is when it is empty. */
  filters: readonly (Option<string> & { empty: string })[];
  emptyHint: string;
  row(item: Item<Find>): RowProps;
  header(item: Item<Find>): HeaderProps;
  detail(item: Item<Find>): ReactNode;
  toolbar?: ReactNode;
  /** What the Add button opens. */
  add?: { title: string; form: ReactNode };
}

const REFRESH_EVERY = 30_000;

function InboxList<Find extends Endpoint>({
  list,
  scope,
  filters,
  emptyHint,
  row,
  toolbar,
  add,
}: InboxProps<Find>): ReactNode {
  const t = useStrings(commonStrings);
  const { title, icon, path, open } = useSection();
  const [chosen, setChosen] = useState(filters[0]?.value);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  // Whoever types a reference wants that item, whatever its state.
  const input: LooseInput = { params: scope, query: q ? { q } : { filter: chosen } };
  const items = useApiPages<Endpoint>(list, input, { keepPrevious: true, refetchInterval: REFRESH_EVERY });
  const addButton = add && <Button icon="add" label={t('add')} onPress={() => open(NEW_ITEM)} />;
  return (
    <Screen title={title} back="/staff" scroll={false} actions={addButton}>
      <QueryList<Item<Find>>
        query={items}
        items={(items.data ?? []) as Item<Find>[]}
        header={
          <>
            {toolbar}
            <SearchBox label={t('search')} value={search} onChange={setSearch} />
            {q === '' && <Chips label={title} options={filters} value={chosen} onChange={setChosen} />}
          </>
        }
        empty={{ icon, title: filters.find(({ value }) => value === chosen)?.empty ?? '', hint: emptyHint }}
        filtered={q !== ''}
        renderItem={(item) => (
          <Row {...row(item)} selected={item.id === path[0]} onPress={() => open(item.id)} />
        )}
      />
    </Screen>
  );
}

function OpenItem<Find extends Endpoint>({
  id,
  find,
  scope,
  header,
  detail,
}: InboxProps<Find> & { id: string }): ReactNode {
  const { key, title } = useSection();
  const input: LooseInput = { params: { ...scope, id } };
  const item = useApi<Endpoint>(find, input, { refetchInterval: REFRESH_EVERY });
  const data = item.data as Item<Find> | undefined;
  return (
    <Screen {...(data ? header(data) : { title })} back={`/staff/${key}`}>
      {/* A form keeps the values that it starts with, so it waits for fresh ones. */}
      {item.isFetchedAfterMount ? <QueryView<Item<Find>> query={item}>{detail}</QueryView> : <Skeleton />}
    </Screen>
  );
}

/** Items that staff work through: a list to filter and search, beside the one that is open. */
export function Inbox<Find extends Endpoint>(inbox: InboxProps<Find>): ReactNode {
  const { key, path } = useSection();
  const [id] = path;
  const adding = id === NEW_ITEM && inbox.add && (
    <Screen title={inbox.add.title} back={`/staff/${key}`}>
      {inbox.add.form}
    </Screen>
  );
  return (
    <TwoPanes
      list={<InboxList {...inbox} />}
      detail={adding || (id && <OpenItem key={id} id={id} {...inbox} />)}
    />
  );
}
