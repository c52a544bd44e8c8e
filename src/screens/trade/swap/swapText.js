import { getToken } from '../../../ethereum/catalog';
import { calculateMinReceived, hasHighImpact, hasSevereImpact } from '../../../ethereum/swapRules';
import { convertToFloat, formatPercent, formatPrice } from '../../../utils/format';
import { formatAmountWithSymbol } from '../../../utils/transactionText';

const FEE_UNITS_PER_PERCENT = 10_000;

export function formatSlippage(slippageBps) {
  return `${slippageBps / 100}%`;
}

/** Formats a pool's `fee`, which is in millionths. */
export function formatPoolFee(fee) {
  return formatPercent(fee / FEE_UNITS_PER_PERCENT);
}

export function formatPriceImpact({ priceImpactBps }) {
  return priceImpactBps === 0 ? '<0.01%' : formatPercent(priceImpactBps / 100);
}

export function getPriceImpactColor(quote) {
  if (hasSevereImpact(quote)) return 'negative';
  return hasHighImpact(quote) ? 'warning' : 'text';
}

export function formatRate(quote, isInverted) {
  const sides = [describeSide(quote.srcToken, quote.srcAmount), describeSide(quote.dstToken, quote.dstAmount)];
  const [base, counter] = isInverted ? sides.reverse() : sides;
  return `1 ${base.symbol} = ${formatPrice(counter.quantity / base.quantity)} ${counter.symbol}`;
}

function describeSide(tokenAddress, amount) {
  const { symbol, decimals } = getToken(tokenAddress);
  return { symbol, quantity: convertToFloat(amount, decimals) };
}

export function formatMinReceived(quote, slippageBps) {
  return formatAmountWithSymbol(calculateMinReceived(quote.dstAmount, slippageBps), quote.dstToken);
}

/** Returns the fraction of the quote's input that `route` carries. */
export function calculateRouteShare(route, quote) {
  return Number(route.srcAmount) / Number(quote.srcAmount);
}

export function summarizeRoutes(quote) {
  const weightedFees = quote.routes.flatMap(route =>
    route.hops.map(hop => hop.fee * calculateRouteShare(route, quote)),
  );
  const totalFee = weightedFees.reduce((sum, fee) => sum + fee, 0);
  return `${weightedFees.length} ${weightedFees.length === 1 ? 'pool' : 'pools'}, ${formatPoolFee(totalFee)} pool fee`;
}
