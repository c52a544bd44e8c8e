import { ETHER_ADDRESS } from '../ethereum/catalog';
import { calculateMaxFee } from '../ethereum/fees';
import { createSwapIntent } from '../ethereum/swapIntent';
import { hasHighImpact } from '../ethereum/swapRules';
import { validateQuote } from '../ethereum/swapValidation';
import { AppError } from '../utils/errors';

// Max reserves twice the quoted gas, because the route and the fees can change before the user signs.
const GAS_RESERVE_FACTOR = 2;

/** Resolves to the validated quote for `{ srcToken, dstToken, srcAmount }`, with the time from which it expires. */
export function fetchQuote(request) {
  return async (dispatch, getState, { chainApi }) => {
    const requestedAt = Date.now();
    const quote = await chainApi.fetchQuote(request);
    validateQuote(quote, request);
    return { ...quote, requestedAt };
  };
}

/** Resolves to the wei that a swap of all `balanceWei` for `dstToken` must leave for its network fee. */
export function estimateEtherReserve(balanceWei, dstToken) {
  return async (dispatch, getState, { chainApi }) => {
    const request = { srcToken: ETHER_ADDRESS, dstToken: dstToken.address, srcAmount: balanceWei.toString() };
    const [quote, fees] = await Promise.all([dispatch(fetchQuote(request)), chainApi.fetchFees()]);
    return calculateMaxFee(quote.gasEstimate * GAS_RESERVE_FACTOR, fees);
  };
}

/** Takes the intent of a stale swap, and resolves to one with the same input and slippage at the current price. */
export function requoteSwap({ fromToken, toToken, amountIn, slippageBps }) {
  return async dispatch => {
    const quote = await dispatch(fetchQuote({ srcToken: fromToken, dstToken: toToken, srcAmount: amountIn }));
    // Only the Swap screen has the warning and the typed confirmation.
    if (hasHighImpact(quote)) {
      throw new AppError(
        'high_price_impact',
        'This swap has a high price impact. Cancel it, then swap again in Trade.',
      );
    }
    return createSwapIntent(quote, slippageBps);
  };
}
