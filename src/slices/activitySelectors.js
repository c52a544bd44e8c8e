import { createSelector } from '@reduxjs/toolkit';
import { buildActivity } from '../ethereum/activity';
import { selectOrders } from './ordersSlice';
import { selectRedemptions } from './redemptionsSlice';
import { selectWalletTransactions } from './transactionsSlice';
import { selectTransfers } from './transfersSlice';
import { selectActiveWallet, selectWalletById, selectWallets } from './walletsSlice';

const selectWalletActivity = createSelector(
  [selectWalletById, selectWalletTransactions, selectTransfers, selectRedemptions, selectOrders],
  (wallet, transactions, transfers, redemptions, orders) =>
    wallet ? buildActivity(wallet, { transactions, transfers, redemptions, orders }) : [],
);

export function selectActivity(state) {
  return selectWalletActivity(state, selectActiveWallet(state)?.id);
}

/** Selects the entry of any wallet that has `id`, or else `hash`. */
export function selectActivityEntry(state, { id, hash }) {
  return selectWallets(state)
    .map(wallet => selectWalletActivity(state, wallet.id).find(entry => (id ? entry.id === id : entry.hash === hash)))
    .find(Boolean);
}
