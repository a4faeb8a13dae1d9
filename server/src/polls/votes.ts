import type { Db } from '../db/database';

interface Vote {
  pollId: string;
  deviceId: string;
  optionIds: string[];
}

async function addToTotals(db: Db, { pollId, optionIds }: Vote, change: 1 | -1): Promise<void> {
  await db.run(`update polls set voters = voters + $2 where id = $1`, [pollId, change]);
  await db.run(`update poll_options set votes = votes + $2 where id = any($1)`, [optionIds, change]);
}

/** False when this device has voted: the primary key decides, so two taps cannot both count. */
export async function insertVote(db: Db, vote: Vote, now: Date): Promise<boolean> {
  const inserted = await db.run(
    `insert into votes (poll_id, device_id, option_ids, created_at) values ($1, $2, $3, $4) on conflict do nothing`,
    [vote.pollId, vote.deviceId, vote.optionIds, now],
  );
  if (inserted) await addToTotals(db, vote, 1);
  return inserted === 1;
}

export const findVote = (db: Db, pollId: string, deviceId: string | null): Promise<Vote | undefined> =>
  db.first(`select * from votes where poll_id = $1 and device_id = $2`, [pollId, deviceId]);

export const selectOpenVotes = (db: Db, deviceId: string, now: Date): Promise<{ pollId: string }[]> =>
  db.rows(`select poll_id from votes join polls on id = poll_id where device_id = $1 and closes_at > $2`, [
    deviceId,
    now,
  ]);

/** A closed poll keeps its totals. In an open one the vote is taken back, or erasing would be a way to vote twice. */
export async function eraseVotes(db: Db, deviceId: string, now: Date): Promise<void> {
  const counted = await db.rows<Vote>(
    `with erased as (delete from votes where device_id = $1 returning *)
     select erased.* from erased join polls on id = poll_id where closes_at > $2 order by id`,
    [deviceId, now],
  );
  for (const vote of counted) await addToTotals(db, vote, -1);
}
