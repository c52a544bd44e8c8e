import { createSlice } from '@reduxjs/toolkit';

/** `email` is kept here because the server stores only a hash of it. `lastAccountId` outlives a sign-out. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: { profile: null, email: null, lastAccountId: null, hasSessionExpired: false },
  reducers: {
    signedIn(state, { payload: { account, email } }) {
      state.profile = account;
      state.email = email;
      state.lastAccountId = account.id;
    },
    accountReceived(state, { payload: account }) {
      state.profile = account;
    },
    signedOut(state, { payload: { hasSessionExpired = false } = {} }) {
      state.profile = null;
      state.email = null;
      state.hasSessionExpired = hasSessionExpired;
    },
  },
  selectors: {
    selectAccount: state => state.profile,
    selectIsSignedIn: state => state.profile !== null,
    selectEmail: state => state.email,
    selectLastAccountId: state => state.lastAccountId,
    selectHasSessionExpired: state => state.hasSessionExpired,
  },
});

export const { signedIn, accountReceived, signedOut } = accountSlice.actions;
export const { selectAccount, selectIsSignedIn, selectEmail, selectLastAccountId, selectHasSessionExpired } =
  accountSlice.selectors;
