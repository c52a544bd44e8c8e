import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { useNow } from '../../hooks/useNow';
import { selectIsOffline } from '../../slices/connectionSlice';
import { STALE_PRICE_AGE_MS, selectPricesError, selectPricesFetchedAt } from '../../slices/pricesSlice';
import { formatRelativeTime } from '../../utils/dates';

const CLOCK_INTERVAL_MS = 30_000;

/** Says how old the cached prices are while they cannot be refreshed. */
export function StalePricesNotice({ style }) {
  const now = useNow(CLOCK_INTERVAL_MS);
  const isOffline = useSelector(selectIsOffline);
  const error = useSelector(selectPricesError);
  const fetchedAt = useSelector(selectPricesFetchedAt);
  const isStale = isOffline || error !== null || now - fetchedAt > STALE_PRICE_AGE_MS;
  if (fetchedAt === null || !isStale) return null;

  return (
    <Notice icon={isOffline ? WifiOff : undefined} title={isOffline ? 'Offline.' : 'Prices are delayed.'} style={style}>
      Last updated {formatRelativeTime(Math.min(fetchedAt, now), now)}.
    </Notice>
  );
}
