import { writtenCount } from '@belfry/core/api/counts';
import { getInboxCounts, inboxViews, listInbox, type InboxView } from '@belfry/core/officials/inboxApi';
import { useState, type ReactNode } from 'react';
import { Chips } from '@/components/Chips';
import { SearchBox } from '@/components/Input';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Select } from '@/components/Select';
import { useSection } from '@/components/staff/section';
import { useApi, useApiPages } from '@/hooks/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useStrings } from '@/hooks/useStrings';
import { useCouncil } from '../staff.service';
import { toolStrings } from '../tools/strings';
import { ToolsButton } from '../tools/ToolsButton';
import { InboxCard } from './InboxCard';
import { inboxStrings } from './strings';

const LIVE = { refetchInterval: 30_000, keepPrevious: true };

const withCount = (label: string, count = 0): string =>
  count === 0 ? label : `${label} ${writtenCount(count)}`;

export function MessagesInbox({ openId }: { openId?: string }): ReactNode {
  const t = useStrings(inboxStrings);
  const tool = useStrings(toolStrings);
  const section = useSection();
  const council = useCouncil().map(({ id, name }) => ({ value: id, label: name }));
  const [view, setView] = useState<InboxView>('to_answer');
  const [officialId, setOfficialId] = useState<string>();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const messages = useApiPages(listInbox, { query: { view, officialId, q } }, LIVE);
  const { toAnswer, mine, late, held } = useApi(getInboxCounts, { query: { officialId } }, LIVE).data ?? {};
  const counts = { to_answer: toAnswer, mine, late, all: undefined };

  // Someone who searches wants the message, answered or not.
  function changeSearch(typed: string): void {
    if (search === '') setView('all');
    setSearch(typed);
  }

  return (
    <Screen title={section.title} back="/staff" scroll={false} actions={<ToolsButton />}>
      <QueryList
        query={messages}
        header={
          <>
            <SearchBox label={t('search')} value={search} onChange={changeSearch} />
            <Chips
              label={t('view')}
              options={inboxViews.map((value) => ({ value, label: withCount(t(value), counts[value]) }))}
              value={view}
              onChange={setView}
            />
            <Select<string | undefined>
              label={t('official')}
              options={[{ value: undefined, label: t('allOfficials') }, ...council]}
              value={officialId}
              onChange={setOfficialId}
            />
            {held ? (
              <Row
                icon="mail-unread-outline"
                tone="warning"
                title={tool('held')}
                subtitle={t('held', { count: held })}
                onPress={() => section.open('held')}
              />
            ) : null}
          </>
        }
        empty={{ icon: section.icon, title: t(`empty_${view}`), hint: t('emptyHint') }}
        filtered={q !== '' || officialId !== undefined}
        renderItem={(message) => (
          <InboxCard
            message={message}
            selected={message.id === openId}
            onPress={() => section.open(message.id)}
          />
        )}
      />
    </Screen>
  );
}
