import { getAddress, hexlify } from 'ethers';
import fc from 'fast-check';
import { isLookalikeAddress, parseAddress } from './address';

const ADDRESS = getAddress('0x7c5e1b9ad3f04c68be2d90a1f6c3478e5db2a94f');
const anyAddress = fc.uint8Array({ minLength: 20, maxLength: 20 }).map(bytes => getAddress(hexlify(bytes)));

test('returns the checksummed form of any lowercase, uppercase or checksummed address', () => {
  const property = fc.property(anyAddress, address => {
    const spellings = [address, address.toLowerCase(), `0x${address.slice(2).toUpperCase()}`];

    expect(spellings.map(parseAddress)).toEqual([address, address, address]);
  });
  fc.assert(property, { seed: 1 });
});

test('removes spaces, line breaks and zero-width characters', () => {
  expect(parseAddress(` ${ADDRESS.slice(0, 20)}\n\u200B${ADDRESS.slice(20)} `)).toBe(ADDRESS);
});

test('rejects mixed case with a wrong checksum', () => {
  const text = ADDRESS.replace(/[a-f]/, letter => letter.toUpperCase());

  expect(() => parseAddress(text)).toThrow(expect.objectContaining({ code: 'invalid_checksum' }));
});

test.each(['', ADDRESS.slice(2), ADDRESS.slice(0, -1), `${ADDRESS}0`, `${ADDRESS.slice(0, -1)}g`])(
  'rejects %j',
  text => {
    expect(() => parseAddress(text)).toThrow(expect.objectContaining({ code: 'invalid_address' }));
  },
);

test.each([
  ['the same ends', `${ADDRESS.slice(0, 6)}${'0'.repeat(32)}${ADDRESS.slice(-4)}`.toLowerCase(), true],
  ['only the same start', `${ADDRESS.slice(0, 6)}${'0'.repeat(36)}`, false],
  ['every digit the same', ADDRESS, false],
])('classifies an address with %s', (_, otherAddress, isLookalike) => {
  expect(isLookalikeAddress(ADDRESS, otherAddress)).toBe(isLookalike);
});
