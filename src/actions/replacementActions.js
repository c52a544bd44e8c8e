import { ZeroAddress } from 'ethers';
import { createCancellationIntent, isPastDeadline } from '../ethereum/intents';
import { getCurrentAttempt } from '../ethereum/transactionRecord';
import { selectTransaction } from '../slices/transactionsSlice';
import { requoteSwap } from './swapActions';
import { assertReplaceable, prepareTransaction } from './transactionActions';

// A replacement needs time for its review, the PIN and a block.
const DEADLINE_MARGIN_MS = 120_000;
const STALE_QUOTE_CODES = ['deadline_passed', 'slippage_exceeded'];

/** Resolves to a request that repeats record `id` on its nonce with higher fees. A stale swap is quoted again. */
export function prepareSpeedUp(id) {
  return async (dispatch, getState) => {
    assertReplaceable(getState(), id);
    const transaction = selectTransaction(getState(), id);
    const { intent } = getCurrentAttempt(transaction);
    if (isPastDeadline(intent, Date.now() + DEADLINE_MARGIN_MS)) {
      return dispatch(prepareRequote(transaction));
    }
    try {
      return await dispatch(prepareReplacement(transaction, intent));
    } catch (error) {
      if (intent.kind === 'swap' && STALE_QUOTE_CODES.includes(error.code)) {
        return dispatch(prepareRequote(transaction));
      }
      throw error;
    }
  };
}

/** Resolves to a request that consumes the nonce of record `id` without moving anything. */
export function prepareCancellation(id) {
  return async (dispatch, getState, { chainApi }) => {
    assertReplaceable(getState(), id);
    const transaction = selectTransaction(getState(), id);
    const { accountType } = await chainApi.fetchAccount(transaction.from);
    // A call to an EIP-7702 account runs its delegate, which may revert.
    const target = accountType === 'eoa' ? transaction.from : ZeroAddress;
    const intent = createCancellationIntent(getCurrentAttempt(transaction).intent, target);
    return dispatch(prepareReplacement(transaction, intent));
  };
}

function prepareRequote(transaction) {
  return async dispatch => {
    const requotedAt = Date.now();
    const intent = await dispatch(requoteSwap(getCurrentAttempt(transaction).intent));
    return { ...(await dispatch(prepareReplacement(transaction, intent))), requotedAt };
  };
}

function prepareReplacement({ id, walletId }, intent) {
  return prepareTransaction(intent, { walletId, replacesId: id, speed: 'fast' });
}
