import { useDispatch } from 'react-redux';
import { cancelOrder } from '../../../actions/orderActions';
import { ActionError } from '../../../components/ActionError';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showToast } from '../../../components/Toast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { describeOrder } from '../../../utils/orderText';

/** Confirms and performs the free off-chain cancel, with which an edit starts too. */
export function CancelOrderDialog({ order, explanation, onCancelled, ...dialogProps }) {
  const dispatch = useDispatch();
  const { haptics } = useServices().platform;
  const cancellation = useAsyncAction(async () => {
    await dispatch(cancelOrder(order.id));
    haptics.trigger('success');
    showToast('Order cancelled');
    onCancelled();
  });
  const isTooLate = cancellation.error?.status === 409;

  return (
    <ConfirmDialog
      {...dialogProps}
      message={`${describeOrder(order)}. ${explanation}`}
      cancelLabel={isTooLate ? 'Close' : 'Keep it'}
      isDestructive
      isConfirmDisabled={isTooLate}
      isLoading={cancellation.isRunning}
      onConfirm={cancellation.run}
      onHide={cancellation.clearError}
    >
      <ActionError error={cancellation.error} />
    </ConfirmDialog>
  );
}
