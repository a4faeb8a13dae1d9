import { rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import { calendarOf } from '@belfry/core/rotas/recurrence';
import { addDays, dayOf } from '@belfry/core/time/days';
import type { Context } from '../context';
import { csvExporter, type Cell, type Exporter } from '../imports/exporter';
import { column, usualColumns, type Columns } from '../imports/table/columns';
import { changesBetween, changesTo } from './changes';
import { allRotas } from './rotas';

const ALL_TIME = ['1900-01-01', '2199-12-31'] as const;

const ownColumns = {
  rounds: { zoneName: column('Zone', 'Secteur') },
  duty: {
    startTime: column('From', 'Début'),
    endTime: column('To', 'Fin'),
    address: usualColumns.address,
    phone: usualColumns.phone,
  },
};

/** One row for each day: all those that are listed, and a year of those that repeat. */
async function datedRows({ db, now, town }: Context, feature: RotasKey): Promise<Record<string, Cell>[]> {
  const today = dayOf(now, town.timeZone);
  const changes = await changesBetween(db, feature, ...ALL_TIME);
  return (await allRotas(db, feature))
    .flatMap((rota) => {
      const { name, zoneName, startTime, endTime, address, phone, note } = rota;
      const [from, to] = rota.repeats === 'dates' ? ALL_TIME : [today, addDays(today, 365)];
      const cells = { name, zoneName, startTime, endTime, address, phone, note };
      return calendarOf(rota, changesTo(rota, changes), from, to).days.map((day) => ({ ...cells, day }));
    })
    .sort((one, other) => one.day.localeCompare(other.day));
}

export function rotasExporter(feature: RotasKey): Exporter {
  const { shape, texts } = rotasManifestOf(feature);
  const columns: Columns = {
    day: column('Date', 'Date'),
    name: { label: texts.name },
    ...ownColumns[shape],
    note: column('Note', 'Précision'),
  };
  return csvExporter({ feature, columns, rows: (context) => datedRows(context, feature) });
}
