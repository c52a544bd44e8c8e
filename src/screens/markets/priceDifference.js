import { CURRENCY_SYMBOLS, formatPrice } from '../../utils/format';

const MAX_DECIMALS = 20;

/** Returns by how much a price has moved if a change of `changePercent` led to `price`. */
export function calculateDifference(price, changePercent) {
  return price - price / (1 + changePercent / 100);
}

/** Formats a signed `difference` with the decimals that `price` is shown with. Without `currency` it has no symbol. */
export function formatPriceDifference(difference, price, currency) {
  const [, fraction = ''] = formatPrice(price).split('.');
  const decimals = Math.min(fraction.length, MAX_DECIMALS);
  const magnitude = Number(Math.abs(difference).toFixed(decimals));
  const digits = magnitude.toLocaleString('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  const sign = difference > 0 ? '+' : '−';
  return `${magnitude === 0 ? '' : sign}${currency ? CURRENCY_SYMBOLS[currency] : ''}${digits}`;
}
