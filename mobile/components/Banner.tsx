import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColours } from '@/hooks/useTheme';
import { Button } from './Button';
import { LineIcon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const icons: Record<Tone, IconName> = {
  action: 'information-circle-outline',
  neutral: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  bad: 'alert-circle-outline',
};

export interface Action {
  label: string;
  onPress(): void;
  busy?: boolean;
}

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** Something to know before going on. A `bad` or `good` one is read out at once. */
export function Banner({ text, tone = 'action', icon = icons[tone], action }: Props): ReactNode {
  const backgroundColor = useColours()[`${tone}Tint`];
  useAnnouncement(tone === 'bad' || tone === 'good' ? text : undefined);
  return (
    <Stack gap={8} role={tone === 'bad' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor }]}>
      <Inline gap={12}>
        <LineIcon beside="small" name={icon} colour={tone} />
        <Text variant="small" grow>
          {text}
        </Text>
      </Inline>
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.medium, padding: 14 },
  action: { alignSelf: 'flex-end' },
});
