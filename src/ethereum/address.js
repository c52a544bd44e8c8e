import { getAddress } from 'ethers';
import { AppError } from '../utils/errors';

const ADDRESS_PATTERN = /^0x[0-9a-fA-F]{40}$/;
// Messaging apps insert line breaks and zero-width characters into long strings.
const BLANK_CHARACTERS = /[\s\u200B-\u200F\u2060]/g;
const LOOKALIKE_DIGIT_COUNT = 3;

/** Returns the EIP-55 form of `text`. Mixed-case input must already have a valid checksum. */
export function parseAddress(text) {
  const address = text.replace(BLANK_CHARACTERS, '');
  if (!ADDRESS_PATTERN.test(address)) {
    throw new AppError('invalid_address', 'Enter an Ethereum address: 0x and 40 more characters.');
  }

  const checksummedAddress = getAddress(address.toLowerCase());
  const isMixedCase = /[a-f]/.test(address) && /[A-F]/.test(address);
  if (isMixedCase && address !== checksummedAddress) {
    throw new AppError('invalid_checksum', 'This address has a typo. Check it and try again.');
  }
  return checksummedAddress;
}

/** Whether two different addresses share their first and last digits, as in an address poisoning attack. */
export function isLookalikeAddress(address, otherAddress) {
  return address !== otherAddress && getOuterDigits(address) === getOuterDigits(otherAddress);
}

function getOuterDigits(address) {
  const digits = address.slice(2).toLowerCase();
  return digits.slice(0, LOOKALIKE_DIGIT_COUNT) + digits.slice(-LOOKALIKE_DIGIT_COUNT);
}
