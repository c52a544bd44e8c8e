import { AddressText } from '../../components/AddressText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { NetworkFeeRow } from '../../components/NetworkFeeRow';
import { Notice } from '../../components/Notice';
import { getCurrentAttempt } from '../../ethereum/transactionRecord';
import { describeIntent, formatAmountWithSymbol } from '../../utils/transactionText';

/** Compares `transaction` with the `request` that replaces it, which is null while it is being estimated. */
export function ReplacementFigures({ transaction, request, mode }) {
  const currentIntent = getCurrentAttempt(transaction)?.intent ?? transaction;
  const intent = request && mode === 'speedUp' ? request.intent : currentIntent;
  const isRequoted = Boolean(request?.requotedAt);

  return (
    <>
      {intent.amountIn !== currentIntent.amountIn && (
        <Notice title="The amount is lower.">You sent your whole balance, so the higher fee comes out of it.</Notice>
      )}
      {isRequoted && <Notice title="New quote.">The original one is out of date.</Notice>}
      <Card>
        <DetailRow label="Transaction" value={describeIntent(intent)} />
        {intent.kind === 'send' && (
          <DetailRow label="To" value={<AddressText address={intent.to} variant="secondary" align="right" />} />
        )}
        {isRequoted && (
          <>
            <DetailRow label="You receive about" value={formatAmountWithSymbol(intent.amountOut, intent.toToken)} />
            <DetailRow label="Minimum received" value={formatAmountWithSymbol(intent.minAmountOut, intent.toToken)} />
          </>
        )}
        {mode === 'speedUp' && <NetworkFeeRow label="Previous fee" feeWei={transaction.feeWei} />}
        <NetworkFeeRow label={mode === 'speedUp' ? 'New fee' : 'Fee to cancel'} feeWei={request?.feeWei} />
      </Card>
    </>
  );
}
