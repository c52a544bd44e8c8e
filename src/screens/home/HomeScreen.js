import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { refreshBalances } from '../../actions/balancesActions';
import { refreshPrices } from '../../actions/pricesActions';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectBalances } from '../../slices/balancesSlice';
import { selectHoldings } from '../../slices/portfolioSelectors';
import { selectAreSmallBalancesHidden, smallBalanceVisibilityToggled } from '../../slices/settingsSlice';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { BackupBanner } from '../profile/wallets/BackupBanner';
import { EmptyHoldings } from './EmptyHoldings';
import { HoldingRow } from './HoldingRow';
import { HoldingsHeader, SMALL_BALANCE_VALUE } from './HoldingsHeader';
import { HomeHeader } from './HomeHeader';
import { QuickActions } from './QuickActions';
import { TotalBalance } from './TotalBalance';
import { WatchlistCards } from './WatchlistCards';

function isSmallBalance({ value }) {
  return value !== null && value < SMALL_BALANCE_VALUE;
}

function renderHolding({ item }) {
  return <HoldingRow {...item} />;
}

export function HomeScreen() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const holdings = useSelector(selectHoldings);
  const areSmallBalancesHidden = useSelector(selectAreSmallBalancesHidden);
  const refresh = useAsyncAction(() => Promise.all([dispatch(refreshBalances()), dispatch(refreshPrices())]));
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const visibleHoldings = areSmallBalancesHidden ? holdings.filter(holding => !isSmallBalance(holding)) : holdings;
  const hiddenCount = holdings.length - visibleHoldings.length;

  return (
    <Screen header={<HomeHeader />} isScrollable={false} hasTabBar>
      <FlashList
        ref={listRef}
        testID="holdings"
        data={visibleHoldings}
        keyExtractor={({ token }) => token.address}
        renderItem={renderHolding}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} tintColor={colors.textSecondary} />
        }
        ListHeaderComponent={Overview}
        ListEmptyComponent={hiddenCount === 0 ? <EmptyHoldings onRetry={refresh.run} /> : null}
        ListFooterComponent={
          hiddenCount > 0 ? (
            <Button
              label={hiddenCount === 1 ? 'Show 1 small balance' : `Show ${hiddenCount} small balances`}
              variant="text"
              size="small"
              onPress={() => dispatch(smallBalanceVisibilityToggled())}
              style={styles.footer}
            />
          ) : null
        }
      />
    </Screen>
  );
}

function Overview() {
  const isWalletEmpty = useSelector(state => selectBalances(state) !== null && selectHoldings(state).length === 0);

  return (
    <View style={styles.overview}>
      <View style={styles.summary}>
        <OfflineBanner />
        <TotalBalance />
        <QuickActions />
        <BackupBanner />
      </View>
      <WatchlistCards />
      {!isWalletEmpty && <HoldingsHeader />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  overview: { gap: spacing.sm },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { marginVertical: spacing.sm },
});
