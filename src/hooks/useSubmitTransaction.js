import { createContext, useContext } from 'react';
import { useDispatch } from 'react-redux';
import { submitTransaction } from '../actions/transactionActions';
import { isHighFee } from '../ethereum/fees';
import { describeIntent } from '../utils/transactionText';
import { useUnlock } from './useUnlock';

/** Holds `confirmHighFee`, which HighFeeProvider implements. */
export const HighFeeContext = createContext(null);

/**
 * Returns a function that takes a reviewed request through the high-fee confirmation and the PIN, and submits it. It
 * resolves to the record's id, or to null if the user cancels. `beforeSign` runs after the prompts, and throws to stop
 * the submission.
 */
export function useSubmitTransaction() {
  const dispatch = useDispatch();
  const confirmHighFee = useContext(HighFeeContext);
  const { requestSigner } = useUnlock();

  return async function submitRequest(request, { beforeSign } = {}) {
    const needsFeeConfirmation = isHighFee(request);
    if (needsFeeConfirmation && !(await confirmHighFee(request))) {
      return null;
    }
    const signer = await requestSigner(request.walletId, { reason: describeIntent(request.intent) });
    if (!signer) {
      return null;
    }
    await beforeSign?.();
    return dispatch(submitTransaction({ ...request, isHighFeeConfirmed: needsFeeConfirmation }, signer));
  };
}
