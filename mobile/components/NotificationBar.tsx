import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, GUTTER } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { notificationStrings } from '@/services/notifications/strings';
import { openNotification } from '@/services/notifications/taps';
import { useNoteInPage } from '@/store/noteStore';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Where a browser shows a notification: above the screen, covering nothing. Phones have the system's own. */
export function NotificationBar(): ReactNode {
  const styles = useStyles();
  const t = useStrings(notificationStrings);
  const { note } = useNoteInPage();
  if (!note) return null;
  return (
    <View role="status" aria-label={t('notification')} style={styles.bar}>
      <Inline gap={0} style={styles.column}>
        <Touchable aria-label={t('view')} onPress={() => openNotification(note)} style={styles.note}>
          <Icon name="notifications" />
          <Stack gap={0} grow>
            <Text variant="button" numberOfLines={2}>
              {note.title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {note.body}
            </Text>
          </Stack>
        </Touchable>
        <IconButton
          icon="close"
          label={t('dismiss')}
          onPress={() => useNoteInPage.setState({ note: null })}
        />
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { backgroundColor: colours.actionTint },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  note: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
}));
