import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { APPROVAL_GAS_BUDGET, planApprovalSteps } from '../../../ethereum/approvalSteps';
import { CONTRACTS, ETHER_ADDRESS, getToken } from '../../../ethereum/catalog';
import { calculateExpectedFee, calculateMaxFee, calculateRemainder } from '../../../ethereum/fees';
import { getQuoteKind } from '../../../ethereum/swapIntent';
import { useAllowance } from '../../../hooks/useAllowance';
import { useFees } from '../../../hooks/useFees';
import { selectSpendableBalance } from '../../../slices/balancesSlice';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { useQuote } from './useQuote';
import { useSwapAmount } from './useSwapAmount';

// The node's estimate, which is unavailable before the approval, can exceed the quote's gas by up to this factor.
const SWAP_GAS_BUDGET_FACTOR = 1.5;

/** The Swap form's input, its quote, and what executing that quote takes. */
export function useSwapForm(pair, prefill) {
  const { srcToken, dstToken } = pair;
  const isOffline = useSelector(selectIsOffline);
  const etherBalance = useSelector(state => selectSpendableBalance(state, ETHER_ADDRESS));
  const input = useSwapAmount(pair, prefill);
  const { fees, error: feesError } = useFees({ isEnabled: input.amount !== null });
  const approval = useAllowance(srcToken, CONTRACTS.swapRouter02);

  const request = useMemo(
    () =>
      input.amount && { srcToken: srcToken.address, dstToken: dstToken.address, srcAmount: input.amount.toString() },
    [srcToken, dstToken, input.amount],
  );
  const { quote, error: quoteError, isLoading: isQuoteLoading, refresh: refreshQuote } = useQuote(request);

  const isPlannable = quote && fees && approval.allowance !== null && etherBalance !== null;
  const plan = isPlannable ? planSwap(quote, { fees, allowance: approval.allowance, etherBalance }) : null;
  const error = request && !isOffline ? (quoteError ?? approval.error ?? feesError) : null;

  function getDisabledReason() {
    if (isOffline) return 'Swaps need a connection';
    if (input.error) return input.error;
    if (!request) return 'Enter an amount';
    if (error) return 'No quote is available';
    if (approval.isChanging) return `Waiting for your last ${srcToken.symbol} transaction`;
    if (!plan || isQuoteLoading) return 'Finding the best price…';
    if (plan.shortfallWei > 0n) return 'Not enough ETH for the network fee';
    return null;
  }

  function retryLoading() {
    refreshQuote();
    approval.refresh();
  }

  return {
    input,
    quote,
    isQuoteLoading,
    fees,
    plan,
    error,
    disabledReason: getDisabledReason(),
    refreshQuote,
    retry: retryLoading,
  };
}

/** Returns the approvals that `quote` needs, the expected fee of all steps, and the ether missing for their maximum. */
function planSwap(quote, { fees, allowance, etherBalance }) {
  const srcAmount = BigInt(quote.srcAmount);
  const approvalSteps = planApprovalSteps({
    token: getToken(quote.srcToken),
    spender: CONTRACTS.swapRouter02,
    allowance,
    requiredAmount: getQuoteKind(quote) === 'swap' ? srcAmount : 0n,
  });
  const approvalGas = approvalSteps.length * APPROVAL_GAS_BUDGET;
  const gasBudget = approvalGas + Math.ceil(quote.gasEstimate * SWAP_GAS_BUDGET_FACTOR);
  const requiredWei = calculateMaxFee(gasBudget, fees) + (quote.srcToken === ETHER_ADDRESS ? srcAmount : 0n);
  return {
    approvalSteps,
    feeWei: calculateExpectedFee(approvalGas + quote.gasEstimate, fees),
    shortfallWei: calculateRemainder(requiredWei, etherBalance),
  };
}
