import { gcm } from '@noble/ciphers/aes';
import { computeHmac, dataSlice, getBytes, hexlify, randomBytes, scrypt, toUtf8Bytes } from 'ethers';

const KEY_BYTES = 32;
const KEY_ID_BYTES = 16;
const NONCE_BYTES = 12;
const SALT_BYTES = 32;

/** Encrypts with AES-256-GCM. `context` is authenticated, so a ciphertext cannot stand in for another record's. */
export function encryptBytes(key, plaintext, context) {
  const nonce = randomBytes(NONCE_BYTES);
  const ciphertext = gcm(key, nonce, toUtf8Bytes(context)).encrypt(plaintext);
  return { nonce: hexlify(nonce), ciphertext: hexlify(ciphertext) };
}

/** Returns the plaintext, or null if the authentication tag does not match `key` and `context`. */
export function decryptBytes(key, { nonce, ciphertext }, context) {
  const cipher = gcm(key, getBytes(nonce), toUtf8Bytes(context));
  const ciphertextBytes = getBytes(ciphertext);
  try {
    return cipher.decrypt(ciphertextBytes);
  } catch {
    return null;
  }
}

export function generateDataKey() {
  return randomBytes(KEY_BYTES);
}

/** Returns a public identifier of `dataKey`, which shows without the PIN whether two records belong together. */
export function computeKeyId(dataKey) {
  return dataSlice(computeHmac('sha256', dataKey, toUtf8Bytes('koban.vault.keyId')), 0, KEY_ID_BYTES);
}

async function derivePinKey(pin, { salt, N, r, p }) {
  return getBytes(await scrypt(toUtf8Bytes(pin), salt, N, r, p, KEY_BYTES));
}

/** Returns `dataKey` encrypted under `pin`, with everything else that `unwrapDataKey` needs. */
export async function wrapDataKey(dataKey, pin, scryptCost) {
  const keyId = computeKeyId(dataKey);
  const kdf = { name: 'scrypt', salt: hexlify(randomBytes(SALT_BYTES)), ...scryptCost };
  return { keyId, kdf, ...encryptBytes(await derivePinKey(pin, kdf), dataKey, keyId) };
}

/** Resolves to the data key, or to null for a wrong PIN. */
export async function unwrapDataKey(wrappedKey, pin) {
  return decryptBytes(await derivePinKey(pin, wrappedKey.kdf), wrappedKey, wrappedKey.keyId);
}
