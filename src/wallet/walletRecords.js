import { toUtf8Bytes, toUtf8String } from 'ethers';
import { AppError } from '../utils/errors';
import { computeKeyId, decryptBytes, encryptBytes } from './vaultCipher';

const SECRET_PREFIX = 'secret.';
const DETAILS_PREFIX = 'details.';

/** Some wallet records could not be read. One damaged record must not keep the user from `readableWallets`. */
class PartialReadError extends AppError {
  constructor(readableWallets, cause) {
    super('partial_vault_read', 'This phone’s secure storage didn’t return every wallet. Nothing was changed.', {
      cause,
    });
    this.readableWallets = readableWallets;
  }
}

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

  /** Resolves to the wallet, or to null if it is not encrypted under the data key with `keyId`. */
  async function readWallet(walletId, keyId) {
    const record = await records.readRecord(SECRET_PREFIX + walletId);
    if (record.keyId !== keyId) {
      return null;
    }
    return { ...record.wallet, ...(await records.readRecord(DETAILS_PREFIX + walletId)) };
  }

  /** Resolves to the wallets that are encrypted under the data key with `keyId`, and rejects if any read fails. */
  async function listWallets(keyId) {
    const walletIds = await listWalletIds();
    const results = await Promise.allSettled(walletIds.map(walletId => readWallet(walletId, keyId)));
    const wallets = results.map(result => result.value).filter(Boolean);
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw wallets.length > 0 ? new PartialReadError(wallets, failure.reason) : failure.reason;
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
