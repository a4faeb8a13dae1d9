import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useIsCramped, useRoom, useTextScale } from '@/hooks/useWindow';
import { Icon } from '../Icon';
import { Inline } from '../Layout';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { homeStrings } from './strings';
import { openArrange, openTile, type Tile } from './useTiles';

/** With less room, a third of the screen no longer holds a word like "Défibrillateurs". */
const THREE_COLUMNS_FROM = 315;

function TileButton({ tile, asRow }: { tile: Tile; asRow: boolean }): ReactNode {
  const styles = useStyles();
  const height = 40 + 26 * useTextScale();
  const { label, mark, availability, setting } = tile;
  const icon = <Icon name={tile.icon} size={28} colour={availability === 'paused' ? 'muted' : 'action'} />;
  return (
    <Touchable
      role={setting?.url ? 'link' : 'button'}
      aria-label={mark ? `${label}, ${mark.label}` : label}
      onPress={() => openTile(tile)}
      onLongPress={openArrange}
      style={styles.tile}
    >
      {asRow ? (
        <Inline gap={12} style={[styles.face, styles.row]}>
          {icon}
          <Inline grow wrap spread gap={4}>
            <Text variant="tile" selectable={false}>
              {label}
            </Text>
            {mark && <Pill {...mark} />}
          </Inline>
        </Inline>
      ) : (
        <>
          <View style={[styles.face, { height }]}>
            {icon}
            {mark && (
              <View style={styles.mark}>
                <Pill {...mark} />
              </View>
            )}
          </View>
          <Text variant="tile" centred selectable={false}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** Three columns; as text grows, two, and then a row for each tile. */
export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactNode {
  const styles = useStyles();
  const t = useStrings(homeStrings);
  const asRows = useIsCramped();
  const cell = useRoom() >= THREE_COLUMNS_FROM ? styles.third : styles.half;
  return (
    <View role="list" aria-label={t('yourServices')} style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.key} role="listitem" style={asRows ? styles.whole : cell}>
          <TileButton tile={tile} asRow={asRows} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, rowGap: 14 },
  third: { width: '33.33%' },
  half: { width: '50%' },
  whole: { width: '100%' },
  tile: { gap: 6, borderRadius: radius.medium },
  face: {
    marginHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  row: { padding: 14 },
  mark: { position: 'absolute', top: -8, right: -5 },
}));
