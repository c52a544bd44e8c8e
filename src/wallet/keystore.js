import { computeAddress, decryptCrowdsaleJson, decryptKeystoreJson, isError, toUtf8Bytes } from 'ethers';
import { AppError } from '../utils/errors';
import { createDamagedFileError, parseKeystoreFile } from './keystoreFile';

/** geth encrypts with the password's bytes as typed, ethers with its NFKC form, and keyboards differ on accents. */
function listPasswordEncodings(password) {
  const forms = [password, ...['NFKC', 'NFC', 'NFD'].map(form => password.normalize(form))];
  return [...new Set(forms)].map(form => toUtf8Bytes(form));
}

/** Returns the private key, or null for a wrong password. */
async function decryptVersion3File(json, passwordBytes, onProgress) {
  try {
    const { privateKey } = await decryptKeystoreJson(json, passwordBytes, onProgress);
    return privateKey;
  } catch (error) {
    if (!isError(error, 'INVALID_ARGUMENT')) {
      throw error;
    }
    if (error.argument === 'password') {
      return null;
    }
    throw createDamagedFileError();
  }
}

/** Returns the private key, or null for a wrong password: with no MAC, that shows as bad padding or another address. */
function decryptPresaleFile(json, passwordBytes) {
  try {
    const { address, privateKey } = decryptCrowdsaleJson(json, passwordBytes);
    return computeAddress(privateKey) === address ? privateKey : null;
  } catch (error) {
    if (error.message.startsWith('PKCS#7')) {
      return null;
    }
    throw error;
  }
}

/**
 * Decrypts a Web3 Secret Storage (version 3) or presale file and resolves to `{ address, privateKey }`.
 * Rejects with code `cancelled` once `signal` is aborted.
 */
export async function decryptKeystore(text, password, { signal } = {}) {
  const { format, json } = parseKeystoreFile(text);
  const decryptFile = format === 'presale' ? decryptPresaleFile : decryptVersion3File;

  function throwIfAborted() {
    if (signal?.aborted) {
      throw new AppError('cancelled', 'Cancelled');
    }
  }

  for (const passwordBytes of listPasswordEncodings(password)) {
    const privateKey = await decryptFile(json, passwordBytes, throwIfAborted);
    throwIfAborted();
    if (privateKey) {
      return { address: computeAddress(privateKey), privateKey };
    }
  }
  throw new AppError('wrong_password', 'Wrong password');
}
