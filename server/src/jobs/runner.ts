import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import { openContext, type Runtime } from '../context';
import { createPool } from '../db/connections';
import type { Database } from '../db/database';
import { startRecovery, type Runner } from './recovery';
import { workerLogger } from './workerLogger';

/** In a rush, people who are waiting for an answer go first. A job is held back for a second at most. */
async function giveWay(db: Database): Promise<void> {
  for (let pauses = 0; db.isCrowded() && pauses < 4; pauses += 1) await sleep(250);
}

/** Runs every module's jobs in this process, and returns how to stop once those under way are done. */
export async function startJobs(runtime: Runtime): Promise<() => Promise<void>> {
  const { db, log, settings } = runtime;
  const jobs = runtime.modules.flatMap((module) => module.jobs ?? []);
  const taskList: TaskList = Object.fromEntries(
    jobs.map((job) => [
      job.name,
      async (payload: unknown) => {
        await giveWay(db);
        await job.run(await openContext(runtime), payload as never);
      },
    ]),
  );

  const self: Runner = { id: '', jobsUnderWay: 0 };
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => (self.id = workerPool.id));
  events.on('job:start', () => (self.jobsUnderWay += 1));
  events.on('job:complete', () => (self.jobsUnderWay -= 1));

  // A pool of graphile-worker's own loses its error listeners before it has closed, and can then end the process.
  const pgPool = createPool({ connectionString: settings.DATABASE_URL, max: 4 }, log);

  const runner = await run({
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    logger: workerLogger(log),
    events,
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { maxAttempts: 3, jobKey: name } }] : [],
      ),
    ),
  });

  const stopRecovery = startRecovery(runtime, self);

  return async () => {
    // The heartbeat goes on until the last job is done, or another process would take that job over.
    await runner.stop().finally(stopRecovery);
    // The last jobs' ends may still wait for a connection, which an ending pool would never give them.
    while (pgPool.waitingCount > 0) await sleep(10);
    await pgPool.end();
  };
}
