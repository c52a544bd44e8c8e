import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectBalancesError } from '../slices/balancesSlice';
import {
  connectivityChanged,
  eventsReceived,
  foregroundChanged,
  matchEvent,
  selectCanSync,
  selectIsOffline,
  selectIsSocketOpen,
  socketStatusChanged,
  syncRequested,
} from '../slices/connectionSlice';
import { selectCurrency } from '../slices/settingsSlice';
import { selectTrackedTransactions } from '../slices/transactionsSlice';
import { selectActiveSubscriptionId } from '../slices/transfersSlice';
import { appStarted } from './appActions';
import { refreshBalances } from './balancesActions';
import { selectIsProfileSocketDown } from './profileSocketListeners';
import { trackTransactions } from './trackingActions';

export const POLL_INTERVAL_MS = 10_000;
// The server's limit. Older hashes are still polled.
const MAX_SUBSCRIBED_HASH_COUNT = 100;

/** Runs the anonymous socket and the poll while the app is in the foreground and has a network. */
export function registerConnectionListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: observeDevice });
  startListening({
    predicate: (action, state, previousState) => selectCanSync(state) !== selectCanSync(previousState),
    effect: runConnection,
  });
  startListening({
    predicate: (action, state, previousState) => isSocketOpened(action) || hasSubscriptionChanged(state, previousState),
    effect: sendSubscription,
  });
  startListening({
    matcher: isAnyOf(isSocketOpened, matchEvent('resync')),
    effect: (action, { dispatch }) => dispatch(syncRequested()),
  });
}

function isSocketOpened(action) {
  return socketStatusChanged.match(action) && action.payload;
}

function observeDevice(action, { dispatch, extra: { platform } }) {
  // 'inactive' counts as foreground: iOS reports it during Face ID and system dialogs.
  const handleAppState = appState => dispatch(foregroundChanged(appState !== 'background'));
  platform.connectivity.subscribe(isConnected => dispatch(connectivityChanged(isConnected)));
  platform.appState.subscribe(handleAppState);
  handleAppState(platform.appState.getCurrent());
}

async function runConnection(action, { cancelActiveListeners, delay, dispatch, getState, extra: { socket } }) {
  cancelActiveListeners();
  if (!selectCanSync(getState())) {
    socket.disconnect();
    return;
  }

  socket.connect({
    onEvents: events => dispatch(eventsReceived(events)),
    onStatusChange: isOpen => dispatch(socketStatusChanged(isOpen)),
  });
  dispatch(syncRequested());
  // `delay` rejects when the next run cancels this one.
  for (;;) {
    await delay(POLL_INTERVAL_MS);
    dispatch(pollServer());
  }
}

function pollServer() {
  return (dispatch, getState) => {
    const state = getState();
    const isSocketDown = !selectIsSocketOpen(state) || selectIsProfileSocketDown(state);
    if (isSocketDown || selectIsOffline(state) || selectBalancesError(state)) {
      dispatch(syncRequested());
      return;
    }
    dispatch(trackTransactions());
    // No event announces what the same wallet spends on another device.
    dispatch(refreshBalances());
  };
}

const selectSubscribedHashes = createSelector([selectTrackedTransactions], transactions =>
  transactions.flatMap(({ attempts }) => attempts.map(attempt => attempt.hash)).slice(-MAX_SUBSCRIBED_HASH_COUNT),
);

function hasSubscriptionChanged(state, previousState) {
  return (
    selectCurrency(state) !== selectCurrency(previousState) ||
    selectActiveSubscriptionId(state) !== selectActiveSubscriptionId(previousState) ||
    !shallowEqual(selectSubscribedHashes(state), selectSubscribedHashes(previousState))
  );
}

function sendSubscription(action, { getState, extra: { socket } }) {
  const subscriptionId = selectActiveSubscriptionId(getState());
  socket.send({
    type: 'subscribe',
    currency: selectCurrency(getState()),
    subscriptionIds: subscriptionId ? [subscriptionId] : [],
    transactionHashes: selectSubscribedHashes(getState()),
  });
}
