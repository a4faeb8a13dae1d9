import { idea } from '@belfry/core/ideas/api';
import { getProposal, listProposals } from '@belfry/core/ideas/staffApi';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { Inbox } from '@/components/staff/Inbox';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { IdeaPill, useIdeaCaption } from '../IdeaCard';
import { ReviewForm } from './ReviewForm';
import { ideasStaffStrings } from './strings';

export function IdeasInbox(): ReactNode {
  const t = useStrings(ideasStaffStrings);
  const captionOf = useIdeaCaption();
  return (
    <Inbox
      list={listProposals}
      find={getProposal}
      toolbar={<ImportExport feature="ideas" only="export" />}
      filters={idea.shape.status.options.map((value) => ({
        value,
        label: t(`filter.${value}`),
        empty: t(`empty.${value}`),
      }))}
      emptyHint={t('emptyHint')}
      row={(proposal) => ({ title: proposal.title, subtitle: captionOf(proposal) })}
      header={(proposal) => ({
        title: proposal.title,
        subtitle: captionOf(proposal),
        actions: <IdeaPill status={proposal.status} />,
      })}
      detail={(proposal) => (
        <>
          <Card>
            <Text selectable>{proposal.body}</Text>
          </Card>
          <ReviewForm idea={proposal} />
        </>
      )}
    />
  );
}
