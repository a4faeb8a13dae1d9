import { rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import { calendarOf } from '@belfry/core/rotas/recurrence';
import { addDays, todayIn, FIRST_DAY, LAST_DAY, type Day } from '@belfry/core/time/days';
import type { Context } from '../context';
import { csvExporter, type Exporter } from '../imports/exporter';
import { column, usualColumns, type Columns } from '../imports/table/columns';
import { inTurns } from '../imports/turns';
import { changesBetween, changesTo } from './changes';
import { eachRota } from './rotas';

const ALL_TIME = [FIRST_DAY, LAST_DAY] as const;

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
async function* datedRows({ db, now, town }: Context, feature: RotasKey): AsyncGenerator<object> {
  const today = todayIn({ now, town });
  const changes = await changesBetween(db, feature, ...ALL_TIME);
  const byDay = new Map<Day, object[]>();
  for await (const rota of inTurns(eachRota(db, feature))) {
    const { name, zoneName, startTime, endTime, address, phone, note } = rota;
    const [from, to] = rota.repeats === 'dates' ? ALL_TIME : [today, addDays(today, 365)];
    const cells = { name, zoneName, startTime, endTime, address, phone, note };
    for (const day of calendarOf(rota, changesTo(rota, changes), from, to).days)
      if (!byDay.get(day)?.push(cells)) byDay.set(day, [cells]);
  }
  for (const day of [...byDay.keys()].sort()) {
    for (const cells of byDay.get(day) ?? []) yield { day, ...cells };
  }
}

export function rotasExporter(feature: RotasKey): Exporter {
  const { shape, texts } = rotasManifestOf(feature);
  const columns: Columns = {
    day: column('Date', 'Date'),
    name: { label: texts.name },
    ...ownColumns[shape],
    note: column('Note', 'Précision'),
  };
  return csvExporter({ feature, columns, items: (context) => datedRows(context, feature) });
}
