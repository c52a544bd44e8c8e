import { createAction, createSlice } from '@reduxjs/toolkit';
import { walletsLoaded } from './walletsSlice';

const initialState = { isVaultLoaded: false, isLocked: false, biometryType: null, isBiometricsEnabled: false };

/** The vault is about to be erased without the PIN. Other domains drop what the lock screen protects. */
export const wipeStarted = createAction('lock/wipeStarted');

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state) {
      state.isLocked = true;
    },
    appUnlocked(state) {
      state.isLocked = false;
    },
    biometricsStatusChanged(state, { payload }) {
      state.biometryType = payload.biometryType;
      state.isBiometricsEnabled = payload.isBiometricsEnabled;
    },
    vaultWiped(state) {
      state.isLocked = false;
      state.isBiometricsEnabled = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(walletsLoaded, (state, { payload: vaultWallets }) => {
      state.isVaultLoaded = true;
      state.isLocked = vaultWallets.length > 0;
    });
  },
});

export const { appLocked, appUnlocked, biometricsStatusChanged, vaultWiped } = lockSlice.actions;

export const selectIsVaultLoaded = state => state.lock.isVaultLoaded;
export const selectIsLocked = state => state.lock.isLocked;
export const selectBiometryType = state => state.lock.biometryType;
export const selectIsBiometricsEnabled = state => state.lock.isBiometricsEnabled;
