import type { Page, PageQuery } from '@belfry/core/api/shapes';
import { officialChange, type OfficialChange, type StaffOfficial } from '@belfry/core/officials/staffApi';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { NEWEST_FIRST, selectPage } from '../../db/pages';
import { composeMail } from '../../mail/compose';
import { queueMail } from '../../mail/outbox';
import { officialWording } from '../letters/officialWording';

export interface Edit {
  before: StaffOfficial;
  after: StaffOfficial;
  by: string;
}

export async function logChanges({ db, now }: Context, { before, after, by }: Edit): Promise<void> {
  for (const field of officialChange.shape.field.options.filter((name) => before[name] !== after[name])) {
    await db.run(
      `insert into official_changes (official_id, field, before, after, actor_name, created_at)
       values ($1, $2, $3, $4, $5, $6)`,
      [after.id, field, before[field], after[field], by, now],
    );
  }
}

/** So that nobody can quietly redirect or open an official's messages. */
export async function tellOldAddress(context: Context, { before, after, by }: Edit): Promise<void> {
  const say = officialWording[context.town.language];
  const news = [
    ...(before.email === after.email
      ? []
      : [after.email ? say.addressChanged(after.email) : say.addressRemoved]),
    ...(before.handling === after.handling ? [] : [say.handlingChanged[after.handling]]),
  ];
  if (before.email && news.length > 0)
    await queueMail(context, composeMail(before.email, say.changeSubject, [...news, say.changedBy(by)]));
}

export const selectChanges = (db: Db, officialId: string, query: PageQuery): Promise<Page<OfficialChange>> =>
  selectPage(
    db,
    {
      sql: `select * from official_changes where official_id = $1`,
      values: [officialId],
      ...NEWEST_FIRST,
    },
    query,
  );
