import type { Endpoint } from '@belfry/core/api/endpoint';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useApi, useApiPages } from '@/hooks/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useStrings } from '@/hooks/useStrings';
import type { LooseInput } from '@/services/api';
import { useUnsavedDrafts } from '@/store/draftStore';
import { Button } from '../Button';
import { SearchBox } from '../Input';
import { Pill } from '../Pill';
import { QueryList } from '../QueryList';
import { QueryView, Skeleton } from '../QueryView';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { ContentForm } from './ContentForm';
import { draftKeyOf, NEW_ITEM, type EditorProps, type ItemIn, type Resource } from './editorProps';
import { useSection } from './section';
import { staffKitStrings } from './strings';
import { TwoPanes } from './TwoPanes';

function ItemList<R extends Resource>({
  editor,
  openId,
}: {
  editor: EditorProps<R>;
  openId?: string;
}): ReactNode {
  const { resource, scope, at = [], texts, row, sectionOf, toolbar, searchable = true } = editor;
  const t = useStrings(staffKitStrings);
  const common = useStrings(commonStrings);
  const section = useSection();
  const drafts = useUnsavedDrafts((state) => state.drafts);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const input: LooseInput = { params: scope, query: { q } };
  const items = useApiPages<Endpoint>(resource.list, input, { keepPrevious: true });
  return (
    <Screen
      title={section.title}
      back={editor.back ?? '/staff'}
      backInPane={editor.back !== undefined}
      scroll={false}
      actions={<Button icon="add" label={common('add')} onPress={() => section.open(...at, NEW_ITEM)} />}
    >
      <QueryList<ItemIn<R>>
        query={items}
        items={(items.data ?? []) as ItemIn<R>[]}
        header={
          <>
            {toolbar}
            {searchable && <SearchBox label={common('search')} value={search} onChange={setSearch} />}
          </>
        }
        empty={{ icon: section.icon, title: texts.empty, hint: texts.emptyHint }}
        filtered={q !== ''}
        sectionOf={sectionOf}
        renderItem={(item) => (
          <Row
            {...row(item)}
            {...(drafts[draftKeyOf(editor, item.id)] && {
              trailing: <Pill tone="warning" label={t('unsaved')} />,
            })}
            selected={item.id === openId}
            onPress={() => section.open(...at, item.id)}
          />
        )}
      />
    </Screen>
  );
}

function ItemPane<R extends Resource>({ editor, id }: { editor: EditorProps<R>; id: string }): ReactNode {
  const common = useStrings(commonStrings);
  const { key } = useSection();
  const isNew = id === NEW_ITEM;
  const input: LooseInput = { params: { ...editor.scope, id } };
  const item = useApi<Endpoint>(editor.resource.find, input, { enabled: !isNew });
  // A form keeps the values that it starts with, so it waits for fresh ones.
  const existing = item.isFetchedAfterMount ? (
    <QueryView<ItemIn<R>> query={item}>{(found) => <ContentForm editor={editor} item={found} />}</QueryView>
  ) : (
    <Skeleton />
  );
  return (
    <Screen
      title={isNew ? editor.texts.add : common('edit')}
      back={['/staff', key, ...(editor.at ?? [])].join('/')}
    >
      {isNew ? <ContentForm editor={editor} /> : existing}
    </Screen>
  );
}

/** A whole staff editor for one kind of content: a searchable list beside its form, with add, save and delete. */
export function ContentEditor<R extends Resource>(editor: EditorProps<R>): ReactNode {
  const id = useSection().path[editor.at?.length ?? 0];
  return (
    <TwoPanes
      list={<ItemList editor={editor} openId={id} />}
      detail={id && <ItemPane key={id} editor={editor} id={id} />}
    />
  );
}
