import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../../components/Text';
import { selectCurrency } from '../../../slices/settingsSlice';
import { spacing } from '../../../theme/metrics';
import { formatCompactFiat, formatPrice, formatSignedPercent, getChangeColor } from '../../../utils/format';
import { formatSlotTime } from './axisLabels';

/** Returns the slot's candle as a sentence for screen readers. */
export function describeSlot({ timeline, slots }, index) {
  const candle = slots[index];
  const prices = candle && ['open', 'high', 'low', 'close'].map(field => `${field} ${formatPrice(candle[field])}`);
  return `${formatSlotTime(timeline, index)}: ${prices?.join(', ') ?? 'no price'}`;
}

/** The values of the candle in the slot at `index`. */
export function CandleLegend({ model, index }) {
  const currency = useSelector(selectCurrency);
  const { open, high, low, close, volume } = model.slots[index] ?? {};
  const change = (close / open - 1) * 100;

  return (
    <View style={styles.legend}>
      <View style={styles.column}>
        <Figure label="O" value={formatPrice(open)} />
        <Figure label="C" value={formatPrice(close)} />
      </View>
      <View style={styles.column}>
        <Figure label="H" value={formatPrice(high)} />
        <Figure label="L" value={formatPrice(low)} />
      </View>
      <View style={styles.column}>
        <Figure label="Chg" value={formatSignedPercent(change)} color={getChangeColor(change)} />
        <Figure label="Vol" value={formatCompactFiat(volume, currency)} />
      </View>
    </View>
  );
}

function Figure({ label, value, color = 'text' }) {
  return (
    <View style={styles.figure}>
      <Text variant="tabLabel" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="tabLabel" weight="medium" color={color} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingLeft: spacing.lg },
  column: { minWidth: 74 },
  figure: { flexDirection: 'row', gap: spacing.xs, paddingTop: 1 },
  label: { minWidth: 9 },
});
