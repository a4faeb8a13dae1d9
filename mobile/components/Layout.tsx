import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  grow?: boolean;
}

/** Children one below the other. */
export function Stack({ gap = 12, grow, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;
}

/** Children side by side. With `wrap`, they move to the next line when text is long or large. */
export function Inline({
  gap = 8,
  grow,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.inline,
        { gap },
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
});
