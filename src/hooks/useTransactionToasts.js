import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { showToast } from '../components/Toast';
import { Routes } from '../navigation/routes';
import { selectIsLocked } from '../slices/lockSlice';
import { selectPendingTransactions, selectTransaction } from '../slices/transactionsSlice';

// The other kinds are steps of a review, which shows their progress itself.
const KIND_NAMES = { send: 'Transfer', swap: 'Swap' };

/** Reports the result of a transfer or a swap that settles while Transaction detail is not open. */
export function useTransactionToasts() {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    let pendingTransactions = selectPendingTransactions(store.getState());

    return store.subscribe(() => {
      const state = store.getState();
      const previouslyPending = pendingTransactions.map(({ id }) => selectTransaction(state, id)).filter(Boolean);
      pendingTransactions = selectPendingTransactions(state);
      const isDetailOpen = navigation.getState().routes.at(-1).name === Routes.TRANSACTION_DETAIL;
      if (!isDetailOpen && !selectIsLocked(state)) {
        previouslyPending.forEach(showResult);
      }
    });
  }, [navigation, store]);
}

function showResult({ kind, status, failureReason }) {
  const name = KIND_NAMES[kind];
  if (!name || status === 'pending') {
    return;
  }
  if (status === 'confirmed') {
    showToast(`${name} complete`);
  } else if (failureReason === 'cancelled') {
    showToast(`${name} cancelled`);
  } else {
    showToast(`${name} needs your attention in Activity`, 'negative');
  }
}
