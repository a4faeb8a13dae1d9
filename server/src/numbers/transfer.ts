import { numberInput } from '@belfry/core/numbers/api';
import { csvExporter } from '../imports/exporter';
import { column, required, usualColumns } from '../imports/table/columns';
import { tableImporter } from '../imports/table/tableImporter';
import { upsertById } from '../imports/upsert';
import { allNumbers } from './queries';

const columns = {
  name: required(column('Name', 'Nom', 'nom, name, service, organisme, libellé, intitulé, contact, nom*')),
  phone: required(
    column('Phone', 'Téléphone', `${usualColumns.phone.names}, numéro, number, numéro d’appel`),
  ),
  note: column('Note', 'Précision', `${usualColumns.description.names}, horaires, hours`),
  category: column('Category', 'Catégorie', 'catégorie, category, rubrique, thème, type, groupe, group'),
  emergency: column('Emergency', 'Urgence', 'urgence, urgent, numéro d’urgence'),
};

/** For a new number in a file that does not say: France's and Europe's emergency lines. */
const EMERGENCY_LINES = new Set(['15', '17', '18', '112', '114', '115', '119', '191', '196']);

const details = numberInput.omit({ emergency: true });

export const numbersImporter = tableImporter({
  feature: 'numbers',
  columns,
  read: (row) => ({
    emergency: row.boolean('emergency'),
    ...row.valid(details, {
      name: row.text('name'),
      phone: row.phone('phone'),
      note: row.text('note'),
      category: row.text('category'),
    }),
  }),
  stored: ({ db }) => allNumbers(db),
  identities: [({ name, phone }) => [name, phone.replace(/\D/g, '')], ({ name }) => [name]],
  unique: true,
  describe: ({ name, phone }) => `${name} · ${phone}`,
  save: ({ db }, items) =>
    upsertById(
      db,
      'useful_numbers',
      ['name', 'phone', 'note', 'category', 'emergency'],
      items.map((item) => ({ ...item, emergency: item.emergency ?? EMERGENCY_LINES.has(item.phone) })),
    ),
});

export const numbersExporter = csvExporter({
  feature: 'numbers',
  columns,
  items: ({ db }) => allNumbers(db),
});
