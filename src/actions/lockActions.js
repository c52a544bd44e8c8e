import { biometricsStatusChanged, vaultWiped, wipeStarted } from '../slices/lockSlice';
import { selectWallets, walletRemoved, walletsLoaded } from '../slices/walletsSlice';

export function refreshBiometricsStatus() {
  return async (dispatch, getState, { vault }) => {
    dispatch(biometricsStatusChanged(await vault.getBiometricsStatus()));
  };
}

/** Reads the wallets from the keychain, and locks the app if there are any. */
export function loadVault() {
  return async (dispatch, getState, { vault }) => {
    await dispatch(refreshBiometricsStatus());
    dispatch(walletsLoaded(await vault.listWallets()));
  };
}

export function enableBiometrics(dataKey) {
  return async (dispatch, getState, { vault }) => {
    await vault.enableBiometrics(dataKey);
    await dispatch(refreshBiometricsStatus());
  };
}

export function disableBiometrics() {
  return async (dispatch, getState, { vault }) => {
    await vault.disableBiometrics();
    await dispatch(refreshBiometricsStatus());
  };
}

export function wipeVault() {
  return async (dispatch, getState, { persistence, vault }) => {
    // Stored first: an app that is killed after the keys are erased starts without a lock screen.
    dispatch(wipeStarted());
    await persistence.save();
    await vault.wipeRecords();
    selectWallets(getState()).forEach(wallet => dispatch(walletRemoved(wallet.id)));
    dispatch(vaultWiped());
  };
}
