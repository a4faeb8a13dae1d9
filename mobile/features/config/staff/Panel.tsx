import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Text';

/** One part of a long form. */
export function Panel({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card style={styles.panel}>
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { padding: 16, gap: 14 } });
