import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { placeOrder } from '../../../actions/orderActions';
import { showToast } from '../../../components/Toast';
import { planOrderApprovalSteps, planWrapSteps } from '../../../ethereum/orderSteps';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useTransactionSteps } from '../../../hooks/useTransactionSteps';
import { useUnlock } from '../../../hooks/useUnlock';
import { describeOrder } from '../../../utils/orderText';

/** Runs the wrap and approval steps of `review`, which is null while no review is open, and then signs its order. */
export function useOrderReview(review, onPlaced) {
  const dispatch = useDispatch();
  const { haptics } = useServices().platform;
  const { requestSigner } = useUnlock();
  const [isUnlimited, setIsUnlimited] = useState(false);

  const wrapSteps = useMemo(
    () => (review ? planWrapSteps(BigInt(review.order.srcAmount), review.funding) : []),
    [review],
  );
  const approvalSteps = useMemo(
    () => (review ? planOrderApprovalSteps(BigInt(review.order.srcAmount), review.funding, isUnlimited) : []),
    [review, isUnlimited],
  );
  const steps = [...wrapSteps, ...approvalSteps];
  const flow = useTransactionSteps(steps, review?.walletId);

  const placement = useAsyncAction(async () => {
    const signer = await requestSigner(review.walletId, { reason: describeOrder(review.order) });
    if (!signer) {
      return;
    }
    await dispatch(placeOrder(review.order, signer));
    haptics.trigger('success');
    showToast('Order placed');
    onPlaced();
  });

  function resetReview() {
    setIsUnlimited(false);
    placement.clearError();
  }

  const firstApprovalStatus = flow.statuses[wrapSteps.length];
  const canChangeApproval = firstApprovalStatus === 'current' && !flow.isSubmitting;
  return { steps, flow, placement, isUnlimited, canChangeApproval, setIsUnlimited, resetReview };
}
