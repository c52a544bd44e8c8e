import { selectWalletById, selectWallets, walletAdded, walletRemoved, walletUpdated } from '../slices/walletsSlice';
import { createWalletName, parseWalletName } from '../wallet/walletName';
import { getWalletId } from '../wallet/walletRecords';
import { refreshBiometricsStatus } from './lockActions';

/** Stores a created or imported wallet and makes it active. A wallet that needed a restore keeps its name. */
export function addWallet(dataKey, { address, privateKey, phrase, source, backedUp }) {
  return async (dispatch, getState, { vault }) => {
    const id = getWalletId(address);
    const listedWallet = selectWalletById(getState(), id);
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
    const remainingWallets = await vault.listWallets();
    if (remainingWallets.length === 0) {
      await vault.wipeRecords();
      await dispatch(refreshBiometricsStatus());
    }
  };
}
