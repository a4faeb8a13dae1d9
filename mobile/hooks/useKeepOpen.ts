import { createContext, useContext, useEffect } from 'react';

/** Given by a feature's gate: holds its screen open, and returns how to let go. */
export const HoldOpen = createContext<(() => () => void) | null>(null);

/** While this is true, the screen stays when its feature is paused or switched off, so that nothing typed is lost. */
export function useKeepOpen(unsent: boolean): void {
  const hold = useContext(HoldOpen);
  useEffect(() => (unsent ? hold?.() : undefined), [hold, unsent]);
}
