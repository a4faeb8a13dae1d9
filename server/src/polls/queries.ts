import type { Page, PageQuery, SearchQuery } from '@belfry/core/api/shapes';
import type { Poll } from '@belfry/core/polls/api';
import { resultsOf, type Tally } from '@belfry/core/polls/rules';
import type { PollInput, StaffPoll } from '@belfry/core/polls/staffApi';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const POLLS = `
  select *, (
    select json_agg(json_build_object('id', id, 'label', label, 'count', votes) order by position)
    from poll_options where poll_id = polls.id
  ) as options
  from polls`;
const lastToCloseFirst = { orderBy: ['closes_at', 'id'], descending: true };

const withResults = (poll: Poll & Tally): StaffPoll => ({ ...poll, results: resultsOf(poll) });

export const selectOpenedPolls = (db: Db, now: Date, query: PageQuery): Promise<Page<Poll>> =>
  selectPage(db, { sql: `${POLLS} where opens_at <= $1`, values: [now], ...lastToCloseFirst }, query);

export async function searchPolls(db: Db, query: SearchQuery): Promise<Page<StaffPoll>> {
  const listing = {
    sql: `${POLLS} where contains_search(question, $1)`,
    values: [query.q],
    ...lastToCloseFirst,
  };
  const { items, nextCursor } = await selectPage<Poll & Tally>(db, listing, query);
  return { items: items.map(withResults), nextCursor };
}

type PollAnswer = Pick<Poll, 'question' | 'closesAt'> & { voters: number; label: string; votes: number };

export const allPollAnswers = (db: Db): Promise<PollAnswer[]> =>
  db.rows(
    `select question, closes_at, voters, label, votes from polls join poll_options on poll_id = polls.id
     order by closes_at, polls.id, position`,
  );

export async function findPoll(db: Db, id: string): Promise<StaffPoll | undefined> {
  const poll = await db.first<Poll & Tally>(`${POLLS} where id = $1`, [id]);
  return poll && withResults(poll);
}

/** Votes and edits take turns. The poll is read after the wait, so that its options are the present ones. */
export async function lockPoll(db: Db, id: string): Promise<StaffPoll | undefined> {
  await db.run(`select from polls where id = $1 for no key update`, [id]);
  return findPoll(db, id);
}

export async function replaceOptions(db: Db, pollId: string, options: PollInput['options']): Promise<void> {
  await db.run(`delete from poll_options where poll_id = $1`, [pollId]);
  await db.run(
    `insert into poll_options (poll_id, label, position) select $1, * from unnest($2::text[]) with ordinality`,
    [pollId, options.map(({ label }) => label)],
  );
}

export async function insertPoll(db: Db, poll: PollInput): Promise<StaffPoll | undefined> {
  const { id } = await db.one<{ id: string }>(
    `insert into polls (question, max_choices, opens_at, closes_at) values ($1, $2, $3, $4) returning id`,
    [poll.question, poll.maxChoices, poll.opensAt, poll.closesAt],
  );
  await replaceOptions(db, id, poll.options);
  return findPoll(db, id);
}

export const updatePoll = (db: Db, id: string, poll: PollInput): Promise<number> =>
  db.run(`update polls set question = $2, max_choices = $3, opens_at = $4, closes_at = $5 where id = $1`, [
    id,
    poll.question,
    poll.maxChoices,
    poll.opensAt,
    poll.closesAt,
  ]);

export const deletePoll = (db: Db, id: string): Promise<number> =>
  db.run(`delete from polls where id = $1`, [id]);

export const countPolls = (db: Db, now: Date): Promise<{ total: number; open: number }> =>
  db.one(
    `select count(*) as total, count(*) filter (where opens_at <= $1 and $1 < closes_at) as open from polls`,
    [now],
  );
