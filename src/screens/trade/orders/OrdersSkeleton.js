import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { spacing } from '../../../theme/metrics';

const CARD_KEYS = ['first', 'second', 'third'];
const LABEL_WIDTHS = [80, 116];

export function OrdersSkeleton() {
  return (
    <View accessible aria-label="Loading orders" style={styles.cards}>
      {CARD_KEYS.map(key => (
        <Card key={key} style={styles.card}>
          <View style={styles.header}>
            <SkeletonBlock width={32} height={32} radius={16} />
            <View style={styles.titles}>
              <SkeletonBlock width={170} height={14} />
              <SkeletonBlock width={100} height={12} />
            </View>
          </View>
          {LABEL_WIDTHS.map(width => (
            <View key={width} style={styles.row}>
              <SkeletonBlock width={width} height={14} />
              <SkeletonBlock width={72} height={14} />
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.lg, paddingVertical: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
