import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useColours } from '@/hooks/useTheme';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactNode {
  const colours = useColours();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH_TARGET + 2,
        padding: '0 12px',
        border: `1px solid ${colours.outline}`,
        borderRadius: radius.small,
        background: colours.surface,
        color: colours.text,
        colorScheme,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
