import { formatUnits, MaxUint256 } from 'ethers';
import { AppError } from '../utils/errors';

const MAX_TEXT_LENGTH = 120;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.234,5
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/, // 1 234,5 and 1'234.5
];
// "1,234" is 1234 in English and 1.234 in German.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const INCOMPLETE_PATTERN = /^\s*0*[.,]?0*\s*$/;

/** Converts a decimal amount, in any unambiguous notation, to a positive count of base units. Never rounds. */
export function parseAmount(text, decimals) {
  const { integerDigits, fractionDigits } = splitDigits(text.trim());
  if (fractionDigits.length > decimals) {
    const message = decimals === 0 ? 'Enter a whole number.' : `Use at most ${decimals} decimal places.`;
    throw new AppError('too_many_decimals', message);
  }

  const amount = BigInt(`0${integerDigits}${fractionDigits.padEnd(decimals, '0')}`);
  if (amount === 0n) {
    throw new AppError('zero_amount', 'Enter an amount greater than 0.');
  }
  if (amount > MaxUint256) {
    throw new AppError('amount_too_large', 'This amount is too large.');
  }
  return amount;
}

function splitDigits(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new AppError('amount_too_long', 'This amount is too long.');
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    const readings = `${text.replace(',', '')} or ${text.replace(',', '.')}`;
    throw new AppError('ambiguous_amount', `“${text}” could mean ${readings}. Type the one you mean.`);
  }

  const match = [UNGROUPED_PATTERN, ...GROUPED_PATTERNS].map(pattern => pattern.exec(text)).find(Boolean);
  if (!match) {
    throw new AppError('invalid_amount', 'Use digits and one decimal point, like 1250.5.');
  }
  const [, integerPart, fractionPart = ''] = match;
  return { integerDigits: integerPart.replace(/\D/g, ''), fractionDigits: fractionPart.replace(/0+$/, '') };
}

/**
 * Returns `{ amount, error }` for a form field. Both are null while the text is empty or only zeros, so that no error
 * shows on the way to "0.01". An amount above `balance` is returned together with its error.
 */
export function validateAmount(text, token, balance = null) {
  if (text.length <= MAX_TEXT_LENGTH && INCOMPLETE_PATTERN.test(text)) {
    return { amount: null, error: null };
  }
  try {
    const amount = parseAmount(text, token.decimals);
    return { amount, error: balance !== null && amount > balance ? `Not enough ${token.symbol}` : null };
  } catch (error) {
    return { amount: null, error: error.message };
  }
}

/** Returns the exact, ungrouped field text for `amount` base units. */
export function formatAmountInput(amount, decimals) {
  return formatUnits(amount, decimals).replace(/\.0$/, '');
}

/**
 * Returns the field text after an edit. A typed comma is the decimal key of the user's keypad. Pasted text loses its
 * digit grouping if it parses, and is otherwise kept, so that validation can name the cause.
 */
export function normalizeAmountInput(text, previousText, decimals) {
  const isTyped = isSingleInsertion(text, previousText);
  if (UNGROUPED_PATTERN.test(text)) {
    return AMBIGUOUS_PATTERN.test(text) && !isTyped ? text : text.replace(',', '.');
  }
  const { amount } = validateAmount(text, { decimals });
  return isTyped || amount === null ? text : formatAmountInput(amount, decimals);
}

function isSingleInsertion(text, previousText) {
  if (text.length !== previousText.length + 1) {
    return false;
  }
  const index = text.split('').findIndex((character, position) => character !== previousText[position]);
  return text.slice(index + 1) === previousText.slice(index);
}
