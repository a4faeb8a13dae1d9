import Bugsnag from '@bugsnag/expo';
import type { Services } from '../services';
import { crashOptions } from './crashOptions';

export function createCrashReporter(apiKey: string | undefined): Services['reportCrash'] {
  if (!apiKey) return console.error;
  Bugsnag.start({ apiKey, ...crashOptions });
  return (error) => Bugsnag.notify(error);
}
