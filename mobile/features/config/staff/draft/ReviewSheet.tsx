import { listRevisions } from '@belfry/core/config/staffApi';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { Heading, Text } from '@/components/Text';
import { useApiPages } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { toApiError } from '@/services/apiError';
import { ChangeCard } from './ChangeCard';
import { useInsights, usePublishing } from './draft.service';
import { useEditor } from './editor';
import { RevisionCard } from './RevisionCard';
import { draftStrings } from './strings';

function Overtaken({ since }: { since: number }): ReactNode {
  const t = useStrings(draftStrings);
  return (
    <>
      <Banner tone="warning" text={t('overtaken')} />
      <Heading level={3}>{t('theirChanges')}</Heading>
      <QueryView query={useApiPages(listRevisions)}>
        {(history) =>
          history
            .filter(({ revision }) => revision > since)
            .map((entry) => <RevisionCard key={entry.revision} entry={entry} />)
        }
      </QueryView>
      <Heading level={3}>{t('yourChanges')}</Heading>
    </>
  );
}

export function ReviewSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useStrings(draftStrings);
  const { draft, differences, overtaken, mistaken, catchUp } = useEditor();
  const insightOf = useInsights();
  const publishing = usePublishing(t('published'));
  const failure = publishing.error && toApiError(publishing.error);
  return (
    <Sheet title={t('review')} onClose={onClose}>
      {overtaken && <Overtaken since={draft.revision} />}
      {differences.map((difference) => (
        <ChangeCard key={difference.key} difference={difference} insight={insightOf(difference.key)} />
      ))}
      {failure && failure.code !== 'stale_revision' && (
        <Banner tone="bad" text={Object.values(failure.fields)[0] ?? failure.message} />
      )}
      {mistaken && <Banner tone="bad" text={t('mistaken')} />}
      {overtaken ? (
        <Button label={t('carryOver')} onPress={catchUp} />
      ) : (
        <>
          <Text variant="caption" colour="muted">
            {t('publishHint')}
          </Text>
          <Button
            label={t('publish')}
            disabled={mistaken}
            busy={publishing.isPending}
            onPress={() => publishing.mutate(draft)}
          />
        </>
      )}
    </Sheet>
  );
}
