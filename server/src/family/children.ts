import { invalidField } from '@belfry/core/api/refusal';
import type { Page, PageQuery, SearchQuery } from '@belfry/core/api/shapes';
import type { ChildInput, StaffChild } from '@belfry/core/family/staffApi';
import { onViolation } from '../db/constraints';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const COLUMNS = `id, parent_email, first_name, school, (select id from users where email = parent_email) as parent_id`;

const sameName = onViolation('one_child_of_a_name', () =>
  invalidField('firstName', {
    en: 'This parent already has a child of this name.',
    fr: 'Ce parent a déjà un enfant de ce prénom.',
  }),
);

const selectWhere = (
  db: Db,
  condition: string,
  value: unknown,
  query: PageQuery,
): Promise<Page<StaffChild>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS} from children where ${condition}`,
      values: [value],
      orderBy: ['first_name', 'id'],
    },
    query,
  );

export const selectChildrenOf = (db: Db, email: string, query: PageQuery): Promise<Page<StaffChild>> =>
  selectWhere(db, 'parent_email = $1', email, query);

export const searchChildren = (db: Db, query: SearchQuery): Promise<Page<StaffChild>> =>
  selectWhere(db, `contains_search(concat_ws(' ', first_name, parent_email, school), $1)`, query.q, query);

export const findChild = (db: Db, id: string): Promise<StaffChild | undefined> =>
  db.first(`select ${COLUMNS} from children where id = $1`, [id]);

export const insertChild = (db: Db, child: ChildInput): Promise<StaffChild> =>
  db
    .one<StaffChild>(
      `insert into children (parent_email, first_name, school) values ($1, $2, $3) returning ${COLUMNS}`,
      [child.parentEmail, child.firstName, child.school],
    )
    .catch(sameName);

export const updateChild = (db: Db, id: string, child: ChildInput): Promise<StaffChild | undefined> =>
  db
    .first<StaffChild>(
      `update children set parent_email = $2, first_name = $3, school = $4 where id = $1 returning ${COLUMNS}`,
      [id, child.parentEmail, child.firstName, child.school],
    )
    .catch(sameName);

export const deleteChild = (db: Db, id: string): Promise<number> =>
  db.run(`delete from children where id = $1`, [id]);

export const deleteChildrenOf = (db: Db, email: string): Promise<number> =>
  db.run(`delete from children where parent_email = $1`, [email]);
