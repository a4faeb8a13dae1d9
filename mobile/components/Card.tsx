import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

export interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'aria-label' | 'role'> {
  ref?: Ref<View>;
  onPress?(): void;
  /** The item that is open in the other pane. */
  selected?: boolean;
}

/** A card that can be pressed must hold no other control. */
export function Card({ onPress, selected, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const all = [styles.card, selected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} aria-current={selected} style={all} {...rest} />
  ) : (
    <View style={all} {...rest} />
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    backgroundColor: colours.surface,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colours.border,
    padding: 14,
    gap: 8,
  },
  selected: { borderColor: colours.action, boxShadow: `inset 3px 0 0 ${colours.action}` },
}));
