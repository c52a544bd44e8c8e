import { getOrderPair } from '../ethereum/order';
import { convertRateToPrice, createPriceView, getPriceTokens } from '../ethereum/orderPrice';
import { formatDate, formatRelativeTime, formatTime } from './dates';
import { formatPrice, formatTokenAmount } from './format';

// More digits than anyone types, and few enough to hide the rounding of a rate.
const exactPriceFormat = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 12 });

const REASON_TEXTS = {
  fill_pending: 'Your price was reached. The trade is being confirmed.',
  fill_failed: 'The last attempt to fill it didn’t go through, at no cost to you. Koban will try again.',
  allowance_reset: 'Your price was reached, but the token isn’t approved. The order waits 30 minutes for an approval.',
  gas_reserve: 'Your price was reached, but Koban is short of ETH for network fees. It fills once that is topped up.',
  insufficient_balance: 'Your balance was too low when it reached its price.',
  insufficient_allowance: 'Its approval was missing when it reached its price.',
  repeated_failures: 'The network refused the trade several times.',
  nonce_used: 'It was closed on the Ethereum network.',
  cancelled_by_operator: 'Koban closed all open orders after maintenance.',
};

/** For example "2,000 USDC" or "0.71357 ETH". */
export function formatOrderAmount(amount, token) {
  const digits = formatTokenAmount(amount, token.decimals);
  return `${digits.includes('.') ? digits.replace(/\.?0+$/, '') : digits} ${token.symbol}`;
}

export function formatOrderPrice(rate, view) {
  return `${formatPrice(convertRateToPrice(rate, view))} ${getPriceTokens(view).quoteToken.symbol}`;
}

/** Returns the digits that the user typed for `rate`. */
export function formatExactPrice(rate, view) {
  return exactPriceFormat.format(convertRateToPrice(rate, view));
}

/** Turns a formatted figure into the text of an input. */
export function removeGrouping(text) {
  return text.replace(/,/g, '');
}

export function formatOrderTime(time) {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

export function describeOrder(order) {
  const { srcToken, dstToken, isInverted } = createPriceView(getOrderPair(order));
  const amountText = formatOrderAmount(order.srcAmount, srcToken);
  return isInverted ? `Buy ${dstToken.symbol} with ${amountText}` : `Sell ${amountText} for ${dstToken.symbol}`;
}

export function describeOrderStatus(order, nowMs) {
  // The server's clock may be ahead of `nowMs`, and an event must not read as "in a few seconds".
  const formatPastTime = time => formatRelativeTime(Math.min(Date.parse(time), nowMs), nowMs);

  if (order.status === 'filled') return `Filled ${formatPastTime(order.filledAt)}`;
  if (order.status === 'cancelled' || order.status === 'invalid') return `Cancelled ${formatPastTime(order.updatedAt)}`;
  if (order.status === 'expired' || Date.parse(order.expiresAt) <= nowMs) {
    return `Expired ${formatPastTime(order.expiresAt)}`;
  }
  return `Expires ${formatRelativeTime(order.expiresAt, nowMs)}`;
}

/** Returns the server's reason for the order's status as a sentence, or undefined if it gave none. */
export function describeStatusReason(order) {
  if (order.status === 'open' && order.isCancelRequested) {
    return 'It was already being filled when you cancelled. If that trade fails, your cancel applies.';
  }
  return REASON_TEXTS[order.statusReason];
}
