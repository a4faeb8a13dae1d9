import type { Position } from '@belfry/core/geo/distance';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { services } from '@/services/services';
import { Banner } from '../Banner';
import type { IconName } from '../Icon';
import { onDemand } from '../onDemand';
import { locationStrings } from './strings';

export interface Pin extends Position {
  id: string;
  /** What a screen reader says. Put in it whatever the tone means. */
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export interface PinMapProps {
  /** Names the map: "Map of the defibrillators". */
  label: string;
  /** Memoise a long list: it is clustered again each time that it changes. */
  pins: readonly Pin[];
  /** The reader's position. The map centres on it while it is in town, and otherwise on the town hall. */
  here?: Position | null;
  /** Starts on the pins instead, as close as shows them all, and follows them if they all leave the view. */
  fit?: boolean;
  height?: number | 'fill';
  onOpen?(id: string): void;
  /** Makes it a picker: a tap gives a position. */
  onPlace?(position: Position): void;
}

const ClusteredMap = onDemand(async () => (await import('./ClusteredMap')).ClusteredMap);

export const hasMap = (): boolean => services().mapSurface !== undefined;

/** A map of clustered pins. Where the town has no map, a line that says so: keep the list on screen too. */
export function PinMap({ label, height = 240, ...props }: PinMapProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(locationStrings);
  const { mapSurface } = services();
  if (!mapSurface) return <Banner tone="neutral" icon="map-outline" text={t('noMap')} />;
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, height === 'fill' ? styles.fill : { height }]}
    >
      <ClusteredMap Surface={mapSurface} {...props} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.neutralTint,
  },
  fill: { flex: 1, minHeight: 240 },
}));
