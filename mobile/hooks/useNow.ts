import { MINUTE } from '@belfry/core/time/days';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed on each minute and when the app returns to the front. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = (): void => setNow(new Date());
    const timer = setTimeout(renew, MINUTE - (now.getTime() % MINUTE));
    const appState = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [now]);
  return now;
}
