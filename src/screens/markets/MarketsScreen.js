import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { Routes } from '../../navigation/routes';
import { selectWatchlist } from '../../slices/watchlistSlice';
import { spacing } from '../../theme/metrics';
import { MarketList } from './list/MarketList';
import { StalePricesNotice } from './StalePricesNotice';
import { useIsNarrow } from './useIsNarrow';
import { Watchlist } from './watchlist/Watchlist';

const TABS = [
  { value: 'watchlist', label: 'Watchlist' },
  { value: 'all', label: 'All tokens' },
  { value: 'gainers', label: 'Gainers' },
  { value: 'losers', label: 'Losers' },
];

const NARROW_TABS = TABS.map(tab => (tab.value === 'all' ? { ...tab, label: 'All' } : tab));

export function MarketsScreen({ navigation }) {
  const isNarrow = useIsNarrow();
  const hasWatchlist = useSelector(state => selectWatchlist(state).length > 0);
  const [selectedTab, setSelectedTab] = useState(hasWatchlist ? 'watchlist' : 'all');
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const tab = isSearching ? 'all' : selectedTab;

  function selectTab(nextTab) {
    setQuery('');
    setSelectedTab(nextTab);
  }

  const alertsButton = (
    <IconButton icon={Bell} label="Price alerts" onPress={() => navigation.navigate(Routes.ALERTS)} />
  );

  return (
    <Screen hasTabBar isScrollable={false} header={<TabHeader title="Markets" right={alertsButton} />}>
      <View style={styles.controls}>
        <StalePricesNotice style={styles.notice} />
        <SearchField value={query} onChangeText={setQuery} />
        <UnderlineTabs options={isNarrow ? NARROW_TABS : TABS} value={tab} onChange={selectTab} />
      </View>
      {tab === 'watchlist' ? <Watchlist /> : <MarketList key={tab} category={tab} query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  notice: { marginBottom: spacing.xs },
});
