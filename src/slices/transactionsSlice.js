import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getAttemptFields, getCurrentAttempt, isReplaceable, UNMINED_FIELDS } from '../ethereum/transactionRecord';
import { selectActiveWallet, walletRemoved } from './walletsSlice';

/**
 * The transactions signed on this device, oldest first. A record holds one nonce and every attempt signed for it.
 * Tracking ends at `isFinal`. `createdAt` and `minedAt` are ISO strings; the other times are in Unix milliseconds.
 */
export const transactionsSlice = createSlice({
  name: 'transactions',
  initialState: { items: [] },
  reducers: {
    attemptSigned(state, { payload: { id, walletId, from, nonce, attempt, signedAt } }) {
      if (!findTransaction(state, id)) {
        const createdAt = new Date(signedAt).toISOString();
        state.items.push({ id, walletId, from, nonce, createdAt, attempts: [], nonceUsedAt: null, isFinal: false });
      }
      const transaction = findTransaction(state, id);
      Object.assign(transaction, getAttemptFields(attempt), UNMINED_FIELDS, {
        status: 'pending',
        attempts: [...transaction.attempts.filter(other => other.hash !== attempt.hash), attempt],
        lastSeenAt: signedAt,
        lastBroadcastAt: signedAt,
        checkedAt: signedAt,
      });
    },
    /** `previousState` is the record's status and `lastSeenAt` before the attempt, or undefined for a first attempt. */
    attemptRejected(state, { payload: { id, hash, previousState } }) {
      const transaction = findTransaction(state, id);
      const attempt = transaction?.attempts.find(candidate => candidate.hash === hash);
      if (!attempt || transaction.blockNumber !== null) {
        return;
      }
      attempt.isRejected = true;
      const currentAttempt = getCurrentAttempt(transaction);
      if (currentAttempt) {
        Object.assign(transaction, getAttemptFields(currentAttempt), previousState);
      } else {
        Object.assign(transaction, { status: 'failed', failureReason: 'rejected' });
      }
    },
    transactionUpdated(state, { payload: { id, changes } }) {
      const transaction = findTransaction(state, id);
      Object.assign(transaction, changes);
      if (transaction.isFinal) {
        transaction.attempts = [];
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(walletRemoved, (state, { payload: walletId }) => {
      state.items = state.items.filter(transaction => transaction.walletId !== walletId);
    });
  },
  selectors: {
    selectAllTransactions: state => state.items,
    selectTransaction: findTransaction,
  },
});

// Searches from the end, where the changing records are: in a reducer, each visited record costs an Immer proxy.
function findTransaction(state, id) {
  return state.items.findLast(transaction => transaction.id === id);
}

export const { attemptSigned, attemptRejected, transactionUpdated } = transactionsSlice.actions;
export const { selectAllTransactions, selectTransaction } = transactionsSlice.selectors;

/** Selects the records of `walletId`, by default the active wallet. */
export const selectWalletTransactions = createSelector(
  [selectAllTransactions, (state, walletId = selectActiveWallet(state)?.id) => walletId],
  (transactions, walletId) => transactions.filter(transaction => transaction.walletId === walletId),
);

export const selectPendingTransactions = createSelector([selectWalletTransactions], transactions =>
  transactions.filter(transaction => transaction.status === 'pending'),
);

export const selectTrackedTransactions = createSelector([selectAllTransactions], transactions =>
  transactions.filter(transaction => !transaction.isFinal),
);

export function selectIsReplaceable(state, id) {
  const transaction = selectTransaction(state, id);
  return Boolean(transaction) && isReplaceable(transaction, selectWalletTransactions(state, transaction.walletId));
}

/** Selects the pending and dropped records that still own their nonce, in nonce order. */
export const selectQueuedTransactions = createSelector([selectWalletTransactions], transactions =>
  transactions
    .filter(transaction => isReplaceable(transaction, transactions))
    .sort((first, second) => first.nonce - second.nonce),
);
