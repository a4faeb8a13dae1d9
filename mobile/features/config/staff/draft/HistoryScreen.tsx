import { listRevisions, restoreRevision, type HistoryEntry } from '@belfry/core/config/staffApi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { useApiPages } from '@/hooks/useApi';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFocusAfter } from '@/hooks/useFocus';
import { useStrings } from '@/hooks/useStrings';
import { RevisionCard } from './RevisionCard';
import { draftStrings } from './strings';
import { useLines } from './useLines';

function Restore({ entry, latest }: { entry: HistoryEntry; latest: number }): ReactNode {
  const t = useStrings(draftStrings);
  const { revision, restoring } = entry;
  const body = useLines()(restoring).join('\n');
  const restore = useConfirmedAction(
    restoreRevision,
    { body: { revision: latest, restore: revision } },
    { title: t('restoreTitle', { revision }), body, action: t('restore') },
    { done: t('restored') },
  );

  if (revision === latest) return <Pill tone="good" label={t('current')} />;
  if (restoring.length === 0) return <Pill label={t('nothingToRestore')} />;
  return <Button kind="secondary" label={t('restore')} {...restore} />;
}

export function HistoryScreen(): ReactNode {
  const t = useStrings(draftStrings);
  const history = useApiPages(listRevisions);
  const latest = history.data?.[0]?.revision ?? 0;
  return (
    <View ref={useFocusAfter(latest)} style={styles.fill}>
      <Screen title={t('history')} backInPane onBack={useSection().close} scroll={false}>
        <QueryList<HistoryEntry>
          query={history}
          keyOf={({ revision }) => String(revision)}
          empty={{ title: t('nothingChanged') }}
          renderItem={(entry) => (
            <RevisionCard entry={entry} trailing={<Restore entry={entry} latest={latest} />} />
          )}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
