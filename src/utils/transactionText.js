import { MaxUint256 } from 'ethers';
import { ETHER, getToken } from '../ethereum/catalog';
import { createPriceView, getPriceTokens } from '../ethereum/orderPrice';
import { convertToFloat, formatExactAmount, formatPrice, formatTokenAmount, MISSING_VALUE } from './format';

const FEE_DIGIT_COUNT = 3;

const FAILURE_DESCRIPTIONS = {
  cancelled: 'You cancelled this transaction. Only the network fee was spent.',
  no_transfer: 'The token refused the transfer, so nothing was sent. Only the network fee was spent.',
  payout_failed: 'The payout didn’t go through. Your code wasn’t used up, so you can redeem it again.',
  rejected: 'This transaction never reached the network. Nothing was spent.',
  replaced: 'Another transaction from this wallet took its place. Check your balance before you send it again.',
};

const REVERT_DESCRIPTIONS = {
  deadline_passed: 'The swap expired before the network processed it.',
  insufficient_allowance: 'The token approval was too low.',
  insufficient_balance: 'The balance was too low by the time it was processed.',
  out_of_gas: 'It needed more gas than estimated.',
  recipient_refused: 'The recipient doesn’t accept this transfer.',
  slippage_exceeded: 'The price moved by more than your slippage limit, so nothing was swapped.',
  transfer_refused: 'The token refused the transfer.',
};

/** For example "1,250.50 USDC", rounded down. */
export function formatAmountWithSymbol(amount, tokenAddress) {
  const { decimals, symbol } = getToken(tokenAddress);
  return `${formatTokenAmount(amount, decimals)} ${symbol}`;
}

export function formatExactAmountWithSymbol(amount, tokenAddress) {
  const { decimals, symbol } = getToken(tokenAddress);
  return `${formatExactAmount(amount, decimals)} ${symbol}`;
}

/** For example "1 ETH = 2,944.01 USDC": in the direction that orders and charts use, unless `isReversed`. */
export function formatExchangeRate({ fromToken, toToken, amountIn, amountOut }, isReversed = false) {
  const view = createPriceView({ srcToken: getToken(fromToken), dstToken: getToken(toToken) });
  const isInverted = view.isInverted !== isReversed;
  const { baseToken, quoteToken } = getPriceTokens({ ...view, isInverted });
  const rate = convertToFloat(amountOut, view.dstToken.decimals) / convertToFloat(amountIn, view.srcToken.decimals);
  return `1 ${baseToken.symbol} = ${formatPrice(isInverted ? 1 / rate : rate)} ${quoteToken.symbol}`;
}

/** Formats a fee in ether, rounded up to three significant digits. */
export function formatFee(feeWei) {
  if (feeWei == null) {
    return MISSING_VALUE;
  }
  const step = BigInt('1'.padEnd(String(feeWei).length - FEE_DIGIT_COUNT + 1, '0'));
  const roundedWei = ((BigInt(feeWei) + step - 1n) / step) * step;
  return formatExactAmountWithSymbol(roundedWei, ETHER.address);
}

export function isUnlimitedApproval({ kind, amountIn }) {
  return kind === 'approve' && BigInt(amountIn) === MaxUint256;
}

export function isRevocation({ kind, amountIn }) {
  return kind === 'approve' && amountIn === '0';
}

/** Describes an intent or a record in one imperative line, such as "Send 120 USDC". */
export function describeIntent(intent) {
  const { kind, fromToken, toToken, amountIn, isCancellation } = intent;
  if (isCancellation) {
    return 'Cancel transaction';
  }
  if (isRevocation(intent)) {
    return `Revoke ${getToken(fromToken).symbol} approval`;
  }
  if (isUnlimitedApproval(intent)) {
    return `Approve unlimited ${getToken(fromToken).symbol}`;
  }

  const amount = formatExactAmountWithSymbol(amountIn, fromToken);
  const descriptions = {
    send: `Send ${amount}`,
    swap: `Swap ${amount} for ${toToken && getToken(toToken).symbol}`,
    approve: `Approve ${amount}`,
    wrap: `Wrap ${amount}`,
    unwrap: `Unwrap ${amount}`,
    cancelOrder: 'Cancel limit order',
  };
  return descriptions[kind];
}

/** Explains a record whose status is failed, dropped or unknown. */
export function describeFailure({ status, failureReason, revertCode }) {
  if (status === 'dropped') {
    return 'The network hasn’t seen this transaction for 30 minutes. It can still go through until it is replaced.';
  }
  if (status === 'unknown') {
    return 'Koban can no longer look up the result. Check the block explorer before you send it again.';
  }
  if (failureReason !== 'reverted') {
    return FAILURE_DESCRIPTIONS[failureReason];
  }
  const cause = REVERT_DESCRIPTIONS[revertCode] ?? 'The network couldn’t complete this transaction.';
  return `${cause} Only the network fee was spent.`;
}
