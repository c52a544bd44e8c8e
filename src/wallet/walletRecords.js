import { toUtf8Bytes, toUtf8String } from 'ethers';
import { AppError } from '../utils/errors';
import { computeKeyId, decryptBytes, encryptBytes } from './vaultCipher';

const SECRET_PREFIX = 'secret.';
const DETAILS_PREFIX = 'details.';

/** A wallet's id derives from its address, so one key cannot be stored as two wallets. */
export function getWalletId(address) {
  return address.toLowerCase();
}

/**
 * Stores each wallet as two records. `secret.<id>` is complete by itself and is written once. `details.<id>` holds
 * later changes of `name` and `backedUp`, so that a rename never rewrites the key.
 */
export function createWalletRecords(records) {
  async function listWalletIds() {
    const names = await records.listNames();
    return names.filter(name => name.startsWith(SECRET_PREFIX)).map(name => name.slice(SECRET_PREFIX.length));
  }

  /** Resolves to the wallets that are encrypted under the data key with `keyId`. */
  async function listWallets(keyId) {
    const wallets = [];
    for (const walletId of await listWalletIds()) {
      const record = await records.readRecord(SECRET_PREFIX + walletId);
      if (record.keyId === keyId) {
        wallets.push({ ...record.wallet, ...(await records.readRecord(DETAILS_PREFIX + walletId)) });
      }
    }
    return wallets;
  }

  async function writeWallet(dataKey, { id, name, address, source, backedUp, createdAt }, { privateKey, phrase }) {
    const plaintext = toUtf8Bytes(JSON.stringify({ privateKey, phrase }));
    await records.writeRecord(SECRET_PREFIX + id, {
      wallet: { id, name, address, source, backedUp, createdAt },
      keyId: computeKeyId(dataKey),
      ...encryptBytes(dataKey, plaintext, id),
    });
    await records.removeRecord(DETAILS_PREFIX + id);
  }

  function writeDetails({ id, name, backedUp }) {
    return records.writeRecord(DETAILS_PREFIX + id, { name, backedUp });
  }

  /** Resolves to `{ privateKey, phrase }`. `phrase` is absent for a wallet imported from a key or a file. */
  async function readSecret(dataKey, walletId) {
    const record = await records.readRecord(SECRET_PREFIX + walletId);
    const plaintext = record && decryptBytes(dataKey, record, walletId);
    if (!plaintext) {
      throw new AppError(
        'secret_unavailable',
        'This wallet’s key can’t be read. Remove the wallet and import it again.',
      );
    }
    return JSON.parse(toUtf8String(plaintext));
  }

  async function removeWallet(walletId) {
    await records.removeRecord(DETAILS_PREFIX + walletId);
    await records.removeRecord(SECRET_PREFIX + walletId);
  }

  return { listWalletIds, listWallets, writeWallet, writeDetails, readSecret, removeWallet };
}
