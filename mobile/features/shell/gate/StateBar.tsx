import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { GUTTER } from '@/constants/layout';
import type { Feature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useColours } from '@/hooks/useTheme';
import { gateStrings } from './strings';

/** Above a screen that residents cannot open: a staff preview, or a form kept open for what it holds. */
export function StateBar({ feature: { availability, setting } }: { feature: Feature }): ReactNode {
  const t = useStrings(gateStrings);
  const tone = availability === 'preview' ? 'action' : 'warning';
  const backgroundColor = useColours()[`${tone}Tint`];
  if (availability === 'on') return null;
  const reason = availability === 'paused' && setting?.pauseReason;
  return (
    <Inline role="status" aria-live="polite" style={[styles.bar, { backgroundColor }]}>
      <Icon
        name={availability === 'preview' ? 'eye-outline' : 'pause-circle-outline'}
        size={18}
        colour={tone}
      />
      <Text variant="tile" colour={tone} style={styles.text}>
        {[t(`${availability}Bar`), reason].filter(Boolean).join('\n')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingVertical: 8, paddingHorizontal: GUTTER },
  text: { flexShrink: 1 },
});
