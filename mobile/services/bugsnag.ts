import Bugsnag from '@bugsnag/expo';
import { crashOptions } from './crashOptions';
import type { Services } from './services';

export function createCrashReporter(apiKey: string | undefined): Services['reportCrash'] {
  if (!apiKey) return console.error;
  Bugsnag.start({ apiKey, ...crashOptions });
  return (error) => Bugsnag.notify(error);
}
