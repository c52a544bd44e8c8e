import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

/** Lays its children out side by side, in equal widths. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>{Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.sm },
  cell: { flex: 1 },
});
