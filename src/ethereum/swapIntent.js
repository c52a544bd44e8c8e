import { CONTRACTS, ETHER_ADDRESS } from './catalog';
import { createUnwrapIntent, createWrapIntent } from './intents';
import { encodeSwap } from './swapCalldata';
import { calculateMinReceived } from './swapRules';

const DEADLINE_SECONDS = 20 * 60;

/** Returns 'swap', or 'wrap' or 'unwrap' for a quote between ether and WETH. */
export function getQuoteKind(quote) {
  if (quote.routes.length > 0) {
    return 'swap';
  }
  return quote.srcToken === ETHER_ADDRESS ? 'wrap' : 'unwrap';
}

/** Returns the intent that executes a quote which passed `validateQuote`. */
export function createSwapIntent(quote, slippageBps) {
  const kind = getQuoteKind(quote);
  if (kind === 'wrap') {
    return createWrapIntent(BigInt(quote.srcAmount));
  }
  if (kind === 'unwrap') {
    return createUnwrapIntent(BigInt(quote.srcAmount));
  }

  const minAmountOut = calculateMinReceived(quote.dstAmount, slippageBps);
  const deadline = Math.floor(quote.requestedAt / 1000) + DEADLINE_SECONDS;
  return {
    kind,
    fromToken: quote.srcToken,
    toToken: quote.dstToken,
    amountIn: quote.srcAmount,
    amountOut: quote.dstAmount,
    minAmountOut: minAmountOut.toString(),
    slippageBps,
    deadline,
    to: CONTRACTS.swapRouter02,
    call: {
      to: CONTRACTS.swapRouter02,
      data: encodeSwap(quote, { minAmountOut, deadline }),
      value: quote.srcToken === ETHER_ADDRESS ? quote.srcAmount : '0',
    },
  };
}
