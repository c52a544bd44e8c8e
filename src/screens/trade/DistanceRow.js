import { DetailRow } from '../../components/DetailRow';
import { calculateDistancePercent } from '../../ethereum/orderPrice';
import { formatSignedPercent, MISSING_VALUE } from '../../utils/format';
import { useMarketRate } from './useMarketRate';

const LABEL = 'Distance to target';

/** How far the market price in `view` must move to reach `targetRate`. */
export function DistanceRow({ targetRate, view }) {
  const marketRate = useMarketRate(view);

  if (!targetRate || !marketRate) {
    return <DetailRow label={LABEL} value={MISSING_VALUE} />;
  }
  if (marketRate >= Number(targetRate)) {
    return <DetailRow label={LABEL} value="Reached" valueColor="positive" />;
  }
  const distancePercent = calculateDistancePercent(targetRate, marketRate, view);
  return <DetailRow label={LABEL} value={formatSignedPercent(distancePercent)} />;
}
