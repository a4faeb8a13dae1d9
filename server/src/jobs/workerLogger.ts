import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from '../log';

/** graphile-worker's own messages quote errors, which can hold personal data, so only their kind is logged. */
export const workerLogger = (log: Logger): WorkerLogger =>
  new WorkerLogger((scope) => (level, _message, meta) => {
    if (level !== 'error') return;
    log.warn(
      { job: scope.taskIdentifier, err: meta?.error },
      meta?.failure ? 'job failed' : 'job runner error',
    );
  });
