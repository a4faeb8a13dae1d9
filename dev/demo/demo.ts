import type { Role } from '@belfry/core/auth/api';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { uploadImage } from '@belfry/core/files/staffApi';
import { addDays, dayOf, instantAt, type ClockTime, type Day } from '@belfry/core/time/days';
import type { Runtime } from '@belfry/server/context';
import { createClient, type Client } from '../client';
import { signInDirectly } from '../logins';
import { drawPicture } from './pictures';

export const DEMO_TOWN = {
  name: 'Valmont-sur-Aure',
  timeZone: 'Europe/Paris',
  lat: 43.6085,
  lng: 3.8797,
  setUp: true,
};

/** What a feature's filler works with. */
export interface Demo {
  staff: Client;
  parent: Client;
  /** Only for what the API cannot do, such as giving an item a past. */
  db: Runtime['db'];
  /** A new device each time. */
  guest(): Client;
  /** The day so many days from today. */
  day(offset: number): Day;
  /** The instant at this time on that day. */
  at(offset: number, time: ClockTime): string;
  /** Uploads a drawn landscape, a different one for each seed, and gives its address. */
  picture(feature: FeatureKey, seed: number): Promise<string>;
}

export async function openDemo(runtime: Runtime, serverUrl: string): Promise<Demo> {
  const signedIn = async (role: Role): Promise<Client> =>
    createClient(serverUrl, { Authorization: `Bearer ${(await signInDirectly(runtime, role)).token}` });
  const staff = await signedIn('staff');
  const day = (offset: number): Day => addDays(dayOf(runtime.clock(), DEMO_TOWN.timeZone), offset);
  return {
    staff,
    db: runtime.db,
    parent: await signedIn('parent'),
    guest: () => createClient(serverUrl),
    day,
    at: (offset, time) => instantAt(day(offset), time, DEMO_TOWN.timeZone).toISOString(),
    picture: async (feature, seed) =>
      (await staff.call(uploadImage, { query: { feature }, file: await drawPicture(seed) })).url,
  };
}
