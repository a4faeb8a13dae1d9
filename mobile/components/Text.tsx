import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColourName } from '@/constants/theme';
import { typography, type TextVariant } from '@/constants/typography';
import { useColours } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  centred?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', colour = 'text', centred, grow, style, ...rest }: Props): ReactNode {
  const color = useColours()[colour];
  return (
    <NativeText
      style={[faces[variant], styles.text, { color }, centred && styles.centred, grow && styles.grow, style]}
      {...rest}
    />
  );
}

/** A section's title. The screen's own is level 1. */
export function Heading({ level = 2, style, ...rest }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return (
    <Text role="heading" aria-level={level} variant="strong" style={[styles.heading, style]} {...rest} />
  );
}

const faces = StyleSheet.create(typography);
const styles = StyleSheet.create({
  // In a browser, centred text would be as wide as its longest word, even past the window.
  text: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
  // In a browser, text in a row would be as wide as its longest word, such as an e-mail address.
  grow: { flex: 1, minWidth: 0 },
  // A title is given the focus so that it is read out. It is no control, so it shows no ring.
  heading: { outlineStyle: 'solid', outlineWidth: 0 },
});
