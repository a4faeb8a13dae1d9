import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** Whatever can be tapped: it has a role, shows that it is pressed, and answers to Enter and Space. */
export function Touchable({ role = 'button', style, disabled, onPress, ...rest }: TouchableProps): ReactNode {
  // In the browser, Pressable gives Space to buttons only.
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...{ onKeyDown }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
