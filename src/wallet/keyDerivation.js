import { scryptAsync } from '@noble/hashes/scrypt.js';
import { pbkdf2, scrypt } from 'ethers';

/** Returns the number of bytes that scrypt allocates for the cost parameters. */
export function calculateScryptMemory({ N, r, p }) {
  return 128 * r * (N + p + 2);
}

/** RFC 7914 requires N < 2^(16r). OpenSSL enforces it, but early keystore files use N=262144 with r=1. */
export function isWithinScryptBound({ N, r }) {
  return N < 2 ** (16 * r);
}

function runJavaScriptScrypt(password, salt, N, r, p, dkLen, onProgress) {
  return scryptAsync(password, salt, { N, r, p, dkLen, onProgress });
}

// The scrypt bundled with ethers enforces the RFC 7914 bound too, and never yields to the event loop.
scrypt.register(runJavaScriptScrypt);

/**
 * Routes ethers' scrypt and PBKDF2 to `nativeCrypto`, an implementation of Node's crypto API.
 * On Hermes the JavaScript implementations are about a hundred times slower.
 */
export function registerNativeKeyDerivation(nativeCrypto) {
  pbkdf2.register(nativeCrypto.pbkdf2Sync);

  scrypt.register((password, salt, N, r, p, dkLen, onProgress) => {
    if (!isWithinScryptBound({ N, r })) {
      return runJavaScriptScrypt(password, salt, N, r, p, dkLen, onProgress);
    }
    const options = { N, r, p, maxmem: calculateScryptMemory({ N, r, p }) };
    return new Promise((resolve, reject) => {
      nativeCrypto.scrypt(password, salt, dkLen, options, (error, key) => (error ? reject(error) : resolve(key)));
    });
  });
}
