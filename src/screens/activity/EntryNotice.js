import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { isUnsettled } from '../../ethereum/transactionRecord';
import { Routes } from '../../navigation/routes';
import { selectQueuedTransactions } from '../../slices/transactionsSlice';
import { describeFailure } from '../../utils/transactionText';
import { getEntryBadge } from './entryText';

/** Explains why an entry has failed, was dropped or is still waiting. */
export function EntryNotice({ entry }) {
  const navigation = useNavigation();
  const [firstInQueue] = useSelector(state => selectQueuedTransactions(state, entry.walletId));

  if (isUnsettled(entry) && firstInQueue?.nonce < entry.nonce) {
    const openBlocker = () => navigation.push(Routes.TRANSACTION_DETAIL, { id: firstInQueue.id });
    return (
      <Notice action={{ label: 'View', onPress: openBlocker }}>
        An earlier transaction has to finish before this one can.
      </Notice>
    );
  }
  if (entry.status !== 'pending' && entry.status !== 'confirmed') {
    return <Notice tone={getEntryBadge(entry).tone}>{describeFailure(entry)}</Notice>;
  }
  return null;
}
