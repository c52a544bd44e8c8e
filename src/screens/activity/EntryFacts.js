import Copy from 'lucide-react-native/icons/copy';
import { useSelector } from 'react-redux';
import { AddressText } from '../../components/AddressText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { NetworkFeeRow } from '../../components/NetworkFeeRow';
import { isUnsettled } from '../../ethereum/transactionRecord';
import { useCopy } from '../../hooks/useCopy';
import { selectWalletById } from '../../slices/walletsSlice';
import { formatDate, formatTime } from '../../utils/dates';
import { formatExactAmount, shortenHex } from '../../utils/format';
import { formatExactAmountWithSymbol, formatExchangeRate } from '../../utils/transactionText';
import { isExchange } from './activityList';

export function EntryFacts({ entry }) {
  const copyText = useCopy();
  const walletName = useSelector(state => selectWalletById(state, entry.walletId)?.name);
  const { kind, hash, feeWei, blockNumber, timestamp } = entry;
  const isConfirmed = entry.status === 'confirmed';

  // The sender has no copy action: address poisoning relies on users copying it from their history.
  return (
    <Card>
      {kind === 'send' && (
        <DetailRow label="To" value={<AddressText address={entry.to} variant="secondary" align="right" />} />
      )}
      {kind === 'receive' && entry.from && (
        <DetailRow label="From" value={<AddressText address={entry.from} variant="secondary" align="right" />} />
      )}
      {(kind === 'send' || isExchange(entry)) && (
        <DetailRow
          label={isConfirmed ? 'You sent' : 'Amount'}
          value={formatExactAmountWithSymbol(entry.amountIn, entry.fromToken)}
        />
      )}
      {isConfirmed && entry.amountOut !== null && (
        <DetailRow label="You received" value={formatExactAmountWithSymbol(entry.amountOut, entry.toToken)} />
      )}
      {isConfirmed && (kind === 'swap' || kind === 'fill') && (
        <DetailRow label="Rate" value={formatExchangeRate(entry)} />
      )}
      {feeWei !== null && blockNumber !== null && <NetworkFeeRow feeWei={feeWei} />}
      {feeWei !== null && isUnsettled(entry) && <NetworkFeeRow label="Estimated fee" feeWei={feeWei} />}
      <DetailRow label="Date" value={`${formatDate(timestamp)}, ${formatTime(timestamp)}`} />
      <DetailRow label="Wallet" value={walletName} />
      {blockNumber !== null && <DetailRow label="Block" value={formatExactAmount(blockNumber, 0)} />}
      {hash && (
        <DetailRow label="Hash" value={shortenHex(hash)} icon={Copy} onPress={() => copyText(hash, 'Hash copied')} />
      )}
    </Card>
  );
}
