import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTown } from '@/hooks/useConfig';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Picture } from './Picture';

/** The town's crest, or a town hall until it has one. */
export function Crest({ size = 48 }: { size?: number }): ReactNode {
  const styles = useStyles();
  const { crestUrl } = useTown();
  const square = { width: size, height: size };
  if (crestUrl) {
    return (
      <View style={[styles.plate, square]}>
        <Picture url={crestUrl} thumbnail contentFit="contain" style={styles.crest} />
      </View>
    );
  }
  return (
    <View style={[styles.disc, square]}>
      <Icon name="business" size={size / 2} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  // Crests are drawn for white paper and stored on white, so in dark mode too they get a white plate.
  plate: { padding: 3, borderRadius: 10, backgroundColor: colours.onHero },
  crest: { flex: 1, borderRadius: 7, backgroundColor: 'transparent' },
  disc: {
    borderRadius: '50%',
    backgroundColor: colours.actionTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
