import { createResponse } from './responses';

export const orderRoutes = {
  'GET /orders': state => createResponse(state.orders),
};
