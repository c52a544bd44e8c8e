import { isAnyOf } from '@reduxjs/toolkit';
import { selectIsSignedIn, signedIn } from '../slices/accountSlice';
import { matchEvent, syncRequested } from '../slices/connectionSlice';
import { wipeStarted } from '../slices/lockSlice';
import { orderReceived } from '../slices/ordersSlice';
import { currencyChanged } from '../slices/settingsSlice';
import { watchlistReordered, watchlistToggled } from '../slices/watchlistSlice';
import { rethrowUnexpectedError } from '../utils/errors';
import { clearSession, getSessionToken, syncAccount } from './accountActions';
import { refreshAlerts } from './alertActions';
import { refreshOrders } from './orderActions';
import { refreshRedemptions } from './redemptionActions';
import { syncWatchlist } from './watchlistActions';

// A `session` event answers the socket's authentication. The user's events before it were not delivered.
const needsFullSync = isAnyOf(signedIn, syncRequested, matchEvent('session'));

/** Keeps the signed-in profile's records current. */
export function registerAccountListeners(startListening) {
  registerSync(startListening, syncAccount, [currencyChanged, matchEvent('account', 'sessionRevoked')]);
  registerSync(startListening, syncWatchlist, [watchlistToggled, watchlistReordered, matchEvent('watchlist')]);
  registerSync(startListening, refreshAlerts, [matchEvent('alert')]);
  registerSync(startListening, refreshOrders, [orderReceived, matchEvent('order')]);
  registerSync(startListening, refreshRedemptions, [matchEvent('redemption')]);
  registerSync(startListening, fetchNotifications, []);
  startListening({ predicate: matchEvent('notification'), effect: deliverNotificationEvents });
  startListening({ actionCreator: wipeStarted, effect: signOutForWipe });
}

/**
 * Dispatches `createThunk()` after each trigger. Runs never overlap, so responses are applied in request order. A failed
 * request leaves the cache as it is, and the next sync repeats it.
 */
function registerSync(startListening, createThunk, triggers) {
  let isRunning = false;
  let isRequested = false;

  startListening({
    matcher: isAnyOf(needsFullSync, ...triggers),
    effect: async (action, { dispatch, getState }) => {
      isRequested = true;
      if (isRunning) return;
      isRunning = true;
      try {
        while (isRequested && selectIsSignedIn(getState())) {
          isRequested = false;
          await dispatch(createThunk()).catch(rethrowUnexpectedError);
        }
      } finally {
        isRunning = false;
      }
    },
  });
}

function fetchNotifications() {
  return (dispatch, getState, { notificationInbox }) => notificationInbox.fetchPending();
}

function deliverNotificationEvents({ payload: events }, { extra: { notificationInbox } }) {
  const notifications = events.filter(event => event.type === 'notification');
  return notificationInbox.deliverNotifications(notifications).catch(rethrowUnexpectedError);
}

/** A wipe needs no PIN, so it must not leave the profile to whoever holds the phone, even offline. */
async function signOutForWipe(action, { dispatch, getState, extra: { accountApi } }) {
  if (!selectIsSignedIn(getState())) return;
  const sessionToken = await dispatch(getSessionToken());
  await dispatch(clearSession());
  await accountApi.revokeSession(sessionToken).catch(rethrowUnexpectedError);
}
