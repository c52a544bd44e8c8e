import {
  selectHasPin,
  selectWalletById,
  selectWallets,
  walletAdded,
  walletRemoved,
  walletSelected,
  walletUpdated,
} from '../slices/walletsSlice';
import { createWalletName, parseWalletName } from '../wallet/walletName';
import { getWalletId } from '../wallet/walletRecords';
import { refreshBiometricsStatus } from './lockActions';

/** Stores a created or imported wallet and makes it active. A wallet that needed a restore keeps its name. */
export function addWallet(dataKey, { address, privateKey, phrase, source, backedUp }) {
  return async (dispatch, getState, { vault }) => {
    const id = getWalletId(address);
    const listedWallet = selectWalletById(getState(), id);
    if (listedWallet && !listedWallet.needsRestore) {
      // The stored secret may include a phrase that this import lacks.
      dispatch(walletSelected(id));
      return;
    }
    const wallet = {
      id,
      name: listedWallet?.name ?? createWalletName(selectWallets(getState())),
      address,
      source,
      backedUp,
      createdAt: listedWallet?.createdAt ?? new Date().toISOString(),
      needsRestore: false,
    };
    await vault.addWallet(dataKey, wallet, { privateKey, phrase });
    dispatch(walletAdded(wallet));
  };
}

function updateWallet(walletId, changes) {
  return async (dispatch, getState, { vault }) => {
    const wallet = { ...selectWalletById(getState(), walletId), ...changes };
    if (!wallet.needsRestore) {
      await vault.updateWallet(wallet);
    }
    dispatch(walletUpdated(wallet));
  };
}

export function renameWallet(walletId, text) {
  return async (dispatch, getState) => {
    const otherWallets = selectWallets(getState()).filter(wallet => wallet.id !== walletId);
    await dispatch(updateWallet(walletId, { name: parseWalletName(text, otherWallets) }));
  };
}

export function markWalletBackedUp(walletId) {
  return updateWallet(walletId, { backedUp: true });
}

/** Deletes the wallet's key. The PIN and biometrics go with the last key. */
export function removeWallet(walletId) {
  return async (dispatch, getState, { vault }) => {
    await vault.removeWallet(walletId);
    dispatch(walletRemoved(walletId));
    // The keychain's listing alone must not cause a wipe: an iPhone that was just locked may omit items from it.
    if (!selectHasPin(getState()) && (await vault.listWallets()).length === 0) {
      await vault.wipeRecords();
      await dispatch(refreshBiometricsStatus());
    }
  };
}
