import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

/** Tells a screen reader what others can see happen. Render it before there is a text, or a browser says nothing. */
export function Announcement({ text }: { text: string | undefined }): ReactNode {
  useAnnouncement(text);
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" style={styles.unseen}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
