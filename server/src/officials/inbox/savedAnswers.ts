import { savedAnswers } from '@belfry/core/officials/staffApi';
import { selectPage } from '../../db/pages';
import { resourceRoutes } from '../../http/resource';

export const savedAnswerRoutes = resourceRoutes(savedAnswers, {
  list: ({ db, query }) =>
    selectPage(
      db,
      {
        sql: `select * from saved_answers where contains_search(title || ' ' || body, $1)`,
        values: [query.q],
        orderBy: ['title', 'id'],
      },
      query,
    ),
  find: ({ db, params }) => db.first(`select * from saved_answers where id = $1`, [params.id]),
  create: ({ db, body }) =>
    db.one(`insert into saved_answers (title, body) values ($1, $2) returning *`, [body.title, body.body]),
  update: ({ db, params, body }) =>
    db.first(`update saved_answers set title = $2, body = $3 where id = $1 returning *`, [
      params.id,
      body.title,
      body.body,
    ]),
  remove: ({ db, params }) => db.run(`delete from saved_answers where id = $1`, [params.id]),
});
