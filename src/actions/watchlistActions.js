import { randomBytes, uuidV4 } from 'ethers';
import { shallowEqual } from 'react-redux';
import {
  selectPendingWatchlistUpdate,
  selectSyncedWatchlist,
  selectWatchlist,
  watchlistSynced,
  watchlistUpdateStarted,
} from '../slices/watchlistSlice';
import { sendProfileRequest } from './accountActions';

/** Returns null without edits. An unanswered update is repeated unchanged first, because it may have been applied. */
function getNextUpdate(state) {
  const pendingUpdate = selectPendingWatchlistUpdate(state);
  if (pendingUpdate) return pendingUpdate;

  const tokenAddresses = selectWatchlist(state);
  const baseTokenAddresses = selectSyncedWatchlist(state);
  if (shallowEqual(tokenAddresses, baseTokenAddresses)) return null;
  return { updateId: uuidV4(randomBytes(16)), tokenAddresses, baseTokenAddresses };
}

function downloadWatchlist() {
  return async (dispatch, getState) => {
    const sentTokenAddresses = selectWatchlist(getState());
    const { tokenAddresses } = await dispatch(sendProfileRequest(({ accountApi }) => accountApi.fetchWatchlist()));
    dispatch(watchlistSynced({ sentTokenAddresses, tokenAddresses }));
  };
}

function uploadEdits(update) {
  return async (dispatch, getState) => {
    dispatch(watchlistUpdateStarted(update));
    const { tokenAddresses } = await dispatch(
      sendProfileRequest(({ accountApi }) => accountApi.updateWatchlist(update)),
    );
    dispatch(watchlistSynced({ sentTokenAddresses: update.tokenAddresses, tokenAddresses }));

    const nextUpdate = getNextUpdate(getState());
    if (nextUpdate) await dispatch(uploadEdits(nextUpdate));
  };
}

/** Sends this device's edits, if it has any, and stores the list that the server merged from all devices. */
export function syncWatchlist() {
  return (dispatch, getState) => {
    const update = getNextUpdate(getState());
    return dispatch(update ? uploadEdits(update) : downloadWatchlist());
  };
}
