import { useSelector } from 'react-redux';
import { selectPrice } from '../slices/pricesSlice';
import { selectCurrency } from '../slices/settingsSlice';
import { MISSING_VALUE, convertToFloat, formatFiat } from '../utils/format';

/** Returns the value of `amount` base units of `token`, formatted in the display currency. */
export function useFiatValue(token, amount) {
  return useSelector(state => {
    const price = selectPrice(state, token.priceId)?.price;
    if (price == null || amount == null) return MISSING_VALUE;
    return formatFiat(convertToFloat(amount, token.decimals) * price, selectCurrency(state));
  });
}
