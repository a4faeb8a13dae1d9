import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Stack } from './Layout';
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

/** Fills a screen that has nothing to list, or only one thing to say. */
export function EmptyState({
  title,
  hint,
  icon = 'file-tray-outline',
  tone,
  action,
  children,
}: EmptyProps): ReactNode {
  return (
    <Stack style={styles.empty}>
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
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingVertical: 40,
    paddingHorizontal: 8,
  },
});
