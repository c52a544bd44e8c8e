import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { estimateSend } from '../../actions/sendActions';
import { createSendIntent } from '../../ethereum/intents';
import { buildRequest } from '../../ethereum/transactionRequest';
import { usePolledResource } from '../../hooks/usePolledResource';
import { selectActiveWallet } from '../../slices/walletsSlice';
import { captureResult } from '../../utils/captureResult';

/** Simulates a send once a block, and returns its request. `lastEstimate` stays while a changed send is estimated. */
export function useSendEstimate({ token, recipient, amount, isMax, speed }, { debounceMs, isPaused = false }) {
  const dispatch = useDispatch();
  const walletId = useSelector(state => selectActiveWallet(state)?.id);

  const loadEstimate = useCallback(
    () => dispatch(estimateSend(createSendIntent({ token, recipient, amount, isMax }), walletId)),
    [dispatch, token, recipient, amount, isMax, walletId],
  );
  const estimate = usePolledResource(loadEstimate, { debounceMs, isPaused: isPaused || !walletId });
  const request = captureResult(() => estimate.data && buildRequest(estimate.data, speed));

  return {
    request: request.value,
    error: estimate.error ?? request.error,
    recipientType: estimate.data?.recipientType,
    lastEstimate: estimate.lastData,
    reload: estimate.reload,
  };
}
