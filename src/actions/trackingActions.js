import { isPastDeadline } from '../ethereum/intents';
import { getCurrentAttempt } from '../ethereum/transactionRecord';
import { isPastDropTimeout, resolveStatus } from '../ethereum/transactionStatus';
import {
  selectIsReplaceable,
  selectTrackedTransactions,
  selectTransaction,
  transactionUpdated,
} from '../slices/transactionsSlice';
import { getElapsedMs } from '../utils/clock';
import { rethrowUnexpectedError } from '../utils/errors';
import { createRequestOrder } from '../utils/requestOrder';

// Longer than the request timeout, so that a rebroadcast never overlaps the previous broadcast.
export const REBROADCAST_INTERVAL_MS = 15_000;

const startRequest = createRequestOrder();

/** Updates every record that is not final. A failed lookup says nothing about a transaction, so it changes nothing. */
export function trackTransactions() {
  return (dispatch, getState) =>
    Promise.all(
      selectTrackedTransactions(getState()).map(async transaction => {
        try {
          await dispatch(checkTransaction(transaction));
        } catch (error) {
          rethrowUnexpectedError(error);
        }
      }),
    );
}

function checkTransaction({ id, from, attempts }) {
  return async (dispatch, getState, { chainApi }) => {
    const acceptResponse = startRequest(id);
    // Read before the requests: the app can be suspended between a response and its handling.
    const now = Date.now();
    const { nonces } = await chainApi.fetchAccount(from);
    const lookups = await Promise.all(attempts.map(attempt => chainApi.fetchTransaction(attempt.hash)));

    const transaction = selectTransaction(getState(), id);
    const coversAllAttempts = transaction?.attempts === attempts;
    if (!coversAllAttempts || !acceptResponse()) {
      return;
    }
    dispatch(transactionUpdated({ id, changes: resolveStatus(transaction, { nonces, lookups, now }) }));

    const currentHash = getCurrentAttempt(transaction)?.hash;
    if (lookups.some(lookup => lookup.hash === currentHash && lookup.status === 'unknown')) {
      await dispatch(rebroadcastTransaction(id));
    }
  };
}

/**
 * Sends the stored signature again, which covers a lost broadcast, an eviction and a relay that gave up. A dropped
 * record is left to the user, and a swap past its deadline could only revert.
 */
function rebroadcastTransaction(id) {
  return async (dispatch, getState, { chainApi }) => {
    const transaction = selectTransaction(getState(), id);
    if (transaction.status !== 'pending' || !selectIsReplaceable(getState(), id)) {
      return;
    }
    const { intent, rawTransaction } = getCurrentAttempt(transaction);
    const now = Date.now();
    const isDue = getElapsedMs(transaction.lastBroadcastAt, now) >= REBROADCAST_INTERVAL_MS;
    const isExpired = isPastDropTimeout(transaction, now) || isPastDeadline(intent, now);
    if (isDue && !isExpired) {
      dispatch(transactionUpdated({ id, changes: { lastBroadcastAt: now } }));
      await chainApi.broadcastTransaction(rawTransaction);
    }
  };
}
