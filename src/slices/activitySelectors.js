import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createEntry, listIncomingEntries, mergeEntries } from '../ethereum/activity';
import { selectOrders } from './ordersSlice';
import { selectRedemptions } from './redemptionsSlice';
import { selectWalletTransactions } from './transactionsSlice';
import { selectTransfers } from './transfersSlice';
import { selectActiveWallet, selectWalletById, selectWallets } from './walletsSlice';

// Memoized per record, so that a change to one transaction does not rebuild the whole history.
const getTransactionEntry = weakMapMemoize(createEntry);

const selectTransactionEntries = createSelector([selectWalletTransactions], transactions =>
  transactions.map(transaction => getTransactionEntry(transaction)),
);

const selectIncomingEntries = createSelector(
  [selectWalletById, selectTransfers, selectRedemptions, selectOrders],
  (wallet, transfers, redemptions, orders) =>
    wallet ? listIncomingEntries(wallet, { transfers, redemptions, orders }) : [],
);

const selectWalletActivity = createSelector([selectTransactionEntries, selectIncomingEntries], mergeEntries);

export function selectActivity(state) {
  return selectWalletActivity(state, selectActiveWallet(state)?.id);
}

/** Selects the entry of any wallet that has `id`, or else `hash`. */
export function selectActivityEntry(state, { id, hash }) {
  return selectWallets(state)
    .map(wallet => selectWalletActivity(state, wallet.id).find(entry => (id ? entry.id === id : entry.hash === hash)))
    .find(Boolean);
}
