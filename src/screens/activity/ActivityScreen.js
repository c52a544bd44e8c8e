import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { trackTransactions } from '../../actions/trackingActions';
import { refreshTransfers } from '../../actions/transfersActions';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { selectActivity } from '../../slices/activitySelectors';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectAddressNames } from '../../slices/recipientSelectors';
import { selectTransfersError } from '../../slices/transfersSlice';
import { selectActiveWallet } from '../../slices/walletsSlice';
import { spacing } from '../../theme/metrics';
import { formatDayHeading } from '../../utils/dates';
import { formatActivityCsv } from './activityCsv';
import { filterEntries, FILTERS, insertDayHeadings } from './activityList';
import { ActivityRow } from './ActivityRow';
import { EmptyActivity } from './EmptyActivity';
import { HistoryNote } from './HistoryNote';
import { ReplacementSheet } from './ReplacementSheet';

const DAY_HEADING_REFRESH_MS = 60_000;

export function ActivityScreen() {
  const dispatch = useDispatch();
  const { share } = useServices().platform;
  const now = useNow(DAY_HEADING_REFRESH_MS);
  const wallet = useSelector(selectActiveWallet);
  const entries = useSelector(selectActivity);
  const addressNames = useSelector(selectAddressNames);
  const isOutdated = useSelector(state => selectTransfersError(state) !== null && !selectIsOffline(state));
  const [filter, setFilter] = useState('all');
  const [replacement, setReplacement] = useState(null);
  const items = useMemo(() => insertDayHeadings(filterEntries(entries, filter)), [entries, filter]);
  const refresh = useAsyncAction(() =>
    Promise.all([dispatch(refreshTransfers(wallet)), dispatch(trackTransactions())]),
  );
  const list = useRef(null);
  useScrollToTop(list);

  function exportCsv() {
    const fileName = `koban-activity-${wallet.address.slice(0, 8)}-${dayjs().format('YYYY-MM-DD')}.csv`;
    share
      .shareFile({ fileName, mimeType: 'text/csv', text: formatActivityCsv(entries, addressNames) })
      .catch(() => showToast('The export didn’t work. Please try again.', 'negative'));
  }

  function renderItem({ item }) {
    if (item.kind === 'day') {
      return <SectionTitle style={styles.dayHeading}>{formatDayHeading(item.timestamp, now)}</SectionTitle>;
    }
    return <ActivityRow entry={item} addressNames={addressNames} onReplace={setReplacement} />;
  }

  const exportButton = (
    <IconButton icon={Download} label="Export as CSV" disabled={entries.length === 0} onPress={exportCsv} />
  );

  return (
    <Screen header={<TabHeader title="Activity" right={exportButton} />} isScrollable={false} hasTabBar>
      <View style={styles.toolbar}>
        <OfflineBanner message="Showing saved activity." />
        {isOutdated && items.length > 0 && (
          <Notice action={{ label: 'Retry', onPress: refresh.run }}>Recent incoming transfers may be missing.</Notice>
        )}
        <ChipGroup options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      {items.length === 0 ? (
        <EmptyActivity filter={filter} isRetrying={refresh.isRunning} onRetry={refresh.run} />
      ) : (
        <FlashList
          key={`${wallet.id}:${filter}`}
          ref={list}
          data={items}
          keyExtractor={item => item.id}
          getItemType={item => (item.kind === 'day' ? 'heading' : 'row')}
          renderItem={renderItem}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          ListFooterComponent={HistoryNote}
        />
      )}
      <ReplacementSheet replacement={replacement} onClose={() => setReplacement(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  dayHeading: { paddingHorizontal: spacing.lg, paddingTop: 6 },
});
