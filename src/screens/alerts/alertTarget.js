import { formatAmountInput, parseAmount, validateAmount } from '../../ethereum/amount';
import { CURRENCY_SYMBOLS, formatExactAmount, formatPercent, formatPrice } from '../../utils/format';

export const TARGET_DECIMALS = 18;

const MAX_TARGET = 10n ** 12n * 10n ** BigInt(TARGET_DECIMALS);

/** Returns `{ target, error }`. `target` is an exact decimal string; both are null while the text is incomplete. */
export function validateTarget(text) {
  const { amount, error } = validateAmount(text, { decimals: TARGET_DECIMALS });
  if (amount === null) return { target: null, error };
  if (amount >= MAX_TARGET) return { target: null, error: 'This price is too high.' };
  return { target: formatAmountInput(amount, TARGET_DECIMALS), error: null };
}

export function isTargetCrossed({ direction, target }, price) {
  return direction === 'above' ? price >= Number(target) : price <= Number(target);
}

/** Returns the field text for a target `percent` away from `price`, with the precision of a displayed price. */
export function calculatePresetTarget(price, percent) {
  return validateTarget(formatPrice(price * (1 + percent / 100))).target ?? '';
}

/** Shows every digit: a whole number without decimals, any other with at least two. */
export function formatTarget({ target, currency }) {
  const digits = formatExactAmount(parseAmount(target, TARGET_DECIMALS), TARGET_DECIMALS);
  return `${CURRENCY_SYMBOLS[currency]}${/\.\d$/.test(digits) ? `${digits}0` : digits}`;
}

export function describeDistance(target, price) {
  const ratio = Number(target) / price;
  if (ratio >= 10) return `${Math.round(ratio).toLocaleString('en-US')}× the current price`;
  const percent = (ratio - 1) * 100;
  const decimals = Math.abs(percent) < 0.95 ? 2 : 1;
  return `${formatPercent(percent, decimals)} ${percent < 0 ? 'below' : 'above'} the current price`;
}
