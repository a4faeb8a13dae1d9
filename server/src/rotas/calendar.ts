import type { Validated } from '@belfry/core/api/endpoint';
import { invalidField } from '@belfry/core/api/refusal';
import type { Page } from '@belfry/core/api/shapes';
import type { listRotas, Rota, RotasKey } from '@belfry/core/rotas/api';
import { calendarOf } from '@belfry/core/rotas/recurrence';
import { addDays, daysBetween, LAST_DAY, todayIn } from '@belfry/core/time/days';
import type { Context } from '../context';
import { changesBetween, changesTo } from './changes';
import { selectRotas } from './rotas';

const MOST_DAYS = 366;

/** The rotas with their days worked out. They start yesterday, whose night duty may still be running. */
export async function selectCalendars(
  context: Context,
  feature: RotasKey,
  query: Validated<typeof listRotas, 'query'>,
): Promise<Page<Rota>> {
  const {
    from = addDays(todayIn(context), -1),
    to = addDays(from, Math.min(MOST_DAYS, daysBetween(from, LAST_DAY))),
  } = query;
  if (to < from || daysBetween(from, to) > MOST_DAYS) {
    throw invalidField('to', {
      en: 'Pick a day within the year that follows the first.',
      fr: 'Choisissez un jour dans l’année qui suit le premier.',
    });
  }
  const { items, nextCursor } = await selectRotas(context.db, feature, query);
  const changes = await changesBetween(context.db, feature, from, to);
  return {
    nextCursor,
    items: items.map((rota) => ({ ...rota, ...calendarOf(rota, changesTo(rota, changes), from, to) })),
  };
}
