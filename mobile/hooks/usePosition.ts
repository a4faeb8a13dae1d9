import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocateOptions, Whereabouts } from '@/services/location';

/** Where this device is, or why that is not known. The position is never stored. */
export const locate = (options: LocateOptions): Promise<Whereabouts> =>
  import('@/services/location')
    .then(({ findPosition }) => findPosition(options))
    .catch(() => ({ status: 'unavailable', position: null }));

export interface Located extends Whereabouts {
  retry(): void;
}

/** Asks for the position once `wanted` is true. Until it comes, `position` is null: show the list meanwhile. */
export function usePosition(wanted = true): Located {
  const [whereabouts, setWhereabouts] = useState<Whereabouts>({ status: 'locating', position: null });
  const renew = useCallback(
    (ask: boolean) => void locate({ ask, onRecent: setWhereabouts }).then(setWhereabouts),
    [],
  );
  useEffect(() => {
    if (!wanted) return;
    renew(true);
    // The reader may be back from the settings. Asking here would loop: the question itself leaves the app.
    const appState = AppState.addEventListener('change', (state) => state === 'active' && renew(false));
    return () => appState.remove();
  }, [wanted, renew]);
  return { ...whereabouts, retry: () => renew(true) };
}
