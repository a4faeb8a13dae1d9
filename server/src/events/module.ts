import { found } from '@belfry/core/api/refusal';
import { onlyPage, type Page } from '@belfry/core/api/shapes';
import { getEvent, listEvents, lookUpEvents, type TownEvent } from '@belfry/core/events/api';
import { firstDayOf, nextMonth, startOfDay, type Month } from '@belfry/core/events/calendar';
import { staffEvents } from '@belfry/core/events/staffApi';
import { tableReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route, type Call } from '../http/route';
import type { ServerModule } from '../module';
import {
  deleteEvent,
  findEvent,
  insertEvent,
  searchEvents,
  selectEventsBetween,
  selectOutlines,
  updateEvent,
} from './queries';
import { eventsExporter, eventsImporter } from './transfer';

function selectListed({ db, town, now, query }: Call<typeof listEvents>): Promise<Page<TownEvent>> {
  const startOf = (month: Month): Date => startOfDay(firstDayOf(month), town.timeZone);
  return query.month
    ? selectEventsBetween(db, startOf(query.month), startOf(nextMonth(query.month)), query)
    : selectEventsBetween(db, now, null, query);
}

const cached = { cachedFrom: ['events'] };

export const eventsModule: ServerModule = {
  routes: [
    route(listEvents, selectListed, cached),
    route(getEvent, async ({ db, params }) => found(await findEvent(db, params.id)), cached),
    route(lookUpEvents, async ({ db, query, now }) => onlyPage(await selectOutlines(db, query.ids, now))),
    ...resourceRoutes(staffEvents, {
      list: ({ db, now, query }) => searchEvents(db, now, query),
      find: ({ db, params }) => findEvent(db, params.id),
      create: ({ db, body }) => insertEvent(db, body),
      update: ({ db, params, body }) => updateEvent(db, params.id, body),
      remove: ({ db, params }) => deleteEvent(db, params.id),
    }),
  ],
  importers: [eventsImporter],
  exporters: [eventsExporter],
  readiness: async ({ db }) => ({ events: await tableReadiness(db, 'events') }),
};
