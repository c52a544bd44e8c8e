import { getBytes, hexlify } from 'ethers';
import { AppError } from '../utils/errors';
import { createPinLockout } from './pinLockout';
import { createRecordStore } from './recordStore';
import { computeKeyId, generateDataKey, unwrapDataKey, wrapDataKey } from './vaultCipher';
import { createWalletRecords } from './walletRecords';

const DATA_KEY_RECORD = 'dataKey';
// 32 MiB, which a low-end phone can allocate at every unlock. The cost is stored with the key, so it can be raised.
const PIN_SCRYPT_COST = { N: 2 ** 15, r: 8, p: 3 };

/** Returns `methods` with their calls queued, so that no two read-then-write sequences interleave. */
function serializeCalls(methods) {
  let previousCall = Promise.resolve();

  function enqueueCall(method, ...parameters) {
    const call = previousCall.then(() => method(...parameters));
    previousCall = Promise.allSettled([call]);
    return call;
  }

  return Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, enqueueCall.bind(null, method)]));
}

/**
 * The encrypted store of wallet secrets; docs/security.md describes its format. It keeps no key in memory: unlocking
 * returns the data key to the caller, who passes it back for one action.
 */
export function createVault({ secureStorage, biometrics, scryptCost = PIN_SCRYPT_COST }) {
  const records = createRecordStore(secureStorage);
  const walletRecords = createWalletRecords(records);
  const lockout = createPinLockout(records);

  async function readKeyId() {
    const wrappedKey = await records.readRecord(DATA_KEY_RECORD);
    return wrappedKey?.keyId ?? null;
  }

  async function assertCurrentKey(dataKey) {
    if (computeKeyId(dataKey) !== (await readKeyId())) {
      throw new Error('dataKey does not match the keyId of the vault');
    }
  }

  async function listWallets() {
    return walletRecords.listWallets(await readKeyId());
  }

  /** Creates the data key under `pin` and resolves to it. Refuses to replace a key that still protects a wallet. */
  async function createDataKey(pin) {
    const wallets = await listWallets();
    if (wallets.length > 0) {
      throw new Error(`Cannot replace a data key that encrypts ${wallets.length} wallets`);
    }
    const dataKey = generateDataKey();
    await biometrics.removeSecret();
    await lockout.resetFailures();
    await records.writeRecord(DATA_KEY_RECORD, await wrapDataKey(dataKey, pin, scryptCost));
    return dataKey;
  }

  async function changePin(dataKey, newPin) {
    await assertCurrentKey(dataKey);
    await records.writeRecord(DATA_KEY_RECORD, await wrapDataKey(dataKey, newPin, scryptCost));
  }

  /** Resolves to the data key, or to null for a wrong PIN and during a lockout. */
  async function unlockWithPin(pin) {
    const wrappedKey = await records.readRecord(DATA_KEY_RECORD);
    return lockout.runAttempt(() => unwrapDataKey(wrappedKey, pin));
  }

  /** Resolves to the data key, or to null if the user cancels and during a lockout. */
  async function unlockWithBiometrics(promptTitle) {
    const { remainingMs } = await lockout.getStatus();
    if (remainingMs > 0) {
      return null;
    }
    const { status, value } = await biometrics.getSecret(promptTitle);
    if (status === 'cancelled') {
      return null;
    }
    if (status === 'invalidated' || computeKeyId(value) !== (await readKeyId())) {
      await biometrics.removeSecret();
      throw new AppError(
        'biometrics_invalidated',
        'This phone’s biometrics changed. Enter your PIN, then turn them back on in Profile.',
      );
    }
    await lockout.resetFailures();
    return getBytes(value);
  }

  /** Stores a second copy of the data key behind biometrics. Resolves to false if the user cancels. */
  async function enableBiometrics(dataKey) {
    await assertCurrentKey(dataKey);
    return biometrics.setSecret(hexlify(dataKey));
  }

  async function getBiometricsStatus() {
    const biometryType = await biometrics.getType();
    return { biometryType, isBiometricsEnabled: biometryType !== null && (await biometrics.hasSecret()) };
  }

  async function addWallet(dataKey, wallet, secret) {
    await assertCurrentKey(dataKey);
    await walletRecords.writeWallet(dataKey, wallet, secret);
  }

  /** Deletes every record. The failure count goes last, so an interrupted wipe grants no new PIN attempts. */
  async function wipeRecords() {
    for (const walletId of await walletRecords.listWalletIds()) {
      await walletRecords.removeWallet(walletId);
    }
    await biometrics.removeSecret();
    await records.removeRecord(DATA_KEY_RECORD);
    await lockout.resetFailures();
  }

  return serializeCalls({
    createDataKey,
    changePin,
    unlockWithPin,
    getLockoutStatus: lockout.getStatus,
    unlockWithBiometrics,
    enableBiometrics,
    disableBiometrics: () => biometrics.removeSecret(),
    getBiometricsStatus,
    listWallets,
    addWallet,
    updateWallet: walletRecords.writeDetails,
    readSecret: walletRecords.readSecret,
    removeWallet: walletRecords.removeWallet,
    wipeRecords,
  });
}
