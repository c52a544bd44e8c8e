import { hexlify, randomBytes } from 'ethers';
import {
  selectPendingDeletions,
  selectSubscription,
  subscriptionCreated,
  subscriptionDeleted,
  transfersFailed,
  transfersReceived,
} from '../slices/transfersSlice';
import { rethrowUnexpectedError } from '../utils/errors';
import { createRequestOrder } from '../utils/requestOrder';

const SUBSCRIPTION_ID_BYTES = 16;

const startRequest = createRequestOrder();

/** Fetches the new incoming transfers of `wallet`. The first call makes the server start recording them. */
export function refreshTransfers({ id: walletId, address }) {
  return async (dispatch, getState) => {
    if (!selectSubscription(getState(), walletId)) {
      // The id is a secret, so that knowing an address is not enough to read or delete its history.
      const subscriptionId = hexlify(randomBytes(SUBSCRIPTION_ID_BYTES));
      dispatch(subscriptionCreated({ walletId, address, subscriptionId }));
    }
    try {
      await dispatch(fetchTransferPages(walletId));
    } catch (error) {
      rethrowUnexpectedError(error);
      dispatch(transfersFailed({ walletId, message: error.message }));
    }
  };
}

function fetchTransferPages(walletId) {
  return async (dispatch, getState, { chainApi }) => {
    const subscription = selectSubscription(getState(), walletId);
    const fromBlock = subscription.nextFromBlock;
    const acceptResponse = startRequest(walletId);
    const { hasMore, ...page } = await chainApi.fetchTransfers(subscription, fromBlock);

    const isSubscribed = selectSubscription(getState(), walletId)?.subscriptionId === subscription.subscriptionId;
    if (!isSubscribed || !acceptResponse()) {
      return;
    }
    dispatch(transfersReceived({ walletId, fromBlock, ...page }));
    if (hasMore && page.nextFromBlock > fromBlock) {
      await dispatch(fetchTransferPages(walletId));
    }
  };
}

/** Deletes the server's records of removed wallets. A deletion that fails stays queued for the next sync. */
export function deleteRemovedSubscriptions() {
  return async (dispatch, getState, { chainApi }) => {
    try {
      for (const subscription of selectPendingDeletions(getState())) {
        await chainApi.deleteTransfers(subscription);
        dispatch(subscriptionDeleted(subscription.subscriptionId));
      }
    } catch (error) {
      rethrowUnexpectedError(error);
    }
  };
}
