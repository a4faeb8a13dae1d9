import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Moves the focus within a group. It chooses nothing, since a choice may close a sheet or leave the screen. */
function followArrow(event: KeyboardEvent, role: 'radio' | 'tab'): void {
  const step = STEPS[event.key];
  const group = event.currentTarget.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group || event.altKey || event.metaKey) return;
  event.preventDefault();
  const options = Array.from(group.querySelectorAll<HTMLElement>(`[role=${role}]`));
  options
    .at((options.findIndex((option) => option === event.currentTarget) + step) % options.length)
    ?.focus();
}

/** Whatever can be tapped: it has a role, shows that it is pressed, and answers to Enter and Space. */
export function Touchable({ role = 'button', style, disabled, onPress, ...rest }: TouchableProps): ReactNode {
  // In the browser, Pressable gives Space to buttons only, and the arrows to nothing.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (role === 'radio' || role === 'tab') followArrow(event, role);
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.ring, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...{ onKeyDown }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Set off from the control, the focus ring shows on a filled button too.
  ring: { outlineOffset: 2 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
