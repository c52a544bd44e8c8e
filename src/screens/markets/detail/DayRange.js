import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/metrics';
import { MISSING_VALUE } from '../../../utils/format';
import { usePriceRange } from './usePriceRange';

export function DayRange({ priceId, stats }) {
  const range = usePriceRange(priceId, stats.low24h, stats.high24h);
  return (
    <View style={styles.range}>
      {['high', 'low'].map(bound => (
        <View key={bound} accessible style={styles.row}>
          <Text variant="caption" color="textSecondary">
            24h {bound}
          </Text>
          <Text variant="caption" weight="semibold" isTabular>
            {range?.[bound] ?? MISSING_VALUE}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
