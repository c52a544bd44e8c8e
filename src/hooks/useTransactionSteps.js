import { useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { prepareTransaction } from '../actions/transactionActions';
import { selectTransaction } from '../slices/transactionsSlice';
import { AppError } from '../utils/errors';
import { useAsyncAction } from './useAsyncAction';
import { usePolledResource } from './usePolledResource';
import { useSubmitTransaction } from './useSubmitTransaction';

/**
 * Takes the user through `steps`, each `{ title, actionLabel, intent, beforeSign }` and each signed by the wallet
 * `walletId` after its own PIN. A step is simulated once the one before it is mined. Progress is keyed by step object,
 * so keep the objects stable.
 */
export function useTransactionSteps(steps, walletId) {
  const dispatch = useDispatch();
  const submitRequest = useSubmitTransaction();
  const [transactionIds, setTransactionIds] = useState(new Map());
  const transactionStatuses = useSelector(
    state => steps.map(step => selectTransaction(state, transactionIds.get(step))?.status),
    shallowEqual,
  );

  const nextIndex = transactionStatuses.findIndex(status => status !== 'confirmed');
  const nextStep = steps[nextIndex];
  const nextStatus = transactionStatuses[nextIndex];
  const unsentIntent = nextStatus === undefined ? nextStep?.intent : undefined;

  const submission = useAsyncAction(async request => {
    const id = await submitRequest(request, { beforeSign: nextStep.beforeSign });
    setTransactionIds(ids => new Map(ids).set(nextStep, id));
    return id;
  });

  const loadRequest = useMemo(
    () => (unsentIntent ? () => dispatch(prepareTransaction(unsentIntent, { walletId })) : null),
    [dispatch, unsentIntent, walletId],
  );
  const preparation = usePolledResource(loadRequest, { isPaused: submission.isRunning });

  const [previousStep, setPreviousStep] = useState(nextStep);
  if (previousStep !== nextStep) {
    setPreviousStep(nextStep);
    submission.clearError();
  }

  function getStepStatus(transactionStatus, index) {
    if (index === nextIndex) {
      return transactionStatus === 'pending' ? 'pending' : 'current';
    }
    return transactionStatus === 'confirmed' ? 'done' : 'upcoming';
  }

  function getError() {
    if (nextStatus === 'failed' || nextStatus === 'dropped') {
      return new AppError('step_failed', `“${nextStep.title}” didn’t go through. Activity has the details.`);
    }
    if (nextStatus === 'unknown') {
      return new AppError('step_unknown', `The result of “${nextStep.title}” is unknown. Check Activity first.`);
    }
    return submission.error ?? preparation.error;
  }

  function retryStep() {
    setTransactionIds(ids => new Map(ids).set(nextStep, null));
    submission.clearError();
    preparation.reload();
  }

  const isPreparing = Boolean(unsentIntent) && !preparation.data && !preparation.error;
  return {
    statuses: transactionStatuses.map(getStepStatus),
    nextStep,
    request: preparation.data,
    hasStarted: submission.isRunning || transactionStatuses[0] !== undefined,
    isSubmitting: submission.isRunning,
    isBusy: isPreparing || submission.isRunning || nextStatus === 'pending',
    error: getError(),
    retry: retryStep,
    submitNextStep: () => submission.run(preparation.data),
  };
}
