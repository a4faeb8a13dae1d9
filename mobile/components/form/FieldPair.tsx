import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/hooks/useWindow';
import { Inline } from '../Layout';

/** Short fields that belong together, such as a start and an end: side by side where there is room. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = 150 * useTextScale();
  return (
    <Inline wrap gap={12} style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
