import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getToken } from '../ethereum/catalog';

/**
 * `syncedTokenAddresses` is the list that the server last returned. Its difference from `tokenAddresses` is the set of
 * edits that the server has not confirmed. `pendingUpdate` is the request body that it has not answered.
 */
export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState: { tokenAddresses: [], syncedTokenAddresses: [], pendingUpdate: null },
  reducers: {
    watchlistToggled(state, { payload: tokenAddress }) {
      if (state.tokenAddresses.includes(tokenAddress)) {
        state.tokenAddresses = state.tokenAddresses.filter(address => address !== tokenAddress);
      } else {
        state.tokenAddresses.push(tokenAddress);
      }
    },
    /** Changes only the order: a sync during the drag may have added or removed a token. */
    watchlistReordered(state, { payload: tokenAddresses }) {
      const orderedAddresses = tokenAddresses.filter(address => state.tokenAddresses.includes(address));
      state.tokenAddresses = [...new Set([...orderedAddresses, ...state.tokenAddresses])];
    },
    watchlistUpdateStarted(state, { payload: update }) {
      state.pendingUpdate = update;
    },
    /** Stores the server's answer to `sentTokenAddresses`, keeping edits made while the request was in flight. */
    watchlistSynced(state, { payload: { sentTokenAddresses, tokenAddresses } }) {
      state.pendingUpdate = null;
      state.syncedTokenAddresses = tokenAddresses;
      if (shallowEqual(state.tokenAddresses, sentTokenAddresses)) {
        // An unchanged list keeps its identity: a new one would interrupt a drag.
        if (!shallowEqual(sentTokenAddresses, tokenAddresses)) state.tokenAddresses = tokenAddresses;
        return;
      }
      const removedAddresses = sentTokenAddresses.filter(address => !tokenAddresses.includes(address));
      const addedAddresses = tokenAddresses.filter(address => !sentTokenAddresses.includes(address));
      const keptAddresses = state.tokenAddresses.filter(address => !removedAddresses.includes(address));
      state.tokenAddresses = [...new Set([...keptAddresses, ...addedAddresses])];
    },
    watchlistSyncReset(state) {
      state.pendingUpdate = null;
      state.syncedTokenAddresses = [];
    },
  },
});

export const { watchlistToggled, watchlistReordered, watchlistUpdateStarted, watchlistSynced, watchlistSyncReset } =
  watchlistSlice.actions;

export const selectWatchlist = state => state.watchlist.tokenAddresses;
export const selectSyncedWatchlist = state => state.watchlist.syncedTokenAddresses;
export const selectPendingWatchlistUpdate = state => state.watchlist.pendingUpdate;
export const selectIsWatched = (state, tokenAddress) => selectWatchlist(state).includes(tokenAddress);

/** Leaves out tokens that this version's catalog lacks, which another device may have starred. */
export const selectWatchedTokens = createSelector(selectWatchlist, addresses =>
  addresses.map(getToken).filter(Boolean),
);
