import { alertStatus, getAlert, listCurrentAlerts } from '@belfry/core/alerts/api';
import { DONE } from '@belfry/core/api/shapes';
import { countOpen, getConfig, toFeatureConfig } from '@belfry/core/config/api';
import { listDefibrillators } from '@belfry/core/defibrillators/api';
import { getEvent, listEvents, lookUpEvents } from '@belfry/core/events/api';
import { entriesIn } from '@belfry/core/events/calendar';
import { getNewsItem, listNews } from '@belfry/core/news/api';
import {
  listUpdates,
  registerDevice,
  setDeviceTopics,
  unregisterDevice,
} from '@belfry/core/notifications/api';
import { listOfficials } from '@belfry/core/officials/api';
import { getInfoPage, listInfoPages } from '@belfry/core/town-info/api';
import type { Content } from './content';
import { byId, pageOf, route, type Route } from './route';

/** What the town publishes, in the order in which it was handed in. */
export const publishedRoutes = ({
  alerts,
  news,
  events,
  pages,
  defibrillators,
  officials,
}: Content): Route[] => [
  route(getConfig, ({ town, features, now, language }) => ({
    revision: 1,
    town,
    features: features.map((setting) => toFeatureConfig(setting, now, language)),
  })),
  route(listCurrentAlerts, ({ query, now }) =>
    pageOf(
      alerts.filter((alert) => alertStatus(alert, now) === 'current'),
      query,
    ),
  ),
  route(getAlert, ({ params }) => byId(alerts, params.id)),
  route(listNews, ({ query }) => pageOf(news, query)),
  route(getNewsItem, ({ params }) => byId(news, params.id)),
  route(listEvents, ({ query, now, town }) => {
    const shown = events.filter((event) =>
      query.month ? entriesIn(query.month, [event], town.timeZone).length > 0 : new Date(event.endsAt) > now,
    );
    return pageOf(shown, query);
  }),
  route(lookUpEvents, ({ query, now }) =>
    pageOf(events.filter(({ id, startsAt }) => query.ids.includes(id) && new Date(startsAt) > now)),
  ),
  route(getEvent, ({ params }) => byId(events, params.id)),
  route(listInfoPages, ({ query }) => pageOf(pages, query)),
  route(getInfoPage, ({ params }) => byId(pages, params.id)),
  route(listDefibrillators, ({ query }) => pageOf(defibrillators, query)),
  route(listOfficials, ({ query }) => pageOf(officials, query)),
  // With no staff, nothing notifies a device and nobody reads the counts.
  route(listUpdates, () => pageOf([])),
  ...[registerDevice, setDeviceTopics, unregisterDevice, countOpen].map((endpoint) =>
    route(endpoint, () => DONE),
  ),
];
