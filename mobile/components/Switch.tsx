import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { LineIcon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string | null;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function Caption({ label, hint }: Pick<Props, 'label' | 'hint'>): ReactNode {
  return (
    <Stack gap={2} grow>
      <Text>{label}</Text>
      {hint ? (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** A labelled switch whose whole row can be tapped. `bare` shows the switch alone, and the label only names it. */
export function Switch({
  label,
  hint,
  value,
  onChange,
  disabled,
  bare,
}: Props & { bare?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={bare ? label : undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!bare && <Caption label={label} hint={hint} />}
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const marks = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
} as const;

/** A labelled checkbox, or one radio button of a group. */
export function Check({
  label,
  hint,
  value,
  onChange,
  disabled,
  role = 'checkbox',
}: Props & { role?: keyof typeof marks }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Inline gap={12} grow>
        <LineIcon
          beside="body"
          name={marks[role][value ? 1 : 0]}
          size={24}
          colour={value ? 'action' : 'muted'}
        />
        <Caption label={label} hint={hint} />
      </Inline>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radius.tiny,
  },
  track: { width: 46, height: 28, padding: 3, borderRadius: radius.pill, backgroundColor: colours.outline },
  on: { backgroundColor: colours.action, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colours.surface },
}));
