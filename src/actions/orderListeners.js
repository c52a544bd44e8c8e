import { isAnyOf } from '@reduxjs/toolkit';
import { signedIn } from '../slices/accountSlice';
import { matchEvent, syncRequested } from '../slices/connectionSlice';
import { orderReceived } from '../slices/ordersSlice';
import { refreshOrders } from './orderActions';

export function registerOrderListeners(startListening) {
  // An `order` event lacks the fill's amounts, and a list that was in flight during a write may predate it.
  startListening({
    matcher: isAnyOf(syncRequested, signedIn, matchEvent('order'), orderReceived),
    effect: (action, { dispatch }) => dispatch(refreshOrders()),
  });
}
