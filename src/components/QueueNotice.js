import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectQueuedTransactions } from '../slices/transactionsSlice';
import { describeIntent } from '../utils/transactionText';
import { Notice } from './Notice';

/** Tells a review that the next transaction will replace a dropped one, or wait behind a pending one. */
export function QueueNotice() {
  const currentQueue = useSelector(selectQueuedTransactions);
  // Records added after the review opened are its own steps.
  const [initialIds] = useState(() => currentQueue.map(transaction => transaction.id));
  const queue = currentQueue.filter(transaction => initialIds.includes(transaction.id));
  const droppedTransaction = queue.find(transaction => transaction.status === 'dropped');

  if (droppedTransaction) {
    return (
      <Notice title="Replaces a dropped transaction.">
        Once this confirms, “{describeIntent(droppedTransaction)}” can no longer go through.
      </Notice>
    );
  }
  if (queue.length > 0) {
    return (
      <Notice tone="neutral" icon={Clock}>
        This will wait for your pending “{describeIntent(queue[0])}” to finish.
      </Notice>
    );
  }
  return null;
}
