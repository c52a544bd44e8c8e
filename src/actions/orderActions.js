import { getToken } from '../ethereum/catalog';
import { buildOrderTypedData } from '../ethereum/order';
import { selectIsSignedIn } from '../slices/accountSlice';
import { orderReceived, ordersFailed, ordersReceived } from '../slices/ordersSlice';
import { rethrowUnexpectedError } from '../utils/errors';
import { sendProfileRequest } from './accountActions';

/** A newer version of the app, on another device, may have traded a token that this one cannot show. */
function hasKnownTokens(order) {
  return getToken(order.srcToken) && getToken(order.dstToken);
}

/** Updates the cached orders. `selectOrdersError` reports a failed call. */
export function refreshOrders() {
  return async (dispatch, getState) => {
    try {
      const orders = await dispatch(sendProfileRequest(({ orderApi }) => orderApi.fetchOrders()));
      dispatch(ordersReceived(orders.filter(hasKnownTokens)));
    } catch (error) {
      rethrowUnexpectedError(error);
      if (selectIsSignedIn(getState())) {
        dispatch(ordersFailed({ code: error.code, message: error.message }));
      }
    }
  };
}

/** Signs `order` and sends it to the server. Signatures are deterministic, so a retry cannot place it twice. */
export function placeOrder(order, signer) {
  return async (dispatch, getState, { config }) => {
    const { domain, types, message } = buildOrderTypedData(order, config);
    const signature = await signer.signTypedData(domain, types, message);
    const placedOrder = await dispatch(
      sendProfileRequest(({ orderApi }) => orderApi.createOrder({ ...order, signature })),
    );
    dispatch(orderReceived(placedOrder));
  };
}

/** Rejects with the code `fill_pending` once the fill is signed. The server then cancels only if that fill fails. */
export function cancelOrder(orderId) {
  return async dispatch => {
    const order = await dispatch(sendProfileRequest(({ orderApi }) => orderApi.cancelOrder(orderId)));
    dispatch(orderReceived(order));
  };
}

/** Like `cancelOrder`, but also resolves when the cancel applies only if the signed fill fails. */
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
