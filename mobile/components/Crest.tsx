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
  if (crestUrl)
    return <Picture url={crestUrl} thumbnail contentFit="contain" style={[styles.crest, square]} />;
  return (
    <View style={[styles.disc, square]}>
      <Icon name="business" size={size / 2} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  crest: { borderRadius: 8, backgroundColor: 'transparent' },
  disc: {
    borderRadius: '50%',
    backgroundColor: colours.actionTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
