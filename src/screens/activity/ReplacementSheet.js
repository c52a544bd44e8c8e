import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useSelector } from 'react-redux';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectIsReplaceable, selectTransaction } from '../../slices/transactionsSlice';
import { getErrorMessage } from '../../utils/errors';
import { ReplacementFigures } from './ReplacementFigures';
import { useReplacement } from './useReplacement';

const MODE_TEXTS = {
  speedUp: {
    title: 'Speed up',
    explanation: 'Koban sends it again with a higher fee. Only one of the two can go through, so you never pay twice.',
    confirmLabel: 'Confirm speed-up',
    confirmation: 'Sent again with a higher fee',
  },
  cancel: {
    title: 'Cancel transaction',
    explanation: 'Koban sends an empty transaction to take its place. The original can still confirm first.',
    confirmLabel: 'Confirm cancellation',
    confirmation: 'Cancellation sent',
  },
};

/** Reviews a speed-up or a cancellation. `replacement` is `{ id, mode }`, or null while the sheet is closed. */
export function ReplacementSheet({ replacement, onClose }) {
  const { id, mode = 'speedUp' } = replacement ?? {};
  const texts = MODE_TEXTS[mode];
  const transaction = useSelector(state => selectTransaction(state, id));
  const isReplaceable = useSelector(state => selectIsReplaceable(state, id));
  const isOffline = useSelector(selectIsOffline);
  const { request, error, reload, submission } = useReplacement({ id, mode }, handleSubmitted);

  function handleSubmitted() {
    onClose();
    showToast(texts.confirmation);
  }

  function renderStatus() {
    if (!isReplaceable) return <Notice tone="neutral">This transaction has already finished.</Notice>;
    if (isOffline) return <OfflineBanner />;
    if (error) {
      return (
        <Notice tone="negative" action={{ label: 'Retry', onPress: reload }}>
          {getErrorMessage(error)}
        </Notice>
      );
    }
    return request ? <ActionError error={submission.error} /> : <FooterNote>Estimating the network fee…</FooterNote>;
  }

  const footer = (
    <>
      {renderStatus()}
      <Button
        label={texts.confirmLabel}
        icon={LockKeyhole}
        disabled={!request || !isReplaceable || isOffline}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );

  return (
    <Sheet
      isVisible={Boolean(transaction)}
      title={texts.title}
      footer={footer}
      onClose={onClose}
      onHide={submission.clearError}
    >
      <Text color="textSecondary">{texts.explanation}</Text>
      {transaction && <ReplacementFigures transaction={transaction} request={request} mode={mode} />}
    </Sheet>
  );
}
