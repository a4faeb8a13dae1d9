import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { NumberInput, UsefulNumber } from '@belfry/core/numbers/api';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

/** Emergencies go by number, the shortest first, as on the card by a telephone. Those with no category come last. */
const LISTED = `
  select *, not emergency as ordinary, not emergency and category is null as unfiled,
    case when emergency then lpad(phone, 30, '0') else lower(unaccent(coalesce(category, ''))) end as shelf,
    lower(unaccent(name)) as sort_name
  from useful_numbers where contains_search(concat_ws(' ', name, phone, category), $1)`;
const ORDER = ['ordinary', 'unfiled', 'shelf', 'sort_name', 'id'];

export const selectNumbers = (db: Db, query: SearchQuery): Promise<Page<UsefulNumber>> =>
  selectPage(db, { sql: LISTED, values: [query.q], orderBy: ORDER }, query);

export const allNumbers = (db: Db): AsyncIterable<UsefulNumber> =>
  cursor(db, `${LISTED} order by ${ORDER.join()}`, [null]);

export const findNumber = (db: Db, id: string): Promise<UsefulNumber | undefined> =>
  db.first(`select * from useful_numbers where id = $1`, [id]);

const valuesOf = ({ name, phone, note, category, emergency }: NumberInput): unknown[] => [
  name,
  phone,
  note,
  category,
  emergency,
];

export const insertNumber = (db: Db, input: NumberInput): Promise<UsefulNumber> =>
  db.one(
    `insert into useful_numbers (name, phone, note, category, emergency) values ($1, $2, $3, $4, $5) returning *`,
    valuesOf(input),
  );

export const updateNumber = (db: Db, id: string, input: NumberInput): Promise<UsefulNumber | undefined> =>
  db.first(
    `update useful_numbers set name = $1, phone = $2, note = $3, category = $4, emergency = $5
     where id = $6 returning *`,
    [...valuesOf(input), id],
  );

export const deleteNumber = (db: Db, id: string): Promise<number> =>
  db.run(`delete from useful_numbers where id = $1`, [id]);
