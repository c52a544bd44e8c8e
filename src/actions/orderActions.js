import { getToken } from '../ethereum/catalog';
import { buildOrderTypedData } from '../ethereum/order';
import { selectIsSignedIn } from '../slices/accountSlice';
import { orderReceived, ordersFailed, ordersReceived } from '../slices/ordersSlice';
import { rethrowUnexpectedError } from '../utils/errors';
import { callAccountApi } from './accountActions';

/** A newer version of the app, on another device, may have traded a token that this one cannot show. */
function hasKnownTokens(order) {
  return getToken(order.srcToken) && getToken(order.dstToken);
}

/** Updates the cached orders. `selectOrdersError` reports a failed call. */
export function refreshOrders() {
  return async (dispatch, getState, { orderApi }) => {
    try {
      const orders = await dispatch(callAccountApi(() => orderApi.fetchOrders()));
      dispatch(ordersReceived(orders.filter(hasKnownTokens)));
    } catch (error) {
      rethrowUnexpectedError(error);
      if (selectIsSignedIn(getState())) {
        dispatch(ordersFailed({ code: error.code, message: error.message }));
      }
    }
  };
}

/** Signs `order` and hands it to the server. Signatures are deterministic, so a retry cannot place it twice. */
export function placeOrder(order, signer) {
  return async (dispatch, getState, { orderApi, config }) => {
    const { domain, types, message } = buildOrderTypedData(order, config);
    const signature = await signer.signTypedData(domain, types, message);
    dispatch(orderReceived(await orderApi.createOrder({ ...order, signature })));
  };
}

/** Rejects with the code `fill_pending` once the fill is signed. The server then cancels only if that fill fails. */
export function cancelOrder(orderId) {
  return async (dispatch, getState, { orderApi }) => {
    dispatch(orderReceived(await orderApi.cancelOrder(orderId)));
  };
}

/** Like `cancelOrder`, but content with a cancel that applies only if the signed fill fails. */
export function requestOrderCancel(orderId) {
  return async dispatch => {
    try {
      await dispatch(cancelOrder(orderId));
    } catch (error) {
      if (error.code !== 'fill_pending') {
        throw error;
      }
    }
  };
}
