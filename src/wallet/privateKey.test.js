import { N as CURVE_ORDER, toBeHex, Wallet } from 'ethers';
import fc from 'fast-check';
import { parsePrivateKey } from './privateKey';

test('accepts any key in range, however it is prefixed, cased or spaced', () => {
  const keyArbitrary = fc.bigInt({ min: 1n, max: CURVE_ORDER - 1n }).map(value => toBeHex(value, 32));
  const formatArbitrary = fc.constantFrom(
    key => key.slice(2),
    key => key.toUpperCase(),
    key => `\ufeff ${key}\u200b\r\n`,
    key => key.slice(2).replace(/.{4}/g, '$& '),
  );

  fc.assert(
    fc.property(keyArbitrary, formatArbitrary, (privateKey, formatKey) => {
      expect(parsePrivateKey(formatKey(privateKey))).toEqual({ privateKey, address: new Wallet(privateKey).address });
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  ['zero', toBeHex(0, 32), 'key_out_of_range'],
  ['the curve order', toBeHex(CURVE_ORDER), 'key_out_of_range'],
  ['63 digits', '1'.repeat(63), 'invalid_key_length'],
  ['65 digits', '1'.repeat(65), 'invalid_key_length'],
  ['an address', `0x${'1'.repeat(40)}`, 'not_a_key'],
  ['a letter O for a zero', `O${'1'.repeat(63)}`, 'invalid_key_character'],
])('rejects %s', (_, text, code) => {
  expect(() => parsePrivateKey(text)).toThrow(expect.objectContaining({ code }));
});
