import type { Runtime } from '../context';
import type { Db } from '../db/database';

const HEARTBEAT_EVERY = 5000;

/** This process, as it runs jobs. */
export interface Runner {
  id: string;
  jobsUnderWay: number;
}

async function recordHeartbeat(db: Db, runnerId: string): Promise<void> {
  await db.run(
    `with forgotten as (delete from job_runners where seen_at < now() - interval '1 day' and id <> $1)
     insert into job_runners values ($1, now()) on conflict (id) do update set seen_at = now()`,
    [runnerId],
  );
}

/**
 * graphile-worker would leave these locked for four hours: the jobs of a killed process, and those that this one
 * still holds although it is idle, because the database was away when they ended.
 */
async function releaseAbandonedJobs(db: Db, runner: Runner): Promise<void> {
  await db.run(
    `select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
     where locked_by = $1 or locked_by not in (select id from job_runners where seen_at > now() - interval '30 seconds')
     group by locked_by having max(locked_at) < now() - interval '30 seconds'`,
    [runner.jobsUnderWay === 0 ? runner.id : null],
  );
}

/** graphile-worker's back-off grows to six hours; mail should leave soon after its server is back. */
export async function capBackOff(db: Db): Promise<void> {
  await db.run(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now() + interval '1 minute')
     from graphile_worker.jobs
     where attempts between 1 and max_attempts - 1 and locked_at is null and run_at > now() + interval '1 minute'
     having count(*) > 0`,
  );
}

/** Shows other processes that this one is alive, and frees the jobs of those that are not. Returns how to stop. */
export function startRecovery({ db, log }: Runtime, runner: Runner): () => Promise<void> {
  let wasCutOff = false;

  async function beat(): Promise<void> {
    try {
      await recordHeartbeat(db, runner.id);
      // Once the database is back, every process looks dead until its next heartbeat.
      if (!wasCutOff) await releaseAbandonedJobs(db, runner);
      await capBackOff(db);
      wasCutOff = false;
    } catch (err) {
      wasCutOff = true;
      log.warn({ err }, 'job recovery failed');
    }
  }

  let beating = beat();
  const timer = setInterval(() => (beating = beat()), HEARTBEAT_EVERY);
  return () => {
    clearInterval(timer);
    return beating;
  };
}
