import { invalidField, Refusal } from '@belfry/core/api/refusal';
import type { Page, PageQuery, SearchQuery } from '@belfry/core/api/shapes';
import { rankOfRole } from '@belfry/core/officials/directory';
import type { OfficialInput, StaffOfficial } from '@belfry/core/officials/staffApi';
import { cursor } from '../../db/cursor';
import type { Db } from '../../db/database';
import { selectPage } from '../../db/pages';

export const OFFICIALS = `
  select *, file_url(photo_id) as photo_url, not active as has_left,
    coalesce(position, role_rank) as place, position is null as placed_by_role
  from officials`;
export const COUNCIL_ORDER = ['has_left', 'place', 'placed_by_role', 'entry_number'];

export const selectInOffice = (db: Db, query: PageQuery): Promise<Page<StaffOfficial>> =>
  selectPage(db, { sql: `${OFFICIALS} where active`, orderBy: COUNCIL_ORDER }, query);

export const searchOfficials = (db: Db, query: SearchQuery): Promise<Page<StaffOfficial>> =>
  selectPage(
    db,
    {
      sql: `${OFFICIALS} where contains_search(concat_ws(' ', name, role, portfolio, keywords, email), $1)`,
      values: [query.q],
      orderBy: COUNCIL_ORDER,
    },
    query,
  );

const ALL = `${OFFICIALS} order by ${COUNCIL_ORDER.join()}`;

export const selectAllOfficials = (db: Db): Promise<StaffOfficial[]> => db.rows(ALL);

export const eachOfficial = (db: Db): AsyncIterable<StaffOfficial> => cursor(db, ALL);

export const findOfficial = (db: Db, id: string): Promise<StaffOfficial | undefined> =>
  db.first(`${OFFICIALS} where id = $1`, [id]);

/** Also waits for the messages that are being sent to them, and holds back new ones. */
export const lockOfficial = (db: Db, id: string): Promise<StaffOfficial | undefined> =>
  db.first(`${OFFICIALS} where id = $1 for update`, [id]);

/** Waits for a change to them that is under way, so that nothing is handed to an address that they are losing. */
export const holdOfficial = (db: Db, id: string): Promise<StaffOfficial | undefined> =>
  db.first(`${OFFICIALS} where id = $1 for key share`, [id]);

/** The official whom a form's `field` names as a colleague of `ofId`, if it names one. */
export async function findOtherOfficial(
  db: Db,
  id: string | null,
  ofId: string,
  field: string,
): Promise<StaffOfficial | undefined> {
  if (!id) return undefined;
  const other = id === ofId ? undefined : await holdOfficial(db, id);
  if (other?.active) return other;
  throw invalidField(field, {
    en: 'Pick another official who is in office.',
    fr: 'Choisissez un autre élu en fonction.',
  });
}

export async function upsertOfficial(db: Db, id: string, input: OfficialInput): Promise<void> {
  const firstContact = input.firstContact && input.active;
  if (firstContact)
    await db.run(`update officials set first_contact = false where first_contact and id <> $1`, [id]);
  if (!input.active) await db.run(`update officials set cover_id = null where cover_id = $1`, [id]);
  const columns = `name, role, role_rank, portfolio, photo_id, active, email, handling, keywords, neighbourhoods,
    meets_residents, away_from, away_until, cover_id, first_contact, position`;
  const values = `$2, $3, $4, $5, file_id($6), $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17`;
  await db.run(
    `insert into officials (id, ${columns}) values ($1, ${values})
     on conflict (id) do update set (${columns}) = (${values})`,
    [
      id,
      input.name,
      input.role,
      rankOfRole(input.role),
      input.portfolio,
      input.photoUrl,
      input.active,
      input.email,
      input.handling,
      input.keywords,
      input.neighbourhoods,
      input.meetsResidents,
      input.awayFrom,
      input.awayUntil,
      input.coverId,
      firstContact,
      input.position,
    ],
  );
}

export const saveOrder = (db: Db, ids: readonly string[]): Promise<number> =>
  db.run(`update officials set position = array_position($1::uuid[], id)`, [ids]);

export async function deleteOfficial(db: Db, id: string): Promise<number> {
  const history = `select from conversations where official_id = $1
                   union all select from handovers where official_id = $1 limit 1`;
  if (await db.run(history, [id])) {
    throw new Refusal(409, 'has_history', {
      en: 'Residents have written to this official, and that history stays. Mark them as having left office instead.',
      fr: 'Des habitants ont écrit à cet élu, et cet historique est conservé. Indiquez plutôt qu’il a quitté ses fonctions.',
    });
  }
  return db.run(`delete from officials where id = $1`, [id]);
}
