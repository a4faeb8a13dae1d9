import { isUsable } from '@belfry/core/config/availability';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTextScale } from '@/hooks/useWindow';
import type { Summary } from '@/registry/extension';
import { extensions } from '@/registry/extensions';
import { Card } from '../Card';
import { Inline } from '../Layout';
import { Text } from '../Text';
import type { Tile } from './useTiles';

const MOST_CARDS = 2;

interface Source {
  key: string;
  useSummary(): Summary | null;
}

const sources: readonly Source[] = extensions
  .flatMap(({ summaries = {} }) => Object.entries(summaries))
  .map(([key, useSummary]) => ({ key, useSummary }));

function SummaryCard({ label, value, detail, href }: Summary): ReactNode {
  const flexBasis = 130 * useTextScale();
  return (
    <Card style={[styles.card, { flexBasis }]} onPress={() => router.navigate(href)}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text variant="strong" numberOfLines={2}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" colour="muted" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

// Only its hook knows whether a feature has a card, so each source renders the next with the room that is left.
const cardsFrom = ([source, ...rest]: readonly Source[], room: number): ReactNode =>
  source && room > 0 && <CardAndRest key={source.key} source={source} rest={rest} room={room} />;

function CardAndRest(props: { source: Source; rest: readonly Source[]; room: number }): ReactNode {
  const { useSummary } = props.source;
  const summary = useSummary();
  return (
    <>
      {summary && <SummaryCard {...summary} />}
      {cardsFrom(props.rest, summary ? props.room - 1 : props.room)}
    </>
  );
}

/** The cards of the first two tiles that have something to say. */
export function SummaryCards({ tiles }: { tiles: readonly Tile[] }): ReactNode {
  const inOrder = tiles
    .filter((tile) => isUsable(tile.availability))
    .flatMap((tile) => sources.filter((source) => source.key === tile.key));
  return (
    <Inline wrap gap={12} style={styles.cards}>
      {cardsFrom(inOrder, MOST_CARDS)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
