import type { ReactNode } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { Card } from './Card';
import { Text } from './Text';

const strings = defineStrings('reference', {
  en: { yours: 'Your reference' },
  fr: { yours: 'Votre référence' },
});

/** The reference of what a resident has just sent, read out at once. */
export function Reference({ value }: { value: string }): ReactNode {
  const t = useStrings(strings);
  return (
    <Card role="alert">
      <Text variant="caption" colour="muted" centred>
        {t('yours')}
      </Text>
      <Text variant="display" centred selectable>
        {value}
      </Text>
    </Card>
  );
}
