import { AxiosError } from 'axios';
import { accountRoutes, createAccountState } from './accountRoutes';
import { alertRoutes } from './alertRoutes';
import { orderRoutes } from './orderRoutes';
import { redemptionRoutes } from './redemptionRoutes';
import { createRefusal } from './responses';

/** Handlers by method and OpenAPI path. Each takes `(state, { body, params, pathId })` and returns `{ status, data }`. */
export const ROUTES = { ...accountRoutes, ...alertRoutes, ...orderRoutes, ...redemptionRoutes };

const GUEST_ROUTES = ['POST /auth/code', 'POST /auth/verify', 'GET /orders/terms'];

function matchRoute({ method, url }) {
  const requestLine = `${method.toUpperCase()} ${url}`;
  for (const route of Object.keys(ROUTES)) {
    const match = requestLine.match(`^${route.replace(/{\w+}/, '([^/]+)')}$`);
    if (match) return { route, pathId: match[1] };
  }
  throw new Error(`The fake API has no route for ${requestLine}`);
}

function isAuthorized({ session }, route, authorization) {
  if (GUEST_ROUTES.includes(route)) return true;
  if (session === null) return false;
  return authorization === `Bearer ${route.includes('/notifications') ? session.pushToken : session.sessionToken}`;
}

/**
 * The server's profile endpoints for one user, in memory, as an axios `adapter`.
 *
 * A test arranges `state` directly, and sets `isOffline`. `exchanges` records each `{ route, body, status, data }`.
 */
export function createFakeApi() {
  const state = { ...createAccountState(), alerts: [], orders: [], codes: {}, redemptions: [] };
  const fakeApi = { state, exchanges: [], isOffline: false, adapter: sendRequest };

  async function sendRequest(config) {
    if (fakeApi.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { route, pathId } = matchRoute(config);
    const body = config.data && JSON.parse(config.data);
    const { status, data } = isAuthorized(state, route, config.headers.Authorization)
      ? ROUTES[route](state, { body, params: config.params, pathId })
      : createRefusal(401, 'unauthorized', 'You’ve been signed out. Sign in again to continue.');
    fakeApi.exchanges.push({ route, body, status, data });

    const response = { status, data: JSON.stringify(data), headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  }

  return fakeApi;
}
