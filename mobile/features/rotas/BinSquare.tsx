import type { BinColour } from '@belfry/core/rotas/api';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { binPaints } from '@/constants/binColours';
import { radius } from '@/constants/layout';

export function BinSquare({ colour, icon }: { colour: BinColour; icon: IconName }): ReactNode {
  const { ground, ink } = binPaints[colour];
  return (
    <View aria-hidden style={[styles.square, { backgroundColor: ground }]}>
      <Ionicons name={icon} size={22} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 44,
    height: 44,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
