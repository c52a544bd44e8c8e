import { AppError } from '../utils/errors';
import { calculateScryptMemory, isWithinScryptBound } from './keyDerivation';

export const MAX_KEYSTORE_BYTES = 64 * 1024;
// geth's standard parameters (N=262144, r=8, p=1) need 256 MiB and have a cost (N × r × p) of 2^21.
const MAX_SCRYPT_MEMORY_BYTES = 257 * 1024 * 1024;
const MAX_NATIVE_SCRYPT_COST = 2 ** 24;
const MAX_JAVASCRIPT_SCRYPT_COST = 2 ** 21;
const MAX_PBKDF2_ITERATIONS = 2_000_000;
const AES_BLOCK_BYTES = 16;
const KEY_BYTES = 32;

export function createDamagedFileError() {
  return new AppError('damaged_keystore', 'This keystore file is damaged. Try another copy of it.');
}

function createUnsupportedFileError(cause) {
  return new AppError('unsupported_keystore', `${cause} Import the wallet’s phrase or private key instead.`);
}

function createCostError() {
  return new AppError('kdf_limit_exceeded', 'This file’s encryption takes more memory or time than a phone can give.');
}

/** Returns the byte length of a hexadecimal string, or NaN for any other value. */
function countHexBytes(value) {
  const isHex = typeof value === 'string' && /^(0x)?([0-9a-fA-F]{2})*$/.test(value);
  return isHex ? value.replace('0x', '').length / 2 : NaN;
}

function parsePositiveInteger(value) {
  if (!/^[1-9]\d*$/.test(value)) {
    throw createDamagedFileError();
  }
  return Number(value);
}

/** Parses JSON with every key in lowercase: wallets disagree on "crypto" and "Crypto". */
function parseJson(text) {
  const lowercaseKeys = (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).map(([key, item]) => [key.toLowerCase(), item]))
      : value;
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim(), lowercaseKeys);
  } catch {
    throw new AppError('invalid_json', 'This file isn’t valid UTF-8 JSON. Choose the keystore as its wallet saved it.');
  }
}

function parseScryptParameters(kdfparams) {
  const [N, r, p] = [kdfparams.n, kdfparams.r, kdfparams.p].map(parsePositiveInteger);
  const maxCost = isWithinScryptBound({ N, r }) ? MAX_NATIVE_SCRYPT_COST : MAX_JAVASCRIPT_SCRYPT_COST;
  if (calculateScryptMemory({ N, r, p }) > MAX_SCRYPT_MEMORY_BYTES || N * r * p > maxCost) {
    throw createCostError();
  }
  const isPowerOfTwo = /^10+$/.test(N.toString(2));
  if (!isPowerOfTwo) {
    throw createDamagedFileError();
  }
  return { n: N, r, p };
}

function parsePbkdf2Parameters({ c, prf }) {
  const iterationCount = parsePositiveInteger(c);
  if (iterationCount > MAX_PBKDF2_ITERATIONS) {
    throw createCostError();
  }
  if (prf !== 'hmac-sha256' && prf !== 'hmac-sha512') {
    throw createUnsupportedFileError('Koban doesn’t support this file’s key derivation.');
  }
  return { c: iterationCount, prf };
}

function parseCryptoSection({ cipher, cipherparams, ciphertext, kdf, kdfparams, mac }) {
  const kdfName = String(kdf).toLowerCase();
  if (cipher !== 'aes-128-ctr' || !['scrypt', 'pbkdf2'].includes(kdfName)) {
    throw createUnsupportedFileError('Koban doesn’t support this file’s encryption.');
  }
  const isWellFormed =
    countHexBytes(ciphertext) > 0 &&
    countHexBytes(kdfparams?.salt) >= 0 &&
    countHexBytes(cipherparams?.iv) === AES_BLOCK_BYTES &&
    countHexBytes(mac) === KEY_BYTES;
  if (!isWellFormed) {
    throw createDamagedFileError();
  }
  if (countHexBytes(ciphertext) !== KEY_BYTES) {
    throw createUnsupportedFileError('This file doesn’t hold a standard 32-byte private key.');
  }
  const costParameters = kdfName === 'scrypt' ? parseScryptParameters(kdfparams) : parsePbkdf2Parameters(kdfparams);
  return {
    cipher,
    cipherparams,
    ciphertext,
    kdf: kdfName,
    // The format uses only the first 32 derived bytes, and those do not depend on dklen.
    kdfparams: { ...costParameters, salt: kdfparams.salt, dklen: KEY_BYTES },
    mac: mac.replace('0x', ''),
  };
}

function parsePresaleFile({ encseed, ethaddr }) {
  const blockCount = countHexBytes(encseed) / AES_BLOCK_BYTES;
  if (!Number.isInteger(blockCount) || blockCount < 2 || countHexBytes(ethaddr) !== 20) {
    throw createDamagedFileError();
  }
  return { format: 'presale', json: JSON.stringify({ encseed, ethaddr: ethaddr.toLowerCase() }), isSlow: false };
}

function parseVersion3File({ address, crypto, type, version }) {
  if (Number(version) === 4) {
    throw new AppError('validator_keystore', 'This is a staking validator’s keystore. It holds no Ethereum wallet.');
  }
  if (Number(version) !== 3) {
    throw createUnsupportedFileError('Koban opens version 3 keystore files, and this is another version.');
  }
  if (type === 'mnemonic') {
    throw createUnsupportedFileError('This file holds a multi-coin wallet, not one Ethereum key.');
  }
  if (address && countHexBytes(address) !== 20) {
    throw createUnsupportedFileError('This file’s address isn’t an Ethereum address.');
  }
  const section = parseCryptoSection(crypto);
  const { n, r } = section.kdfparams;
  return {
    format: 'version3',
    json: JSON.stringify({ address, crypto: section }),
    isSlow: section.kdf === 'scrypt' && !isWithinScryptBound({ N: n, r }),
  };
}

export function validateKeystoreSize(byteCount) {
  if (byteCount > MAX_KEYSTORE_BYTES) {
    throw new AppError('file_too_large', 'This file is over 64 KB, too large to be a keystore file.');
  }
}

/**
 * Checks everything that needs no password, and returns `{ format, json, isSlow }`. `json` is in the form that ethers
 * expects. `isSlow` is true when the key derivation cannot run natively.
 */
export function parseKeystoreFile(text) {
  validateKeystoreSize(text.length);
  const file = parseJson(text);
  if (file?.encseed) {
    return parsePresaleFile(file);
  }
  if (file?.crypto) {
    return parseVersion3File(file);
  }
  throw new AppError(
    'not_a_keystore',
    'This JSON file isn’t an Ethereum keystore. Their names often start with UTC--.',
  );
}
