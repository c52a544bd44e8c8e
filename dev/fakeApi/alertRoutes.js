import { randomUUID } from 'node:crypto';
import { ETHER_ADDRESS } from '../../src/ethereum/catalog';
import { createResponse, NO_CONTENT } from './responses';

export function createAlertRecord(fields) {
  return {
    id: randomUUID(),
    priceId: 'eth',
    direction: 'above',
    target: '3000',
    currency: 'USD',
    status: 'active',
    triggeredAt: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function createAlertNotification() {
  return {
    id: randomUUID(),
    kind: 'alert',
    title: 'ETH rose above $3,000',
    body: 'Ether reached $3,010.00.',
    tokenAddress: ETHER_ADDRESS,
  };
}

export const alertRoutes = {
  'GET /alerts': state => createResponse(state.alerts),

  'POST /alerts': (state, { body }) => {
    const alert = createAlertRecord(body);
    state.alerts = [alert, ...state.alerts];
    return createResponse(alert, 201);
  },

  'POST /alerts/{alert_id}/rearm': (state, { pathId }) => {
    const alert = state.alerts.find(({ id }) => id === pathId);
    return createResponse(Object.assign(alert, { status: 'active', triggeredAt: null }));
  },

  'DELETE /alerts/{alert_id}': (state, { pathId }) => {
    state.alerts = state.alerts.filter(({ id }) => id !== pathId);
    return NO_CONTENT;
  },
};
