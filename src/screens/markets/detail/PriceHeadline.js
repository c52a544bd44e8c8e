import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PriceTint } from '../../../components/PriceTint';
import { Text } from '../../../components/Text';
import { selectHasPrices, selectRate, selectRateChange24h } from '../../../slices/pricesSlice';
import { selectCurrency } from '../../../slices/settingsSlice';
import { formatPercent, formatPrice, getChangeColor } from '../../../utils/format';
import { calculateDifference, formatPriceDifference } from '../priceDifference';

function describeChange({ hasPrices, price, change24h, currency }) {
  if (!hasPrices) return 'No price yet';
  if (price === undefined) return 'Too little liquidity for a price';
  if (change24h === null) return 'No 24h change yet';
  const difference = calculateDifference(price, change24h);
  return `${formatPriceDifference(difference, price, currency)} (${formatPercent(change24h)})`;
}

/** The live price and 24-hour change of `token`, in the display currency or in `quoteToken`. */
export function PriceHeadline({ token, quoteToken }) {
  const hasPrices = useSelector(selectHasPrices);
  const price = useSelector(state => selectRate(state, token.priceId, quoteToken?.priceId));
  const change24h = useSelector(state => selectRateChange24h(state, token.priceId, quoteToken?.priceId));
  const currency = useSelector(state => (quoteToken ? undefined : selectCurrency(state)));

  return (
    <View style={styles.headline}>
      <PriceTint price={price} seriesKey={token.priceId}>
        <Text variant="amount" isTabular>
          {formatPrice(price, currency)}
          {quoteToken && (
            <Text variant="heading" color="textSecondary">
              {' '}
              {quoteToken.symbol}
            </Text>
          )}
        </Text>
      </PriceTint>
      <Text weight="medium" color={getChangeColor(change24h)} isTabular>
        {describeChange({ hasPrices, price, change24h, currency })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: '100%', alignItems: 'flex-start' },
});
