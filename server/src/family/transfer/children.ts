import { childInput, type ChildInput } from '@belfry/core/family/staffApi';
import type { Context } from '../../context';
import { cursor } from '../../db/cursor';
import { csvExporter } from '../../imports/exporter';
import { column } from '../../imports/table/columns';
import { tableImporter } from '../../imports/table/tableImporter';
import { upsertById } from '../../imports/upsert';
import { firstName, parentEmail } from './columns';

const columns = {
  firstName,
  parentEmail,
  school: column('School', 'École', 'école*, établissement*, school*'),
};

export const allChildren = ({ db }: Context): AsyncIterable<ChildInput & { id: string }> =>
  cursor(db, `select * from children order by parent_email, first_name`);

export const childrenImporter = tableImporter({
  feature: 'family',
  kind: { key: 'children', label: { en: 'Children', fr: 'Enfants' } },
  columns,
  read: (row) =>
    row.valid(childInput, {
      firstName: row.text('firstName'),
      parentEmail: row.email('parentEmail'),
      school: row.text('school'),
    }),
  stored: allChildren,
  identities: [(child) => [child.parentEmail, child.firstName]],
  unique: true,
  describe: (child) => `${child.firstName} · ${child.parentEmail}`,
  save: ({ db }, children) => upsertById(db, 'children', ['parentEmail', 'firstName', 'school'], children),
});

export const childrenExporter = csvExporter({
  feature: 'family',
  kind: 'children',
  columns,
  items: allChildren,
});
