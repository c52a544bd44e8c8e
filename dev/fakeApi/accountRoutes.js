import { randomInt, randomUUID } from 'node:crypto';
import { createRefusal, createResponse, NO_CONTENT } from './responses';

export function createAccountState() {
  return { account: null, session: null, signInCode: null, watchlist: [], watchlistUpdateId: null, notifications: [] };
}

export const accountRoutes = {
  'POST /auth/code': (state, { body }) => {
    if (!/^\S+@\S+\.\S+$/.test(body.email)) {
      return createRefusal(422, 'invalid_email', 'Enter a full email address, like name@example.com.');
    }
    state.signInCode = String(randomInt(100_000, 1_000_000));
    return NO_CONTENT;
  },

  'POST /auth/verify': (state, { body: { code, currency } }) => {
    if (code !== state.signInCode) {
      return createRefusal(400, 'wrong_sign_in_code', 'Wrong code. Check the latest email and try again.');
    }
    state.signInCode = null;
    state.session = { sessionToken: randomUUID(), pushToken: randomUUID() };
    state.account ??= {
      id: randomUUID(),
      displayName: 'Trader',
      currency,
      notificationsEnabled: true,
      notificationEmail: null,
    };
    return createResponse({ ...state.session, account: state.account });
  },

  'DELETE /auth/session': state => {
    state.session = null;
    return NO_CONTENT;
  },

  'GET /account': state => createResponse(state.account),

  'PATCH /account': (state, { body }) => {
    state.account = { ...state.account, ...body };
    return createResponse(state.account);
  },

  'PUT /account/notification-email': (state, { body }) => {
    state.account = { ...state.account, notificationEmail: body.email };
    return createResponse(state.account);
  },

  'DELETE /account': state => {
    Object.assign(state, createAccountState(), { alerts: [], orders: [], redemptions: [] });
    return NO_CONTENT;
  },

  'GET /watchlist': state => createResponse({ tokenAddresses: state.watchlist }),

  'PUT /watchlist': (state, { body: { updateId, tokenAddresses, baseTokenAddresses } }) => {
    if (updateId === state.watchlistUpdateId) return createResponse({ tokenAddresses: state.watchlist });
    state.watchlistUpdateId = updateId;
    const isKept = address =>
      !baseTokenAddresses.includes(address) || (tokenAddresses.includes(address) && state.watchlist.includes(address));
    state.watchlist = [...new Set([...tokenAddresses, ...state.watchlist])].filter(isKept);
    return createResponse({ tokenAddresses: state.watchlist });
  },

  'GET /notifications': state => createResponse(state.notifications),

  'POST /notifications/acknowledge': (state, { body }) => {
    state.notifications = state.notifications.filter(({ id }) => !body.ids.includes(id));
    return NO_CONTENT;
  },
};
