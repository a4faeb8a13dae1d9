import type { HistoryEntry } from '@belfry/core/config/staffApi';
import type { ReactNode } from 'react';
import { Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { draftStrings } from './strings';
import { useLines } from './useLines';

/** Who changed what, and when. */
export function RevisionCard({ entry, trailing }: { entry: HistoryEntry; trailing?: ReactNode }): ReactNode {
  const t = useStrings(draftStrings);
  const { revision, author, publishedAt, restoredFrom, changed } = entry;
  const when = useFormats().dateTime(publishedAt, 'long');
  const lines = useLines()(changed);
  const isFirst = revision === 0;
  const title = t('revision', { revision });
  return (
    <Row
      role="group"
      aria-label={title}
      title={title}
      subtitle={[
        isFirst ? when : t('byline', { author: author ?? t('formerColleague'), when }),
        restoredFrom !== null && t('restoredFrom', { revision: restoredFrom }),
      ]}
      trailing={trailing}
    >
      <Stack gap={2}>
        {(lines.length > 0 ? lines : [t(isFirst ? 'installed' : 'nothingChanged')]).map((line, index) => (
          <Text key={index} variant="small">
            {line}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}
