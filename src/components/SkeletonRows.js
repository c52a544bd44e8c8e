import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, spacing } from '../theme/metrics';
import { SkeletonBlock } from './SkeletonBlock';

/** The loading state of a list of `ListRow`s. */
export function SkeletonRows({ rowCount = 6 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={36} height={36} radius={18} />
          <View style={styles.lines}>
            <SkeletonBlock width={104} height={13} />
            <SkeletonBlock width={68} height={11} />
          </View>
          <View style={styles.figures}>
            <SkeletonBlock width={76} height={13} />
            <SkeletonBlock width={44} height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
  figures: { alignItems: 'flex-end', gap: spacing.sm },
});
