import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

// A phone moves its screen reader to a new screen by itself. A browser leaves the focus on what was pressed, or
// drops it when that goes, and so says nothing.

type ViewRef = RefObject<View | null>;

const IN_BROWSER = Platform.OS === 'web';

const elementOf = (ref: ViewRef): HTMLElement | null =>
  IN_BROWSER ? (ref.current as unknown as HTMLElement | null) : null;

function focusHeading(within: HTMLElement | null): void {
  const heading = within?.querySelector<HTMLElement>('[role=heading]');
  heading?.setAttribute('tabindex', '-1');
  heading?.focus();
}

/** When a sheet or a pane closes with the focus inside it, gives that back to the control that opened it. */
export function useFocusReturn(): void {
  const [opener] = useState(() => (IN_BROWSER ? (document.activeElement as HTMLElement | null) : null));
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}

/** Moves the focus to the view's first heading. */
export function useHeadingFocus(wanted: boolean): ViewRef {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (wanted) focusHeading(elementOf(ref));
  }, [wanted]);
  return ref;
}

/** When a view moves on to another step, whose fields do not take the focus, its heading does. */
export function useStepFocus(step: string): ViewRef {
  const ref = useRef<View>(null);
  const shown = useRef(step);
  useEffect(() => {
    const view = elementOf(ref);
    if (shown.current !== step && view && !view.contains(document.activeElement)) focusHeading(view);
    shown.current = step;
  }, [step]);
  return ref;
}

/** When the control that has the focus disables itself, the view around it takes the focus. */
export function useFocusFallback(hasDisabledControl: boolean): ViewRef {
  const ref = useRef<View>(null);
  const hadFocus = useRef(false);
  useEffect(() => {
    const view = elementOf(ref);
    if (!view) return;
    if (hasDisabledControl && hadFocus.current && document.activeElement?.matches('body, :disabled')) {
      view.setAttribute('tabindex', '-1');
      view.focus({ preventScroll: true });
    }
    const remember = (): void => void (hadFocus.current = view.contains(document.activeElement));
    document.addEventListener('focusin', remember);
    return () => document.removeEventListener('focusin', remember);
  }, [hasDisabledControl]);
  return ref;
}

/** When an action's `outcome` has removed the control that had the focus, the view's heading takes it. */
export function useFocusAfter(outcome: number | null): ViewRef {
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = elementOf(ref);
    if (outcome !== null && view && document.activeElement === document.body) focusHeading(view);
  }, [outcome]);
  return ref;
}

/** A screen opens on its title, and is found again on the control by which it was left. */
export function useScreenFocus(): ViewRef {
  const ref = useRef<View>(null);
  const leftBy = useRef<HTMLElement>(null);
  useFocusReturn();
  useFocusEffect(
    useCallback(() => {
      const screen = elementOf(ref);
      if (!screen) return;
      leftBy.current?.focus({ preventScroll: true });
      if (!screen.contains(document.activeElement)) focusHeading(screen);
      const remember = ({ target }: Event): void => void (leftBy.current = target as HTMLElement);
      screen.addEventListener('focusin', remember);
      return () => screen.removeEventListener('focusin', remember);
    }, []),
  );
  return ref;
}
