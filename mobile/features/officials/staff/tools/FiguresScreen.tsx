import { exportFigures, getFigures, type OfficialFigures } from '@belfry/core/officials/staffApi';
import { addDays } from '@belfry/core/time/days';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useApiWhole } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { useTextScale } from '@/hooks/useWindow';
import { downloadFrom } from '@/services/files/download';
import { useAnswerDays } from '../../officials.service';
import { toolStrings } from './strings';

const PERIODS = [
  { label: 'lastMonth', days: 30 },
  { label: 'lastYear', days: 365 },
  { label: 'allTime', days: null },
] as const;

function FiguresCard({ figures }: { figures: OfficialFigures }): ReactNode {
  const t = useStrings(toolStrings);
  const formats = useFormats();
  const scale = useTextScale();
  const percent = (value: number): string => t('percent', { value });
  function duration(hours: number): string {
    if (hours < 1) return t('underAnHour');
    return hours < 48
      ? t('hours', { count: Math.round(hours) })
      : t('days', { count: Math.round(hours / 24) });
  }
  const cells = [
    { label: t('received'), value: figures.received, write: formats.number },
    { label: t('answered'), value: figures.answeredPercent, write: percent },
    { label: t('median'), value: figures.medianHours, write: duration },
    { label: t('helpful'), value: figures.helpfulPercent, write: percent },
  ];
  return (
    <Card role="group" aria-label={figures.name}>
      <Inline wrap>
        <Inline wrap style={[styles.part, { flexBasis: 240 * scale }]}>
          <Text variant="strong">{figures.name}</Text>
          {!figures.active && <Pill label={t('left')} />}
        </Inline>
        <Inline wrap style={[styles.part, { flexBasis: 440 * scale }]}>
          {cells.map(({ label, value, write }) => (
            <Stack key={label} gap={0} style={styles.part}>
              <Text variant="header" colour={figures.received > 0 ? 'text' : 'muted'}>
                {value === null ? '–' : write(value)}
              </Text>
              <Text variant="caption" colour="muted">
                {label}
              </Text>
            </Stack>
          ))}
        </Inline>
      </Inline>
    </Card>
  );
}

export function FiguresScreen(): ReactNode {
  const t = useStrings(toolStrings);
  const today = useToday();
  const answerDays = useAnswerDays();
  const [days, setDays] = useState<number | null>(365);
  const from = days === null ? undefined : addDays(today, 1 - days);
  const figures = useApiWhole(getFigures, { query: { from } }, { keepPrevious: true });
  const exportCsv = (): Promise<void> =>
    downloadFrom(exportFigures, { query: { from } }, `messages-${today}.csv`);
  return (
    <Screen
      title={t('figures')}
      back="/staff/messages"
      backInPane
      scroll={false}
      actions={<Button kind="secondary" icon="download-outline" label={t('export')} onPress={exportCsv} />}
    >
      <QueryList
        query={figures}
        keyOf={({ officialId }) => officialId}
        header={
          <Chips<number | null>
            label={t('period')}
            options={PERIODS.map((period) => ({ value: period.days, label: t(period.label) }))}
            value={days}
            onChange={setDays}
          />
        }
        empty={{ icon: 'stats-chart-outline', title: t('figuresEmpty'), hint: t('figuresHint') }}
        renderItem={(item) => <FiguresCard figures={item} />}
        footer={
          <Banner
            icon="time-outline"
            text={t('promise', { count: answerDays })}
            action={{ label: t('changePromise'), onPress: () => router.push('/staff/features/officials') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1 } });
