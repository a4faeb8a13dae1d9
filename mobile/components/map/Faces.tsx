import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Pin } from './PinMap';

export function PinFace({ icon = 'location', tone = 'action' }: Pick<Pin, 'icon' | 'tone'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.disc, { backgroundColor: useColours()[tone] }]}>
        <Icon name={icon} size={18} colour="onAction" />
      </View>
    </View>
  );
}

export function ClusterFace({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={styles.halo} />
      <View style={[styles.disc, styles.cluster]}>
        <Text variant="pill" colour="onAction" allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function HereFace(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={styles.halo} />
      <View style={[styles.disc, styles.here]} />
    </View>
  );
}

export function TownHallFace(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.disc, styles.townHall]}>
        <Icon name="business" size={14} colour="neutral" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.surface,
    boxShadow: `0 1px 3px ${colours.scrim}`,
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colours.action,
    opacity: 0.22,
  },
  cluster: { borderWidth: 0, backgroundColor: colours.action },
  count: { fontSize: 13, lineHeight: 16 },
  here: { width: 18, height: 18, borderWidth: 3, backgroundColor: colours.action },
  townHall: { width: 26, height: 26, borderRadius: radius.tiny, backgroundColor: colours.surface },
}));
