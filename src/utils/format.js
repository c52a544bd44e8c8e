export const MISSING_VALUE = '—';
export const HIDDEN_VALUE = '••••••';
export const CURRENCY_SYMBOLS = { USD: '$', EUR: '€', GBP: '£' };

const MINUS_SIGN = '−';
const SIGNIFICANT_DIGIT_COUNT = 5;
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

// Hermes on iOS has no compact notation or `signDisplay`, so only digit options are delegated to Intl.
const centsFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const significantFormat = new Intl.NumberFormat('en-US', {
  minimumSignificantDigits: SIGNIFICANT_DIGIT_COUNT,
  maximumSignificantDigits: SIGNIFICANT_DIGIT_COUNT,
});

function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

function getSign(value, decimals) {
  const roundedValue = Number(value.toFixed(decimals));
  if (roundedValue === 0) return '';
  return roundedValue > 0 ? '+' : MINUS_SIGN;
}

export function formatFiat(value, currency) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const symbol = CURRENCY_SYMBOLS[currency];
  if (value > 0 && value < 0.005) return `<${symbol}0.01`;
  const sign = value < 0 ? getSign(value, 2) : '';
  return `${sign}${symbol}${centsFormat.format(Math.abs(value))}`;
}

export function formatSignedFiat(value, currency) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  return `${getSign(value, 2)}${CURRENCY_SYMBOLS[currency]}${centsFormat.format(Math.abs(value))}`;
}

export function formatCompactFiat(value, currency) {
  const unit = COMPACT_UNITS.find(({ size }) => value >= size);
  if (!unit) return formatFiat(value, currency);
  return `${CURRENCY_SYMBOLS[currency]}${(value / unit.size).toFixed(1)}${unit.suffix}`;
}

/** Five significant digits, or cents from 100 up. Without `currency` the result is a bare number. */
export function formatPrice(price, currency) {
  if (!Number.isFinite(price)) return MISSING_VALUE;
  const symbol = currency ? CURRENCY_SYMBOLS[currency] : '';
  if (price === 0) return `${symbol}0`;
  const magnitude = Math.abs(price);
  const digits = (magnitude >= 100 ? centsFormat : significantFormat).format(magnitude);
  return `${price < 0 ? MINUS_SIGN : ''}${symbol}${digits}`;
}

export function formatPercent(percent, decimals = 2) {
  if (!Number.isFinite(percent)) return MISSING_VALUE;
  return `${Math.abs(percent).toFixed(decimals)}%`;
}

export function formatSignedPercent(percent, decimals = 2) {
  if (!Number.isFinite(percent)) return MISSING_VALUE;
  return `${getSign(percent, decimals)}${formatPercent(percent, decimals)}`;
}

/** Returns the color name that matches the sign which `formatSignedPercent` gives `change`. */
export function getChangeColor(change) {
  if (!Number.isFinite(change) || getSign(change, 2) === '') return 'textSecondary';
  return change > 0 ? 'positive' : 'negative';
}

function splitBaseUnits(raw, decimals) {
  const digits = String(raw).padStart(decimals + 1, '0');
  const pointIndex = digits.length - decimals;
  return { integer: digits.slice(0, pointIndex), fraction: digits.slice(pointIndex) };
}

function joinDecimal(integer, fraction) {
  return fraction ? `${groupThousands(integer)}.${fraction}` : groupThousands(integer);
}

function trimTrailingZeros(fraction) {
  return fraction.replace(/0+$/, '');
}

/** Formats `raw`, a non-negative amount in base units, with every digit. */
export function formatExactAmount(raw, decimals) {
  if (raw == null) return MISSING_VALUE;
  const { integer, fraction } = splitBaseUnits(raw, decimals);
  return joinDecimal(integer, trimTrailingZeros(fraction));
}

/** Formats `raw`, a non-negative amount in base units, rounded down to five significant digits or two decimals. */
export function formatTokenAmount(raw, decimals) {
  if (raw == null) return MISSING_VALUE;
  if (BigInt(raw) === 0n) return '0';
  const { integer, fraction } = splitBaseUnits(raw, decimals);
  if (integer.length > 6) return groupThousands(integer);
  const firstDigitOffset = integer === '0' ? fraction.search(/[1-9]/) : -integer.length;
  const fractionLength = Math.max(2, firstDigitOffset + SIGNIFICANT_DIGIT_COUNT);
  const visibleFraction = trimTrailingZeros(fraction.slice(0, fractionLength));
  return joinDecimal(integer, visibleFraction.padEnd(Math.min(2, decimals), '0'));
}

/** Converts base units to whole tokens, for display only. */
export function convertToFloat(raw, decimals) {
  return Number(raw) / 10 ** decimals;
}

export function shortenHex(hex) {
  return `${hex.slice(0, 6)}…${hex.slice(-4)}`;
}
