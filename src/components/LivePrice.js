import { useSelector } from 'react-redux';
import { selectPrice } from '../slices/pricesSlice';
import { selectCurrency } from '../slices/settingsSlice';
import { formatPrice } from '../utils/format';
import { PriceTint } from './PriceTint';
import { Text } from './Text';

export function LivePrice({ priceId, variant = 'rowTitle', weight }) {
  const currency = useSelector(selectCurrency);
  const price = useSelector(state => selectPrice(state, priceId)?.price);
  return (
    <PriceTint price={price} seriesKey={priceId}>
      <Text variant={variant} weight={weight} isTabular numberOfLines={1}>
        {formatPrice(price, currency)}
      </Text>
    </PriceTint>
  );
}
