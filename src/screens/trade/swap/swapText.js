import { calculateMinReceived, hasHighImpact, hasSevereImpact } from '../../../ethereum/swapRules';
import { formatPercent } from '../../../utils/format';
import { formatAmountWithSymbol, formatExchangeRate } from '../../../utils/transactionText';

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

export function formatRate({ srcToken, dstToken, srcAmount, dstAmount }, isReversed) {
  const trade = { fromToken: srcToken, toToken: dstToken, amountIn: srcAmount, amountOut: dstAmount };
  return formatExchangeRate(trade, isReversed);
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
