import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';
import { Text } from './Text';

/** A status or a count. In a column, wrap it in `Inline` so that it keeps its own width. */
export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: useColours()[`${tone}Tint`] }]}>
      <Text variant="pill" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.small, paddingHorizontal: 10, paddingVertical: 4, maxWidth: '100%' },
});
