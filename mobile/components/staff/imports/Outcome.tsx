import type { ImportReport } from '@belfry/core/imports/staffApi';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useColours } from '@/hooks/useTheme';
import { useTextScale } from '@/hooks/useWindow';
import { Button } from '../../Button';
import { Inline, Stack } from '../../Layout';
import { Heading, Text } from '../../Text';
import { importStrings } from './strings';

const COUNTS = [
  ['created', 'good'],
  ['updated', 'action'],
  ['leftOut', 'bad'],
] as const;

export function Counts({ report }: { report: ImportReport }): ReactNode {
  const t = useStrings(importStrings);
  const colours = useColours();
  const formats = useFormats();
  const flexBasis = 84 * useTextScale();
  return (
    <Inline wrap role="status">
      {COUNTS.map(([key, toneOfAny]) => {
        const tone = report[key] > 0 ? toneOfAny : 'neutral';
        return (
          <Stack
            key={key}
            gap={0}
            style={[styles.count, { flexBasis, backgroundColor: colours[`${tone}Tint`] }]}
          >
            <Text variant="display" colour={tone}>
              {formats.number(report[key])}
            </Text>
            <Text variant="caption" colour={tone}>
              {t(key)}
            </Text>
          </Stack>
        );
      })}
    </Inline>
  );
}

const LINES_AT_FIRST = 10;

interface LinesProps {
  title: string;
  lines: readonly { line: number; text: string }[];
  /** When `lines` are only the first of so many. */
  total?: number;
}

function Lines({ title, lines, total = lines.length }: LinesProps): ReactNode {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const [shown, setShown] = useState(LINES_AT_FIRST);
  if (lines.length === 0) return null;
  return (
    <Stack gap={6}>
      <Heading level={3}>{title}</Heading>
      {lines.slice(0, shown).map(({ line, text }, index) => (
        <Text key={index} variant="small" selectable>
          <Text variant="label" colour="muted">{`${t('line', { line })}  `}</Text>
          {text}
        </Text>
      ))}
      {lines.length > shown && (
        <Button kind="plain" label={common('loadMore')} onPress={() => setShown(shown * 10)} />
      )}
      {total > lines.length && (
        <Text variant="small" colour="muted">
          {t('andMore', { number: formats.number(total - lines.length) })}
        </Text>
      )}
    </Stack>
  );
}

/** Each problem with its line, then the first items as they were read. */
export function Details({ report }: { report: ImportReport }): ReactNode {
  const t = useStrings(importStrings);
  const problems = report.problems.map((problem) => ({ ...problem, text: problem.message }));
  return (
    <>
      <Lines title={t('leftOut')} lines={problems.filter(({ leftOut }) => leftOut)} />
      <Lines title={t('toCheck')} lines={problems.filter(({ leftOut }) => !leftOut)} />
      <Lines
        title={t('created')}
        lines={report.samples.filter(({ isNew }) => isNew)}
        total={report.created}
      />
      <Lines
        title={t('updated')}
        lines={report.samples.filter(({ isNew }) => !isNew)}
        total={report.updated}
      />
    </>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, borderRadius: radius.medium, padding: 12 } });
