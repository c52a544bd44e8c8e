const { createCipheriv, pbkdf2Sync, randomBytes, scryptSync } = require('node:crypto');
const { Buffer } = require('node:buffer');
const { computeAddress, concat, keccak256 } = require('ethers');

const DEFAULT_KDF_PARAMETERS = { scrypt: { n: 16, r: 8, p: 1 }, pbkdf2: { c: 16, prf: 'hmac-sha256' } };

/** Returns a version 3 keystore object, written as geth does and without ethers' keystore code. */
function createKeystore(privateKey, password, { kdf = 'scrypt', ...parameterOverrides } = {}) {
  const salt = randomBytes(32);
  const iv = randomBytes(16);
  const kdfparams = { dklen: 32, salt: salt.toString('hex'), ...DEFAULT_KDF_PARAMETERS[kdf], ...parameterOverrides };
  const { c, dklen, n, r, p } = kdfparams;
  const derivedKey =
    kdf === 'scrypt'
      ? scryptSync(password, salt, dklen, { N: n, r, p, maxmem: 2 ** 29 })
      : pbkdf2Sync(password, salt, c, dklen, 'sha256');
  const cipher = createCipheriv('aes-128-ctr', derivedKey.subarray(0, 16), iv);
  const ciphertext = cipher.update(Buffer.from(privateKey.slice(2), 'hex')).toString('hex');
  const mac = keccak256(concat([`0x${derivedKey.toString('hex', 16, 32)}`, `0x${ciphertext}`])).slice(2);

  return {
    version: 3,
    address: computeAddress(privateKey).slice(2).toLowerCase(),
    crypto: { cipher: 'aes-128-ctr', cipherparams: { iv: iv.toString('hex') }, ciphertext, kdf, kdfparams, mac },
  };
}

module.exports = { createKeystore };
