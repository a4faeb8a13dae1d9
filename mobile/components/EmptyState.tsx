import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHeadingFocus } from '@/hooks/useFocus';
import type { Action } from './Banner';
import { Button } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Heading, Text } from './Text';

export interface EmptyProps {
  title: string;
  /** What to do next. */
  hint?: string | null;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or only one thing to say. A `good` one, a receipt, is read out. */
export function EmptyState({
  title,
  hint,
  icon = 'file-tray-outline',
  tone,
  action,
  children,
}: EmptyProps): ReactNode {
  const isReceipt = tone === 'good';
  useAnnouncement(isReceipt ? title : undefined);
  return (
    <View ref={useHeadingFocus(isReceipt)} style={styles.empty}>
      <IconSquare name={icon} tone={tone} size={72} />
      <Heading variant="header" centred>
        {title}
      </Heading>
      {hint ? (
        <Text variant="small" colour="muted" centred>
          {hint}
        </Text>
      ) : null}
      {children}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    gap: 12,
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingVertical: 40,
    paddingHorizontal: 8,
  },
});
