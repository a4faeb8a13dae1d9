import type { ReactNode } from 'react';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  checked: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

/** On its own, a filter that is on or off. */
export function Chip({ label, checked, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      {checked && role === 'checkbox' && <Icon name="checkmark" size={16} colour="onAction" />}
      <Text variant="label" colour={checked ? 'onAction' : 'neutral'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One choice among a few. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    flexDirection: 'row',
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colours.action, borderColor: colours.action },
  label: { flexShrink: 1, minWidth: 0 },
}));
