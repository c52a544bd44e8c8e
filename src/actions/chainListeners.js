import { isAnyOf } from '@reduxjs/toolkit';
import { matchEvent, selectCanSync, syncRequested } from '../slices/connectionSlice';
import { selectTransaction, transactionUpdated } from '../slices/transactionsSlice';
import { selectActiveWallet, selectWallets, walletRemoved } from '../slices/walletsSlice';
import { refreshBalances } from './balancesActions';
import { trackTransactions } from './trackingActions';
import { deleteRemovedSubscriptions, refreshTransfers } from './transfersActions';

/** Keeps balances, incoming transfers and transaction records current. */
export function registerChainListeners(startListening) {
  const isActiveWalletOutdated = isAnyOf(syncRequested, matchEvent('transfer', 'order', 'redemption'));
  startListening({
    predicate: (action, state, previousState) =>
      isActiveWalletOutdated(action) || (selectCanSync(state) && hasActiveWalletChanged(state, previousState)),
    effect: (action, { dispatch, getState }) => {
      const wallet = selectActiveWallet(getState());
      return wallet && dispatch(refreshWallet(wallet));
    },
  });

  // The server stops recording an address after 90 days without a request, so each foreground refreshes every wallet.
  startListening({
    predicate: (action, state, previousState) => selectCanSync(state) && !selectCanSync(previousState),
    effect: (action, { dispatch, getState }) => {
      const otherWallets = selectWallets(getState()).filter(wallet => wallet !== selectActiveWallet(getState()));
      return Promise.all(otherWallets.map(wallet => dispatch(refreshWallet(wallet))));
    },
  });

  startListening({
    matcher: isAnyOf(syncRequested, matchEvent('transaction')),
    effect: (action, { dispatch }) => dispatch(trackTransactions()),
  });

  startListening({
    actionCreator: transactionUpdated,
    effect: async ({ payload: { id } }, { dispatch, getState, getOriginalState }) => {
      const { walletId, status } = selectTransaction(getState(), id);
      if (status !== selectTransaction(getOriginalState(), id).status) {
        await dispatch(refreshBalances(walletId));
      }
    },
  });

  startListening({
    matcher: isAnyOf(syncRequested, walletRemoved),
    effect: (action, { dispatch }) => dispatch(deleteRemovedSubscriptions()),
  });
}

function hasActiveWalletChanged(state, previousState) {
  return selectActiveWallet(state)?.id !== selectActiveWallet(previousState)?.id;
}

function refreshWallet(wallet) {
  return dispatch => Promise.all([dispatch(refreshBalances(wallet.id)), dispatch(refreshTransfers(wallet))]);
}
