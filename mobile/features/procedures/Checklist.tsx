import type { Procedure } from '@belfry/core/procedures/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Check } from '@/components/Switch';
import { Heading, Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { ProgressPill } from './ProgressPill';
import { proceduresStrings } from './strings';
import { setTicked, untickAll, useChecklist } from './ticksStore';

export function Checklist({ procedure }: { procedure: Procedure }): ReactNode {
  const t = useStrings(proceduresStrings);
  const items = useChecklist(procedure);
  if (items.length === 0) return null;
  return (
    <Card>
      <Inline wrap spread style={styles.title}>
        <Heading>{t('checklist')}</Heading>
        <ProgressPill procedure={procedure} />
      </Inline>
      {items.map(({ text, ticked }) => (
        <Check
          key={text}
          label={text}
          value={ticked}
          onChange={(value) => setTicked(procedure.id, text, value)}
        />
      ))}
      <Inline wrap spread>
        <Text variant="caption" colour="muted">
          {t('remembered')}
        </Text>
        {items.some((item) => item.ticked) && (
          <Button kind="plain" label={t('untick')} onPress={() => untickAll(procedure.id)} />
        )}
      </Inline>
    </Card>
  );
}

// As tall as the pill, so that the first tick does not move the list.
const styles = StyleSheet.create({ title: { minHeight: 24 } });
