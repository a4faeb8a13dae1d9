import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import type { Settings } from './settings';

export const newToken = (): string => randomBytes(32).toString('base64url');

export const newSixDigitCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

/** For values too random to guess. */
export const hash = (value: string): string => createHash('sha256').update(value).digest('hex');

/** For values that could be guessed from a copy of the database: codes, e-mail and network addresses. */
export const keyedHash = (settings: Settings, ...parts: string[]): string =>
  createHmac('sha256', settings.APP_SECRET).update(JSON.stringify(parts)).digest('hex');
