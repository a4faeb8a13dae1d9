import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius } from '@/constants/layout';
import type { ColourName, Tone } from '@/constants/theme';
import { typography, type TextVariant } from '@/constants/typography';
import { useColours } from '@/hooks/useTheme';
import { useIsCramped } from '@/hooks/useWindow';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon that the server or a manifest names. One that this app lacks gets a neutral stand-in. */
export const iconNamed = (name: string): IconName =>
  name in Ionicons.glyphMap ? (name as IconName) : 'apps-outline';

/** Decoration: the control or text beside it carries the meaning. It holds its room while the font loads. */
export function Icon({
  name,
  size = 20,
  colour = 'action',
}: {
  name: IconName;
  size?: number;
  colour?: ColourName;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.centred, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={useColours()[colour]} />
    </View>
  );
}

/** An icon in a row, level with the first line of the text `beside` it. */
export function LineIcon({
  beside,
  ...icon
}: ComponentProps<typeof Icon> & { beside: TextVariant }): ReactNode {
  const height = typography[beside].lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={[styles.centred, styles.top, { height }]}>
      <Icon {...icon} />
    </View>
  );
}

export function IconSquare({
  name,
  tone = 'action',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.centred,
        { width: size, height: size, borderRadius: size > 48 ? radius.large : radius.small, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} colour={tone} />
    </View>
  );
}

/** The square beside a card's text, which gives up its room when the words need it. */
export function CardIcon(props: ComponentProps<typeof IconSquare>): ReactNode {
  return useIsCramped() ? null : <IconSquare {...props} />;
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  top: { alignSelf: 'flex-start' },
});
