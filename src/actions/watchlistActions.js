import { shallowEqual } from 'react-redux';
import { selectSyncedWatchlist, selectWatchlist, watchlistSynced } from '../slices/watchlistSlice';
import { callAccountApi } from './accountActions';

/** Sends this device's edits, if it has any, and stores the list that the server merged from all devices. */
export function syncWatchlist() {
  return async (dispatch, getState) => {
    const sentTokenAddresses = selectWatchlist(getState());
    const baseTokenAddresses = selectSyncedWatchlist(getState());

    function sendRequest(accountApi) {
      if (shallowEqual(sentTokenAddresses, baseTokenAddresses)) return accountApi.fetchWatchlist();
      return accountApi.updateWatchlist({ tokenAddresses: sentTokenAddresses, baseTokenAddresses });
    }

    const { tokenAddresses } = await dispatch(callAccountApi(sendRequest));
    dispatch(watchlistSynced({ sentTokenAddresses, tokenAddresses }));
  };
}
