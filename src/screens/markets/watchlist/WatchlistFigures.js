import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { LivePrice } from '../../../components/LivePrice';
import { PriceChange } from '../../../components/PriceChange';
import { Sparkline } from '../../../components/Sparkline';
import { selectChange24h, selectPrice } from '../../../slices/pricesSlice';
import { spacing } from '../../../theme/metrics';
import { useIsNarrow } from '../useIsNarrow';

// A lower price has too many digits for the column at the regular font size.
const MIN_REGULAR_SIZE_PRICE = 0.0001;

/** The sparkline, price and change of a row, laid out so that the sparklines of all rows align. */
export function WatchlistFigures({ priceId }) {
  const isNarrow = useIsNarrow();
  const change24h = useSelector(state => selectChange24h(state, priceId));
  const isPriceLong = useSelector(state => selectPrice(state, priceId)?.price < MIN_REGULAR_SIZE_PRICE);
  const price = <LivePrice priceId={priceId} variant={isPriceLong ? 'secondary' : 'rowTitle'} weight="semibold" />;

  if (isNarrow) {
    return (
      <View style={styles.column}>
        {price}
        <View style={styles.row}>
          <PriceChange change={change24h} />
          <Sparkline priceId={priceId} width={36} height={16} />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Sparkline priceId={priceId} width={56} height={26} />
      <View style={[styles.column, styles.alignedColumn]}>
        {price}
        <PriceChange change={change24h} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  column: { alignItems: 'flex-end', gap: 1 },
  alignedColumn: { minWidth: 112 },
});
