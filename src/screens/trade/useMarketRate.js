import { useSelector } from 'react-redux';
import { calculateMarketRate } from '../../ethereum/orderPrice';
import { selectPrice } from '../../slices/pricesSlice';

/** Returns the live mid rate of `pair` on the scale of an order's `targetRate`, or null while a price is missing. */
export function useMarketRate(pair) {
  const srcPrice = useSelector(state => selectPrice(state, pair.srcToken.priceId)?.price);
  const dstPrice = useSelector(state => selectPrice(state, pair.dstToken.priceId)?.price);
  return calculateMarketRate(pair, srcPrice, dstPrice);
}
