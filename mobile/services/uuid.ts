import { getRandomBytes } from 'expo-crypto';

/** A random UUID. Browsers offer `randomUUID` on https pages only, and a town may try Belfry before it has a certificate. */
export const newUuid = (): string =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
