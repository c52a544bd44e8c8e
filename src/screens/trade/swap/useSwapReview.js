import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { fetchQuote } from '../../../actions/swapActions';
import { APPROVAL_GAS_BUDGET } from '../../../ethereum/approvalSteps';
import { calculateExpectedFee } from '../../../ethereum/fees';
import { createSwapIntent } from '../../../ethereum/swapIntent';
import { assertQuoteValid } from '../../../ethereum/swapRules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useTransactionSteps } from '../../../hooks/useTransactionSteps';

const TITLES_BY_KIND = { swap: 'Swap', wrap: 'Wrap', unwrap: 'Unwrap' };

/** Runs the steps of `review`, which is null while no review is open. `setReview` is its state setter. */
export function useSwapReview(review, setReview) {
  const dispatch = useDispatch();
  const steps = useMemo(() => (review ? [...review.approvalSteps, createSwapStep(review)] : []), [review]);
  const flow = useTransactionSteps(steps, review?.walletId);

  const refresh = useAsyncAction(async () => {
    const { srcToken, dstToken, srcAmount } = review.quote;
    const quote = await dispatch(fetchQuote({ srcToken, dstToken, srcAmount }));
    setReview(currentReview => (currentReview === review ? { ...review, quote } : currentReview));
  });

  /** The next step's fee comes from its simulation. Later steps cannot be simulated until it is mined. */
  function estimateStepFee(step) {
    if (step === flow.nextStep && flow.request) {
      return BigInt(flow.request.feeWei);
    }
    const gasEstimate = step.intent.kind === 'approve' ? APPROVAL_GAS_BUDGET : review.quote.gasEstimate;
    return calculateExpectedFee(gasEstimate, review.fees);
  }

  const remainingSteps = steps.filter((step, index) => flow.statuses[index] !== 'done');
  const remainingFeeWei = remainingSteps.reduce((sum, step) => sum + estimateStepFee(step), 0n);
  return { steps, flow, refresh, remainingFeeWei, remainingStepCount: remainingSteps.length };
}

function createSwapStep({ quote, slippageBps }) {
  const intent = createSwapIntent(quote, slippageBps);
  const title = TITLES_BY_KIND[intent.kind];
  return { title, actionLabel: `${title} now`, intent, beforeSign: () => assertQuoteValid(quote, Date.now()) };
}
