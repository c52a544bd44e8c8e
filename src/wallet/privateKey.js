import { computeAddress, N as CURVE_ORDER } from 'ethers';
import { AppError } from '../utils/errors';

const PRIVATE_KEY_DIGIT_COUNT = 64;
const ADDRESS_DIGIT_COUNT = 40;
// White space, and the zero-width and direction marks that come along when text is copied from a document.
const IGNORED_CHARACTERS = /[\s\p{Cf}]/gu;

/** Returns `{ address, privateKey }` for 64 hexadecimal digits, with or without the 0x prefix. */
export function parsePrivateKey(text) {
  const digits = text.replace(IGNORED_CHARACTERS, '').toLowerCase().replace(/^0x/, '');
  if (!/^[0-9a-f]*$/.test(digits)) {
    throw new AppError('invalid_key_character', 'A private key has only the digits 0–9 and the letters a–f.');
  }
  if (digits.length === ADDRESS_DIGIT_COUNT) {
    throw new AppError('not_a_key', 'This looks like an address. A private key has 64 characters.');
  }
  if (digits.length !== PRIVATE_KEY_DIGIT_COUNT) {
    throw new AppError('invalid_key_length', `A private key has 64 characters. This one has ${digits.length}.`);
  }
  const privateKey = `0x${digits}`;
  if (BigInt(privateKey) === 0n || BigInt(privateKey) >= CURVE_ORDER) {
    throw new AppError('key_out_of_range', 'This number is outside the range of Ethereum private keys.');
  }
  return { address: computeAddress(privateKey), privateKey };
}
