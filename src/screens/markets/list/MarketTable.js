import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { refreshPrices } from '../../../actions/pricesActions';
import { ChartArt } from '../../../components/art/ChartArt';
import { SearchArt } from '../../../components/art/SearchArt';
import { ScreenBody } from '../../../components/ScreenBody';
import { StateView } from '../../../components/StateView';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useTheme } from '../../../theme/useTheme';
import { MarketRow } from './MarketRow';
import { SortHeader } from './SortHeader';
import { useMarketTokens } from './useMarketTokens';

const EMPTY_STATES = {
  all: { art: <SearchArt />, title: 'No tokens found', message: 'Check the spelling, or paste its address.' },
  gainers: { art: <ChartArt />, title: 'No gainers', message: 'No token shows a gain over the last 24 hours.' },
  losers: { art: <ChartArt />, title: 'No losers', message: 'No token shows a loss over the last 24 hours.' },
};

// By default FlashList would scroll after its first visible row when a sort moves that row.
const FIXED_SCROLL_POSITION = { disabled: true };

const getTokenKey = token => token.address;
const renderRow = ({ item }) => <MarketRow token={item} />;

export function MarketTable({ category, query }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const list = useRef(null);
  const { tokens, sort, sortByColumn, refreshOrder } = useMarketTokens(category, query);
  const refresh = useAsyncAction(async () => {
    await dispatch(refreshPrices());
    refreshOrder();
  });

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sort, query]);

  if (tokens.length === 0) {
    const refreshAction = {
      label: 'Refresh',
      variant: 'secondary',
      isLoading: refresh.isRunning,
      onPress: refresh.run,
    };
    return (
      <ScreenBody>
        <StateView {...EMPTY_STATES[category]} action={category === 'all' ? undefined : refreshAction} />
      </ScreenBody>
    );
  }

  return (
    <>
      <SortHeader sort={sort} onSelectColumn={sortByColumn} />
      <FlashList
        ref={list}
        data={tokens}
        keyExtractor={getTokenKey}
        renderItem={renderRow}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={
          <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} tintColor={colors.textSecondary} />
        }
      />
    </>
  );
}
