import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { selectTrackedSince } from '../../slices/transfersSlice';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';

export function HistoryNote() {
  const trackedSince = useSelector(selectTrackedSince);
  if (!trackedSince) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      Shows what this phone sent, and incoming transfers since {formatDate(trackedSince)}. Koban’s server records those
      for this address, linked to no profile, and deletes them when you remove the wallet or after 90 days without use.
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
