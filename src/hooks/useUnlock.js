import { Wallet } from 'ethers';
import { createContext, useContext, useMemo } from 'react';
import { showToast } from '../components/Toast';
import { selectWalletById } from '../slices/walletsSlice';
import { useServices } from './useServices';

/** Holds `requestDataKey`, which UnlockProvider implements. */
export const UnlockContext = createContext(null);

/**
 * Returns functions that ask for the PIN or biometrics, and resolve to null if the user cancels. Each takes
 * `{ reason }`, a line that the prompt shows. Use the result for one action, and keep it out of Redux.
 */
export function useUnlock() {
  const requestDataKey = useContext(UnlockContext);
  const { store, vault } = useServices();

  return useMemo(() => {
    async function requestSecret(walletId, options) {
      if (selectWalletById(store.getState(), walletId).needsRestore) {
        showToast('This wallet’s key isn’t on this phone. Restore it from Home first.', 'negative');
        return null;
      }
      const dataKey = await requestDataKey(options);
      return dataKey && vault.readSecret(dataKey, walletId);
    }

    async function requestSigner(walletId, options) {
      const secret = await requestSecret(walletId, options);
      return secret && new Wallet(secret.privateKey);
    }

    return { requestDataKey, requestSecret, requestSigner };
  }, [requestDataKey, store, vault]);
}
