import type { Position } from '@belfry/core/geo/distance';
import { MINUTE } from '@belfry/core/time/days';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

export interface Whereabouts {
  status: 'locating' | 'found' | 'refused' | 'unavailable';
  position: Position | null;
}

export interface LocateOptions {
  /** Whether the system may put a question to the reader. */
  ask: boolean;
  /** Given a position from the last few minutes, if the phone has one, while a fresh one is sought. */
  onRecent?(whereabouts: Whereabouts): void;
}

const PATIENCE = 15_000;

const foundAt = ({ coords }: LocationObject): Whereabouts => ({
  status: 'found',
  position: { lat: coords.latitude, lng: coords.longitude },
});

/** Indoors, a phone may search for ever. */
function freshFix(ask: boolean): Promise<LocationObject> {
  // Without `maximumAge`, a browser repeats the first position that it gave the page.
  const options = { accuracy: Accuracy.High, mayShowUserSettingsDialog: ask, maximumAge: 0 };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position came in time.')), PATIENCE);
    void getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Where this device is. It rejects when location is allowed but gives nothing. */
export async function findPosition({ ask, onRecent }: LocateOptions): Promise<Whereabouts> {
  const { status } = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
  if (status !== 'granted') return { status: 'refused', position: null };
  const recent = onRecent && (await getLastKnownPositionAsync({ maxAge: 5 * MINUTE }));
  if (!recent) return foundAt(await freshFix(ask));
  onRecent(foundAt(recent));
  return foundAt(await freshFix(ask).catch(() => recent));
}
