import { statusLabels } from '@belfry/core/defibrillators/labels';
import type { Context } from '../context';
import { csvExporter } from '../imports/exporter';
import { tableImporter } from '../imports/table/tableImporter';
import { upsertById } from '../imports/upsert';
import { columns } from './columns';
import { allDefibrillators, saveListedStatuses } from './queries';
import { readDefibrillator, type ListedDefibrillator } from './readRow';

const UNNAMED = { en: 'Defibrillator', fr: 'Défibrillateur' };
/** Names that any defibrillator could have. */
const GENERIC_NAME = /^(|aed|dae|dsa|d[eé]fibrillat\w+( automati\S+)?( externe)?)$/i;

const nameOf = ({ name, address }: ListedDefibrillator, { town }: Context): string =>
  name || address || UNNAMED[town.language];

export const defibrillatorsImporter = tableImporter({
  feature: 'defibrillators',
  columns,
  read: (row, _, { town }) => readDefibrillator(row, town.language),
  stored: ({ db }) => allDefibrillators(db),
  // One of several in a building; the same one; one that was moved or placed by hand; one that was renamed.
  identities: [
    ({ name, lat, lng, locationNote }) => [name, lat, lng, locationNote],
    ({ name, lat, lng }) => [name, lat, lng],
    ({ name, address }) => (address || !GENERIC_NAME.test(name) ? [name, address] : null),
    ({ name, lat, lng }) => (GENERIC_NAME.test(name) ? null : [name, lat.toFixed(2), lng.toFixed(2)]),
    ({ lat, lng }) => [lat, lng],
  ],
  describe: nameOf,
  async save(context, items) {
    await upsertById(
      context.db,
      'defibrillators',
      ['name', 'lat', 'lng', 'address', 'accessHours', 'locationNote', 'updatedAt'],
      items.map((item) => Object.assign(item, { name: nameOf(item, context), updatedAt: context.now })),
    );
    await saveListedStatuses(context.db, items);
  },
});

export const defibrillatorsExporter = csvExporter({
  feature: 'defibrillators',
  columns,
  items: ({ db }) => allDefibrillators(db),
  cells: (item, { language }) => ({ status: statusLabels[item.status][language] }),
});
