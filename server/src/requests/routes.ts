import { found } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import {
  cancelMyRequest,
  getMyRequest,
  listMyRequests,
  listOffers,
  listTakenTimes,
  sendRequest,
} from '@belfry/core/requests/api';
import { decideRequest, getRequest, listRequests, staffOffers } from '@belfry/core/requests/staffApi';
import { DAY, HOUR } from '@belfry/core/time/days';
import type { Limit } from '../http/limits';
import { resourceRoutes } from '../http/resource';
import { route, type Route } from '../http/route';
import { cancelOwnRequest, decide } from './decide';
import { deleteOffer, findOffer, insertOffer, selectOffers, updateOffer } from './offers';
import { findRequest, searchRequests, selectRequestsOf, selectTakenTimes } from './queries';
import { receiveRequest } from './receive';

const requestsPerDevice: Limit = { name: 'requests', most: 20, per: DAY };
const requestsPerNetwork: Limit = { name: 'network-requests', most: 200, per: HOUR };

export const residentRoutes: Route[] = [
  route(listOffers, ({ db, params, query }) => selectOffers(db, params.feature, query), {
    cachedFrom: ['request_offers'],
  }),
  route(listTakenTimes, (call) => selectTakenTimes(call, call.params, call.query)),
  route(sendRequest, receiveRequest, {
    limits: ({ deviceId, network }) => [
      [requestsPerDevice, deviceId],
      [requestsPerNetwork, network()],
    ],
  }),
  route(listMyRequests, ({ db, deviceId, query }) => selectRequestsOf(db, deviceId, query)),
  route(getMyRequest, async ({ db, deviceId, params }) =>
    found(await findRequest(db, { ...params, deviceId })),
  ),
  route(cancelMyRequest, async (call) => {
    await cancelOwnRequest(call, { ...call.params, deviceId: call.deviceId });
    return DONE;
  }),
];

export const staffRoutes: Route[] = [
  ...resourceRoutes(staffOffers, {
    list: ({ db, params, query }) => selectOffers(db, params.feature, query),
    find: ({ db, params }) => findOffer(db, params),
    create: ({ db, params, body }) => insertOffer(db, params.feature, body),
    update: ({ db, params, body }) => updateOffer(db, params, body),
    remove: (call) => deleteOffer(call, call.params),
  }),
  route(listRequests, (call) => searchRequests(call, call.params.feature, call.query)),
  route(getRequest, async ({ db, params }) => found(await findRequest(db, params))),
  route(decideRequest, async (call) => {
    await decide(call, call.params, call.body);
    return DONE;
  }),
];
