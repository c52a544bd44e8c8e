/* eslint-env jest */
import nodeCrypto from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { id as hashText } from 'ethers';
import { loadVault } from '../src/actions/lockActions';
import { addWallet, renameWallet } from '../src/actions/walletActions';
import { appUnlocked } from '../src/slices/lockSlice';
import { selectActiveWallet, selectHasPin } from '../src/slices/walletsSlice';
import { registerNativeKeyDerivation } from '../src/wallet/keyDerivation';
import { deriveWallet } from '../src/wallet/phrase';
import { parsePrivateKey } from '../src/wallet/privateKey';
import { createVault } from '../src/wallet/vault';

export const TEST_PIN = '482915';
export const { address: TEST_ADDRESS, privateKey: TEST_PRIVATE_KEY } = parsePrivateKey(hashText('koban test wallet'));

// Synchronous, so that a derivation completes under fake timers.
registerNativeKeyDerivation({
  pbkdf2Sync: nodeCrypto.pbkdf2Sync,
  scrypt: (password, salt, keyLength, options, callback) =>
    callback(null, nodeCrypto.scryptSync(password, salt, keyLength, options)),
});

/** Returns the real vault on `platform`'s keychain, with the lowest scrypt cost. */
export function createTestVault({ secureStorage, biometrics }) {
  return createVault({ secureStorage, biometrics, scryptCost: { N: 2, r: 1, p: 1 } });
}

/** Stores a wallet under TEST_PIN, makes it active and leaves the app unlocked. Call it before rendering. */
export async function addTestWallet(services, { privateKey = TEST_PRIVATE_KEY, phrase, name, backedUp = true } = {}) {
  const { dispatch, getState } = services.store;
  const vault = createTestVault(services.platform);
  const keys = phrase ? deriveWallet(phrase) : parsePrivateKey(privateKey);

  await dispatch(loadVault());
  const dataKey = await (selectHasPin(getState()) ? vault.unlockWithPin(TEST_PIN) : vault.createDataKey(TEST_PIN));
  await dispatch(addWallet(dataKey, { ...keys, source: phrase ? 'phrase' : 'key', backedUp }));
  if (name) {
    await dispatch(renameWallet(selectActiveWallet(getState()).id, name));
  }
  dispatch(appUnlocked());
  return selectActiveWallet(getState());
}

/** Types `pin` into the cells labelled `label`. */
export async function typePin(pin, label = 'PIN') {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, pin));
}

/** Answers the PIN prompt or the lock screen, and waits until it closes. */
export async function enterPin(pin = TEST_PIN) {
  await typePin(pin);
  await waitFor(() => expect(screen.queryByLabelText('PIN')).toBeNull());
}
