import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowFigures } from '../../components/RowFigures';
import { Routes } from '../../navigation/routes';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectAreBalancesHidden } from '../../slices/settingsSlice';
import { selectIsReplaceable } from '../../slices/transactionsSlice';
import { spacing } from '../../theme/metrics';
import { formatTime } from '../../utils/dates';
import { HIDDEN_VALUE } from '../../utils/format';
import { formatAmountWithSymbol } from '../../utils/transactionText';
import { isExchange } from './activityList';
import { EntryIcon } from './EntryIcon';
import { getEntryAmount, getEntryBadge, getEntrySubtitle, getEntryTitle } from './entryText';

export const ActivityRow = memo(function ActivityRowContent({ entry, addressNames, onReplace }) {
  const navigation = useNavigation();
  const { id, status } = entry;
  const isOffline = useSelector(selectIsOffline);
  const hasActions = useSelector(state => status === 'dropped' && selectIsReplaceable(state, id));
  const areAmountsHidden = useSelector(selectAreBalancesHidden);

  function renderOutcome() {
    if (status !== 'confirmed') {
      return <Badge {...getEntryBadge(entry)} />;
    }
    const time = formatTime(entry.timestamp);
    if (areAmountsHidden) {
      return <RowFigures primary={HIDDEN_VALUE} secondary={time} />;
    }
    const { text, color } = getEntryAmount(entry);
    const caption = isExchange(entry) ? `−${formatAmountWithSymbol(entry.amountIn, entry.fromToken)}` : time;
    return <RowFigures primary={text} primaryColor={color} secondary={caption} />;
  }

  return (
    <View>
      <ListRow
        left={<EntryIcon entry={entry} />}
        title={getEntryTitle(entry)}
        subtitle={getEntrySubtitle(entry, addressNames)}
        right={renderOutcome()}
        onPress={() => navigation.navigate(Routes.TRANSACTION_DETAIL, { id })}
      />
      {hasActions && (
        <View style={styles.actions}>
          <Button
            label="Speed up / retry"
            variant="secondary"
            size="small"
            disabled={isOffline}
            onPress={() => onReplace({ id, mode: 'speedUp' })}
          />
          <Button
            label="Cancel"
            variant="text"
            size="small"
            disabled={isOffline}
            onPress={() => onReplace({ id, mode: 'cancel' })}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs, paddingLeft: 64, paddingBottom: spacing.sm },
});
