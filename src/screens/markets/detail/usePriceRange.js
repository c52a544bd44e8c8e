import { useSelector } from 'react-redux';
import { selectPrice } from '../../../slices/pricesSlice';
import { selectCurrency } from '../../../slices/settingsSlice';
import { formatPrice } from '../../../utils/format';

/** Returns the formatted `low` and `high`, widened to include the live price, or null if they are unknown. */
export function usePriceRange(priceId, low, high) {
  const currency = useSelector(selectCurrency);
  const price = useSelector(state => selectPrice(state, priceId)?.price);
  if (low == null || high == null) return null;
  return {
    low: formatPrice(Math.min(low, price ?? low), currency),
    high: formatPrice(Math.max(high, price ?? high), currency),
  };
}
