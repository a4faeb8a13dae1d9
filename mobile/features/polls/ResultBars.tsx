import type { PollResults } from '@belfry/core/polls/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Heading, Text } from '@/components/Text';
import { radius } from '@/constants/layout';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { pollStrings } from './strings';

interface Props {
  results: PollResults;
  maxChoices: number;
  myOptionIds?: readonly string[] | null;
}

export function ResultBars({ results, maxChoices, myOptionIds }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(pollStrings);
  const formats = useFormats();
  const counted = (what: 'voters' | 'votes', count: number): string =>
    t(what, { count, number: formats.number(count) });
  return (
    <Card style={styles.card}>
      <Inline wrap spread>
        <Heading>{t('results')}</Heading>
        <Pill label={counted('voters', results.voters)} />
      </Inline>
      {results.options.map(({ id, label, count, percent }) => (
        <Stack key={id} gap={4} role="group" aria-label={label}>
          <Inline gap={12}>
            <Text grow>{label}</Text>
            <Text variant="strong">{t('percent', { percent })}</Text>
          </Inline>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <Inline wrap spread>
            <Text variant="caption" colour="muted">
              {counted('votes', count)}
            </Text>
            {myOptionIds?.includes(id) && (
              <Text variant="pill" colour="action">
                {t('mine')}
              </Text>
            )}
          </Inline>
        </Stack>
      ))}
      <Text variant="caption" colour="muted">
        {t(maxChoices > 1 ? 'ofVotersMany' : 'ofVoters')} {t('informal')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { gap: 14 },
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colours.neutralTint },
  bar: { height: 10, borderRadius: radius.pill, backgroundColor: colours.action },
}));
