import { createSlice } from '@reduxjs/toolkit';
import { selectActiveWallet, walletRemoved } from './walletsSlice';

const NO_TRANSFERS = [];

/** Incoming transfers, and each wallet's subscription to the server's record of them. */
export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: { itemsByWalletId: {}, subscriptionByWalletId: {}, errorByWalletId: {}, pendingDeletions: [] },
  reducers: {
    subscriptionCreated(state, { payload: { walletId, address, subscriptionId } }) {
      state.subscriptionByWalletId[walletId] = { address, subscriptionId, nextFromBlock: 0, trackedSince: null };
    },
    subscriptionDeleted(state, { payload: subscriptionId }) {
      state.pendingDeletions = state.pendingDeletions.filter(other => other.subscriptionId !== subscriptionId);
    },
    /** Replaces the transfers from `fromBlock` on, which drops those that a reorganization removed. */
    transfersReceived(state, { payload: { walletId, fromBlock, transfers, nextFromBlock, trackedSince } }) {
      const subscription = state.subscriptionByWalletId[walletId];
      const cachedTransfers = state.itemsByWalletId[walletId] ?? [];
      // After a subscription expires, the server starts again without the transfers that it had recorded.
      const isRestarted = subscription.trackedSince !== trackedSince;
      if (transfers.length > 0 || cachedTransfers.at(-1)?.blockNumber >= fromBlock) {
        const keptTransfers = cachedTransfers.filter(transfer => isRestarted || transfer.blockNumber < fromBlock);
        state.itemsByWalletId[walletId] = [...keptTransfers, ...transfers];
      }
      Object.assign(subscription, { nextFromBlock, trackedSince });
      delete state.errorByWalletId[walletId];
    },
    transfersFailed(state, { payload: { walletId, message } }) {
      state.errorByWalletId[walletId] = message;
    },
  },
  extraReducers: builder => {
    builder.addCase(walletRemoved, (state, { payload: walletId }) => {
      if (state.subscriptionByWalletId[walletId]) {
        state.pendingDeletions.push(state.subscriptionByWalletId[walletId]);
      }
      delete state.itemsByWalletId[walletId];
      delete state.subscriptionByWalletId[walletId];
      delete state.errorByWalletId[walletId];
    });
  },
  selectors: {
    selectTransfers: (state, walletId) => state.itemsByWalletId[walletId] ?? NO_TRANSFERS,
    selectSubscription: (state, walletId) => state.subscriptionByWalletId[walletId],
    selectPendingDeletions: state => state.pendingDeletions,
  },
});

export const { subscriptionCreated, subscriptionDeleted, transfersReceived, transfersFailed } = transfersSlice.actions;
export const { selectTransfers, selectSubscription, selectPendingDeletions } = transfersSlice.selectors;

export function selectActiveSubscriptionId(state) {
  return selectSubscription(state, selectActiveWallet(state)?.id)?.subscriptionId;
}

/** Selects the time from which the server has recorded the active wallet, or null before its first response. */
export function selectTrackedSince(state) {
  return selectSubscription(state, selectActiveWallet(state)?.id)?.trackedSince ?? null;
}

export function selectTransfersError(state) {
  return state.transfers.errorByWalletId[selectActiveWallet(state)?.id] ?? null;
}
