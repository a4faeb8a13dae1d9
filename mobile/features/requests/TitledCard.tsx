import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Heading, Text } from '@/components/Text';

/** It shows nothing when it has no text. */
export function TitledCard({ title, text }: { title: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Card>
      <Heading>{title}</Heading>
      <Text variant="small" selectable>
        {text}
      </Text>
    </Card>
  );
}
