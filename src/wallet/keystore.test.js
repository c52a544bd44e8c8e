import { encryptKeystoreJsonSync } from 'ethers';
import fc from 'fast-check';
import { createKeystore } from '../../test/keystore';
import { TEST_ADDRESS, TEST_PRIVATE_KEY } from '../../test/wallet';
import { decryptKeystore } from './keystore';

const PASSWORD = 'correct horse';
const EXPECTED_KEYS = { address: TEST_ADDRESS, privateKey: TEST_PRIVATE_KEY };
const keystore = createKeystore(TEST_PRIVATE_KEY, PASSWORD);

function createKeystoreText(password, options) {
  return JSON.stringify(createKeystore(TEST_PRIVATE_KEY, password, options));
}

function replaceCryptoFields(fields) {
  return JSON.stringify({ ...keystore, crypto: { ...keystore.crypto, ...fields } });
}

function replaceKdfParameters(parameters, kdf = 'scrypt') {
  return replaceCryptoFields({ kdf, kdfparams: { ...keystore.crypto.kdfparams, ...parameters } });
}

test.each([
  ['scrypt', JSON.stringify(keystore)],
  ['PBKDF2', createKeystoreText(PASSWORD, { kdf: 'pbkdf2' })],
  ['a 64-byte derived key', createKeystoreText(PASSWORD, { dklen: 64 })],
  ['a capitalized Crypto', JSON.stringify(keystore).replace('"crypto"', '"Crypto"')],
  ['no address', JSON.stringify({ ...keystore, address: undefined })],
  ['a byte order mark and CRLF', `\ufeff${JSON.stringify(keystore, null, 2).replaceAll('\n', '\r\n')}\r\n`],
])('decrypts a file with %s', async (_, text) => {
  await expect(decryptKeystore(text, PASSWORD)).resolves.toEqual(EXPECTED_KEYS);
});

test('accepts any password that was encrypted as typed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async password => {
      await expect(decryptKeystore(createKeystoreText(password), password)).resolves.toEqual(EXPECTED_KEYS);
    }),
    { seed: 1, numRuns: 15, examples: [[''], [' padded '], ['m²']] },
  );
});

test('accepts a password that ethers normalized to NFKC', async () => {
  const text = encryptKeystoreJsonSync(EXPECTED_KEYS, 'm²', { scrypt: { N: 16 } });

  await expect(decryptKeystore(text, 'm²')).resolves.toEqual(EXPECTED_KEYS);
});

test('accepts a composed accent for a password that was typed decomposed', async () => {
  await expect(decryptKeystore(createKeystoreText('cafe\u0301'), 'caf\u00e9')).resolves.toEqual(EXPECTED_KEYS);
});

test('reports a wrong password', async () => {
  await expect(decryptKeystore(JSON.stringify(keystore), 'other')).rejects.toMatchObject({
    code: 'wrong_password',
    message: 'Wrong password',
  });
});

test('reports a wrong password for a presale file', async () => {
  const text = JSON.stringify({ encseed: '5a'.repeat(96), ethaddr: keystore.address });

  await expect(decryptKeystore(text, PASSWORD)).rejects.toMatchObject({ code: 'wrong_password' });
});

test.each([
  ['text that is not JSON', 'hello', 'invalid_json'],
  ['JSON null', 'null', 'not_a_keystore'],
  ['other JSON', '{"name":"koban"}', 'not_a_keystore'],
  ['a file over 64 KB', JSON.stringify(keystore).padEnd(64 * 1024 + 1), 'file_too_large'],
  ['a validator keystore', JSON.stringify({ ...keystore, version: 4 }), 'validator_keystore'],
  ['version 1', JSON.stringify({ ...keystore, version: 1 }), 'unsupported_keystore'],
  ['another cipher', replaceCryptoFields({ cipher: 'aes-256-ctr' }), 'unsupported_keystore'],
  ['a truncated MAC', replaceCryptoFields({ mac: 'abcd' }), 'damaged_keystore'],
  ['a changed IV', replaceCryptoFields({ cipherparams: { iv: '00'.repeat(16) } }), 'damaged_keystore'],
  ['an N that is no power of two', replaceKdfParameters({ n: 1000 }), 'damaged_keystore'],
  ['512 MiB of scrypt memory', replaceKdfParameters({ n: 2 ** 19 }), 'kdf_limit_exceeded'],
  ['a scrypt cost over 2^24', replaceKdfParameters({ n: 2 ** 18, p: 9 }), 'kdf_limit_exceeded'],
  ['2,000,001 PBKDF2 iterations', replaceKdfParameters({ c: 2_000_001 }, 'pbkdf2'), 'kdf_limit_exceeded'],
])('rejects %s', async (_, text, code) => {
  await expect(decryptKeystore(text, PASSWORD)).rejects.toMatchObject({ code });
});

test('stops a derivation in JavaScript when a timer aborts it', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort());

  const decryption = decryptKeystore(replaceKdfParameters({ n: 2 ** 18, r: 1, p: 8 }), PASSWORD, {
    signal: controller.signal,
  });

  await expect(decryption).rejects.toMatchObject({ code: 'cancelled' });
});
