import { useEffect } from 'react';
import { noteOpened } from '@/services/opens.service';

const openScreens: string[] = [];

/** Notes that a feature was opened: once, however many of its screens are then stacked on the first. */
export function useVisit(featureKey: string, usable: boolean): void {
  useEffect(() => {
    if (!usable) return;
    if (!openScreens.includes(featureKey)) noteOpened(featureKey);
    openScreens.push(featureKey);
    return () => void openScreens.splice(openScreens.indexOf(featureKey), 1);
  }, [featureKey, usable]);
}
