import type { Entry } from '@belfry/core/officials/conversation';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { StoredAttachment } from './StoredAttachment';
import { threadStrings } from './strings';

interface Props {
  entry: Entry;
  /** The reader's side of the conversation is tinted, on the right. */
  reader: 'resident' | 'town';
  senderName?: string | null;
}

export function Bubble({ entry, reader, senderName }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(threadStrings);
  const formats = useFormats();
  const byResident = entry.author === 'resident';
  const own = byResident === (reader === 'resident');
  const isNote = entry.kind === 'note';
  const resident = own ? t('you') : (senderName ?? t('resident'));
  const author = byResident ? resident : (entry.authorName ?? t('team'));
  return (
    <Card style={[styles.bubble, isNote ? styles.note : own ? styles.own : styles.other]}>
      {entry.kind === 'phone' && <Fact icon="call-outline" text={t('phone')} />}
      {entry.body ? <Text selectable>{entry.body}</Text> : null}
      {entry.attachments.length > 0 && (
        <Inline wrap>
          {entry.attachments.map((file) => (
            <StoredAttachment key={file.id} file={file} />
          ))}
        </Inline>
      )}
      <Text variant="caption" colour={isNote ? 'warning' : 'neutral'}>
        {[isNote && t('note'), author, formats.dateTime(entry.createdAt)].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  bubble: { maxWidth: '90%', paddingVertical: 12, gap: 6 },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colours.actionTint,
    borderColor: colours.actionTint,
    borderBottomRightRadius: 4,
  },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  note: { maxWidth: '100%', backgroundColor: colours.warningTint, borderColor: colours.warningTint },
}));
