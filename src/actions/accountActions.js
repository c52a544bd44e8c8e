import {
  accountReceived,
  selectAccount,
  selectEmail,
  selectIsSignedIn,
  selectLastAccountId,
  signedIn,
  signedOut,
} from '../slices/accountSlice';
import { currencyChanged, selectCurrency } from '../slices/settingsSlice';
import { watchlistSyncReset } from '../slices/watchlistSlice';
import { AppError } from '../utils/errors';

export function signIn(email, code) {
  return async (dispatch, getState, { accountApi, notificationInbox, sessionStore }) => {
    const currency = selectCurrency(getState());
    const { account, pushToken, sessionToken } = await accountApi.verifySignInCode({ email, code, currency });
    await sessionStore.saveToken(sessionToken);
    await notificationInbox.savePushToken(pushToken);

    // A returning profile keeps its sync state, so that tokens removed on another device meanwhile stay removed.
    if (account.id !== selectLastAccountId(getState())) dispatch(watchlistSyncReset());
    if (account.currency !== currency) dispatch(currencyChanged(account.currency));
    dispatch(signedIn({ account, email }));
  };
}

export function getSessionToken() {
  // On iOS a keychain item outlives an uninstall, so its presence does not mean that the user is signed in.
  return async (dispatch, getState, { sessionStore }) =>
    selectIsSignedIn(getState()) ? sessionStore.getToken() : null;
}

/** Removes the profile's tokens and records from this device. Wallets are not part of a profile. */
export function clearSession({ hasSessionExpired = false } = {}) {
  return async (dispatch, getState, { notificationInbox, sessionStore }) => {
    dispatch(signedOut({ hasSessionExpired }));
    await Promise.all([notificationInbox.removePushToken(), sessionStore.removeToken()]);
  };
}

/** Handles a 401. */
export function expireSession() {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) await dispatch(clearSession({ hasSessionExpired: true }));
  };
}

export function signOut() {
  return async (dispatch, getState, { accountApi }) => {
    await accountApi.revokeSession(await dispatch(getSessionToken()));
    await dispatch(clearSession());
  };
}

export function deleteAccount() {
  return async (dispatch, getState, { accountApi }) => {
    await accountApi.deleteAccount();
    await dispatch(clearSession());
  };
}

/** Resolves to the response of `sendRequest(services)`, and rejects if the user signed out before it arrived. */
export function sendProfileRequest(sendRequest) {
  return async (dispatch, getState, services) => {
    const accountId = selectAccount(getState())?.id;
    const response = await sendRequest(services);
    if (selectAccount(getState())?.id !== accountId) throw new AppError('signed_out', 'You’ve been signed out.');
    return response;
  };
}

export function updateAccount(changes) {
  return requestAccount(({ accountApi }) => accountApi.updateAccount(changes));
}

export function setEmailNotifications(isEnabled) {
  return (dispatch, getState) => {
    const email = isEnabled ? selectEmail(getState()) : null;
    return dispatch(requestAccount(({ accountApi }) => accountApi.setNotificationEmail(email)));
  };
}

/** Uploads a display currency that was chosen on this device, or else downloads the profile. */
export function syncAccount() {
  return (dispatch, getState) => {
    if (hasUnsyncedCurrency(getState())) return dispatch(updateAccount({ currency: selectCurrency(getState()) }));
    return dispatch(requestAccount(({ accountApi }) => accountApi.fetchAccount()));
  };
}

function hasUnsyncedCurrency(state) {
  return selectCurrency(state) !== selectAccount(state).currency;
}

/** Stores the profile that `sendRequest` returns, and adopts its currency unless this device has chosen another. */
function requestAccount(sendRequest) {
  return async (dispatch, getState) => {
    const hadUnsyncedCurrency = hasUnsyncedCurrency(getState());
    const account = await dispatch(sendProfileRequest(sendRequest));
    const keepsLocalCurrency = hadUnsyncedCurrency || hasUnsyncedCurrency(getState());
    dispatch(accountReceived(account));
    if (!keepsLocalCurrency && account.currency !== selectCurrency(getState())) {
      dispatch(currencyChanged(account.currency));
    }
  };
}
