import { ETHER } from '../ethereum/catalog';
import { useFiatValue } from '../hooks/useFiatValue';
import { MISSING_VALUE } from '../utils/format';
import { formatFee } from '../utils/transactionText';
import { DetailRow } from './DetailRow';

export function NetworkFeeRow({ feeWei, label = 'Network fee' }) {
  const fiatValue = useFiatValue(ETHER, feeWei);
  const value = fiatValue === MISSING_VALUE ? formatFee(feeWei) : `${formatFee(feeWei)} (${fiatValue})`;
  return <DetailRow label={label} value={value} />;
}
