import { useContext, type ReactNode } from 'react';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useColours } from '@/hooks/useTheme';
import { FieldNote } from './fieldNote';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactNode {
  const colours = useColours();
  const { id, invalid } = useContext(FieldNote);
  return (
    <input
      type={mode}
      aria-label={label}
      aria-describedby={id}
      aria-invalid={invalid}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH_TARGET + 2,
        padding: '10px 12px',
        border: `1px solid ${invalid ? colours.bad : colours.outline}`,
        borderRadius: radius.small,
        background: colours.surface,
        color: colours.text,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
