import { balancesFailed, balancesReceived } from '../slices/balancesSlice';
import { selectActiveWallet, selectWalletById } from '../slices/walletsSlice';
import { rethrowUnexpectedError } from '../utils/errors';
import { createRequestOrder } from '../utils/requestOrder';

const startRequest = createRequestOrder();

/** Fetches, caches and returns the balances of `wallet`. */
export function fetchBalances(wallet) {
  return async (dispatch, getState, { chainApi }) => {
    const acceptResponse = startRequest(wallet.id);

    function dispatchIfCurrent(action) {
      if (selectWalletById(getState(), wallet.id) && acceptResponse()) {
        dispatch(action);
      }
    }

    try {
      const balances = await chainApi.fetchBalances(wallet.address);
      dispatchIfCurrent(balancesReceived({ walletId: wallet.id, balances, updatedAt: Date.now() }));
      return balances;
    } catch (error) {
      dispatchIfCurrent(balancesFailed({ walletId: wallet.id, message: error.message }));
      throw error;
    }
  };
}

/** Updates the cache of `walletId`, by default the active wallet. `selectBalancesError` reports a failed call. */
export function refreshBalances(walletId) {
  return async (dispatch, getState) => {
    const wallet = walletId ? selectWalletById(getState(), walletId) : selectActiveWallet(getState());
    if (!wallet) {
      return;
    }
    try {
      await dispatch(fetchBalances(wallet));
    } catch (error) {
      rethrowUnexpectedError(error);
    }
  };
}
