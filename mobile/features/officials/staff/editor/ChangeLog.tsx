import { listOfficialChanges, type OfficialChange } from '@belfry/core/officials/staffApi';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Heading, Text } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useApiPages } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { editorStrings } from './strings';

/** Who changed an official's address, handling or term. */
export function ChangeLog({ id }: { id: string }): ReactNode {
  const t = useStrings(editorStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const {
    data: changes,
    hasNextPage,
    fetchNextPage,
  } = useApiPages(listOfficialChanges, { params: { id }, query: { limit: 5 } });
  if (!changes?.length) return null;

  function describe({ field, before, after }: OfficialChange): string {
    if (field === 'email')
      return t('change_email', { before: before ?? t('none'), after: after ?? t('none') });
    if (field === 'handling') return t(after === 'personal' ? 'change_personal' : 'change_team');
    return t(after === 'true' ? 'change_returned' : 'change_left');
  }

  return (
    <Card>
      <Heading level={3}>{t('changeLog')}</Heading>
      {changes.map((change) => (
        <Text key={change.id} variant="small">
          {describe(change)}
          <Text
            variant="caption"
            colour="muted"
          >{` · ${change.actorName} · ${formats.dateTime(change.createdAt, 'long')}`}</Text>
        </Text>
      ))}
      {hasNextPage && <Button kind="plain" label={common('loadMore')} onPress={fetchNextPage} />}
    </Card>
  );
}
