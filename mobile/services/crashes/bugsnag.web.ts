import type { Services } from '../services';
import { crashOptions } from './crashOptions';

export function createCrashReporter(apiKey: string | undefined): Services['reportCrash'] {
  if (!apiKey) return console.error;
  const client = import('@bugsnag/browser')
    .then(({ default: Bugsnag }) =>
      Bugsnag.start({ apiKey, collectUserIp: false, generateAnonymousId: false, ...crashOptions }),
    )
    .catch(() => null);
  return (error) => void client.then((bugsnag) => bugsnag?.notify(error));
}
