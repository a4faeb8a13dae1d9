import type { Official } from '@belfry/core/officials/api';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { QueryView, Skeleton } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { readDraft } from '@/store/draftStore';
import { MessagesScreen } from '../messages/MessagesScreen';
import { useOfficials } from '../officials.service';
import { OfficialChooser } from '../thread/OfficialChooser';
import { BeforeWriting } from './BeforeWriting';
import { draftFor, readdress } from './drafts';
import { MessageForm, type Receipt } from './MessageForm';
import { MessageSent } from './MessageSent';
import { StreetProblemRow } from './StreetProblemRow';
import { directoryStrings } from './strings';

function NoLongerListed({ id, officials }: { id: string; officials: readonly Official[] }): ReactNode {
  const t = useStrings(directoryStrings);
  const hasDraft = readDraft(draftFor(id)) !== undefined;
  const seeAll = { label: t('seeAll'), onPress: () => router.dismissTo('/officials') };
  return (
    <>
      <EmptyState icon="person-outline" title={t('gone')} action={hasDraft ? undefined : seeAll} />
      {hasDraft && (
        <OfficialChooser
          officials={officials}
          explanation={t('goneDraft')}
          action={t('continue')}
          onChoose={(chosen) => readdress(id, chosen)}
        />
      )}
    </>
  );
}

export function OfficialScreen(): ReactNode {
  const t = useStrings(directoryStrings);
  const { id, unsure } = useLocalSearchParams<{ id: string; unsure?: string }>();
  const { label } = useFeature('officials');
  const query = useOfficials();
  const [outcome, setOutcome] = useState<Receipt | 'queued'>();
  const official = query.data?.find((candidate) => candidate.id === id);
  const header = { title: official?.name ?? label, back: '/officials' };

  // In place, since a browser that is offline may be unable to fetch another route.
  if (outcome === 'queued') return <MessagesScreen />;
  if (outcome) {
    return (
      <Screen key={outcome.id} {...header}>
        <MessageSent receipt={outcome} />
      </Screen>
    );
  }
  return (
    <Screen {...header}>
      <QueryView query={query}>
        {(officials) => {
          if (!official)
            return query.isFetchedAfterMount ? (
              <NoLongerListed id={id} officials={officials} />
            ) : (
              <Skeleton />
            );
          return (
            <>
              {unsure ? (
                <>
                  <StreetProblemRow />
                  <Banner tone="neutral" text={t('firstContact', { name: official.name })} />
                </>
              ) : null}
              <BeforeWriting
                official={official}
                cover={officials.find((other) => other.id === official.coverId)}
              />
              <MessageForm key={id} official={official} onDone={setOutcome} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
