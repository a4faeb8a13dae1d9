import { found, Refusal } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { Colleague, ColleagueChoices } from '@belfry/core/team/api';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const COLUMNS = 'id, email, display_name, role, mail_topics, created_at';

export const selectTeam = (db: Db, query: PageQuery): Promise<Page<Colleague>> =>
  selectPage(db, { sql: `select ${COLUMNS} from users where role = 'staff'`, orderBy: ['email'] }, query);

export const findColleague = (db: Db, id: string): Promise<Colleague | undefined> =>
  db.first(`select ${COLUMNS} from users where id = $1 and role = 'staff'`, [id]);

/** Adding someone who is staff already leaves their choices as they are. */
export const grantStaff = (
  db: Db,
  email: string,
  { displayName, mailTopics }: ColleagueChoices,
): Promise<Colleague> =>
  db.one(
    `insert into users (email, display_name, mail_topics, role) values ($1, $2, $3, 'staff')
     on conflict (email) do update set
       role = 'staff',
       display_name = coalesce(nullif($2, ''), users.display_name),
       mail_topics = case when users.role = 'staff' then users.mail_topics else $3 end
     returning ${COLUMNS}`,
    [email, displayName, mailTopics],
  );

export const saveChoices = (db: Db, id: string, choices: ColleagueChoices): Promise<Colleague | undefined> =>
  db.first(
    `update users set display_name = $2, mail_topics = $3 where id = $1 and role = 'staff' returning ${COLUMNS}`,
    [id, choices.displayName, choices.mailTopics],
  );

/** The account stays, as a parent's. Locking the team keeps two colleagues from removing each other at once. */
export async function revokeStaff(db: Db, id: string): Promise<void> {
  const team = await db.rows<{ id: string }>(
    `select id from users where role = 'staff' order by id for no key update`,
  );
  found(team.find((colleague) => colleague.id === id));
  if (team.length === 1) {
    throw new Refusal(409, 'last_staff', {
      en: 'This is the last staff account. Add a colleague first.',
      fr: 'C’est le dernier compte du personnel. Ajoutez d’abord un collègue.',
    });
  }
  await db.run(`update users set role = 'parent', mail_topics = '{}' where id = $1`, [id]);
}
