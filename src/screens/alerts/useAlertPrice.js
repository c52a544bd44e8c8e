import { useSelector } from 'react-redux';
import { selectPrice } from '../../slices/pricesSlice';
import { selectCurrency } from '../../slices/settingsSlice';

/** Returns the current price in the alert's currency, which is known only while that is the display currency. */
export function useAlertPrice({ priceId, currency }) {
  return useSelector(state => (currency === selectCurrency(state) ? selectPrice(state, priceId)?.price : undefined));
}
