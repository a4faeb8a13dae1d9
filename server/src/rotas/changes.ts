import { invalidField } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { RotasItemKey, RotasKey } from '@belfry/core/rotas/api';
import { fallsOn } from '@belfry/core/rotas/recurrence';
import type { ChangeInput, StaffChange } from '@belfry/core/rotas/staffApi';
import type { Day } from '@belfry/core/time/days';
import { onViolation } from '../db/constraints';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';
import { allRotas, findRota } from './rotas';

const COLUMNS =
  'id, rota_id, day, moved_to, reason, (select name from rotas where rotas.id = rota_id) as rota_name';

export const selectChanges = (db: Db, feature: RotasKey, query: PageQuery): Promise<Page<StaffChange>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS} from rota_changes where feature = $1`,
      values: [feature],
      orderBy: ['day', 'id'],
      descending: true,
    },
    query,
  );

/** All the changes of each day that is in the period or moves into it. Those for one rota come last, and so overrule. */
export const changesBetween = (db: Db, feature: RotasKey, from: Day, to: Day): Promise<ChangeInput[]> =>
  db.rows(
    `select rota_id, day, moved_to, reason from rota_changes
     where feature = $1 and (day between $2 and $3
       or day in (select day from rota_changes where feature = $1 and moved_to between $2 and $3))
     order by rota_id nulls first`,
    [feature, from, to],
  );

export const changesTo = (rota: { id: string }, changes: readonly ChangeInput[]): ChangeInput[] =>
  changes.filter(({ rotaId }) => rotaId === null || rotaId === rota.id);

export const findChange = (db: Db, { feature, id }: RotasItemKey): Promise<StaffChange | undefined> =>
  db.first(`select ${COLUMNS} from rota_changes where feature = $1 and id = $2`, [feature, id]);

/** A change that would do nothing is a slip of the hand, and residents would put their bins out in vain. */
async function requireEffect(db: Db, feature: RotasKey, { rotaId, day }: ChangeInput): Promise<void> {
  const rota = rotaId && (await findRota(db, { feature, id: rotaId }));
  if (rota && !fallsOn(rota, day)) {
    throw invalidField('day', {
      en: `“${rota.name}” does not fall on this day.`,
      fr: `« ${rota.name} » ne tombe pas ce jour-là.`,
    });
  }
  if (!rotaId && !(await allRotas(db, feature)).some((other) => fallsOn(other, day))) {
    throw invalidField('day', {
      en: 'Nothing usually falls on this day.',
      fr: 'Rien n’est prévu d’habitude ce jour-là.',
    });
  }
}

const sameDay = onViolation('rota_changes_feature_day_coalesce_idx', () =>
  invalidField('day', {
    en: 'This day is already changed. Edit that change instead.',
    fr: 'Ce jour est déjà modifié. Corrigez plutôt ce changement.',
  }),
);

export async function insertChange(db: Db, feature: RotasKey, change: ChangeInput): Promise<StaffChange> {
  await requireEffect(db, feature, change);
  return db
    .one<StaffChange>(
      `insert into rota_changes (feature, rota_id, day, moved_to, reason) values ($1, $2, $3, $4, $5)
     returning ${COLUMNS}`,
      [feature, change.rotaId, change.day, change.movedTo, change.reason],
    )
    .catch(sameDay);
}

export async function updateChange(
  db: Db,
  { feature, id }: RotasItemKey,
  change: ChangeInput,
): Promise<StaffChange | undefined> {
  await requireEffect(db, feature, change);
  return db
    .first<StaffChange>(
      `update rota_changes set rota_id = $3, day = $4, moved_to = $5, reason = $6
     where feature = $1 and id = $2 returning ${COLUMNS}`,
      [feature, id, change.rotaId, change.day, change.movedTo, change.reason],
    )
    .catch(sameDay);
}

export const deleteChange = (db: Db, { feature, id }: RotasItemKey): Promise<number> =>
  db.run('delete from rota_changes where feature = $1 and id = $2', [feature, id]);
