import type { Runtime } from '../context';
import type { Db } from '../db/database';

const HEARTBEAT_EVERY = 5000;

async function recordHeartbeat(db: Db, runnerId: string): Promise<void> {
  await db.run(
    `with forgotten as (delete from job_runners where seen_at < now() - interval '1 day' and id <> $1)
     insert into job_runners values ($1, now()) on conflict (id) do update set seen_at = now()`,
    [runnerId],
  );
}

/** graphile-worker would leave a killed process's jobs locked for four hours. */
async function releaseAbandonedJobs(db: Db): Promise<void> {
  await db.run(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < now() - interval '30 seconds'
       and locked_by not in (select id from job_runners where seen_at > now() - interval '30 seconds')
     having count(*) > 0`,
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
export function startRecovery({ db, log }: Runtime, runnerId: string): () => Promise<void> {
  let wasCutOff = false;

  async function beat(): Promise<void> {
    try {
      await recordHeartbeat(db, runnerId);
      // Once the database is back, every process looks dead until its next heartbeat.
      if (!wasCutOff) await releaseAbandonedJobs(db);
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
