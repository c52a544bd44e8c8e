import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { prepareCancellation, prepareSpeedUp } from '../../actions/replacementActions';
import { assertQuoteValid } from '../../ethereum/swapRules';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePolledResource } from '../../hooks/usePolledResource';
import { useSubmitTransaction } from '../../hooks/useSubmitTransaction';

const PREPARE_ACTIONS = { speedUp: prepareSpeedUp, cancel: prepareCancellation };

/** Keeps the request that replaces record `id` current, and submits it. */
export function useReplacement({ id, mode }, onSubmitted) {
  const dispatch = useDispatch();
  const submitRequest = useSubmitTransaction();
  const submission = useAsyncAction(submitReplacement);
  const loadRequest = useCallback(() => dispatch(PREPARE_ACTIONS[mode](id)), [dispatch, id, mode]);
  const {
    data: request,
    error,
    reload,
  } = usePolledResource(id ? loadRequest : null, { isPaused: submission.isRunning });

  function checkQuoteExpiry() {
    if (request.requotedAt) {
      assertQuoteValid({ requestedAt: request.requotedAt }, Date.now());
    }
  }

  async function submitReplacement() {
    if (await submitRequest(request, { beforeSign: checkQuoteExpiry })) {
      onSubmitted();
    }
  }

  return { request, error, reload, submission };
}
