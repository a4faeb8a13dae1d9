import { Refusal } from '@belfry/core/api/refusal';
import type { Logger } from './log';
import { OperatorError } from './settings';

/** Runs an entry point. A problem that the operator can mend ends it with plain words and no stack. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Resolves on Ctrl-C or a service manager's stop. npm repeats the signal, so later ones are absorbed. */
export const stopSignal = (): Promise<unknown> =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });

/** graphile-worker records a job's end without awaiting that, so a database that is away would end the process. */
export function surviveUnhandledRejections(log: Logger): void {
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled rejection'));
}
