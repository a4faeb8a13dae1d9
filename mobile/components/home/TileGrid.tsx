import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useScaleThatFits, useTextScale } from '@/hooks/useWindow';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { homeStrings } from './strings';
import { openArrange, openTile, type Tile } from './useTiles';

/** From this text size, a third of a phone's width no longer holds a word like "Défibrillateurs". */
const TWO_COLUMNS_FROM = 1.2;

function TileButton({ tile }: { tile: Tile }): ReactNode {
  const styles = useStyles();
  const { label, icon, mark, availability, setting } = tile;
  return (
    <Touchable
      role={setting?.url ? 'link' : 'button'}
      aria-label={mark ? `${label}, ${mark.label}` : label}
      onPress={() => openTile(tile)}
      onLongPress={openArrange}
      style={styles.tile}
    >
      <View style={[styles.face, { height: 40 + 26 * useTextScale() }]}>
        <Icon name={icon} size={28} colour={availability === 'paused' ? 'muted' : 'action'} />
        {mark && (
          <View style={styles.mark}>
            <Pill {...mark} />
          </View>
        )}
      </View>
      <Text variant="tile" centred selectable={false} maxFontSizeMultiplier={useScaleThatFits(205)}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TileGrid({ tiles }: { tiles: readonly Tile[] }): ReactNode {
  const styles = useStyles();
  const t = useStrings(homeStrings);
  const cell = useTextScale() >= TWO_COLUMNS_FROM ? styles.half : styles.third;
  return (
    <View role="list" aria-label={t('yourServices')} style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.key} role="listitem" style={cell}>
          <TileButton tile={tile} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, rowGap: 14 },
  third: { width: '33.33%' },
  half: { width: '50%' },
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
  mark: { position: 'absolute', top: -8, right: -5 },
}));
