import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { DEFAULT_SLIPPAGE_BPS } from '../../ethereum/swapRules';
import { Routes } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { LimitPanel } from './limit/LimitPanel';
import { OrdersPanel } from './orders/OrdersPanel';
import { SlippageSheet } from './swap/SlippageSheet';
import { SwapPanel } from './swap/SwapPanel';
import { TabPanel } from './TabPanel';
import { useTradeSelection } from './useTradeSelection';

const TABS = [
  { value: 'swap', label: 'Swap' },
  { value: 'limit', label: 'Limit' },
  { value: 'orders', label: 'Orders' },
];

/**
 * Route parameters, all optional: `tab`, the addresses `srcToken` and `dstToken`, `amount` in base units, and for Limit
 * `targetRate` and `expiryDays`. With `showsClosedOrder`, Orders opens the list that has the last order to close.
 */
export function TradeScreen({ navigation, route }) {
  const { tab, setTab, pair, setPair } = useTradeSelection(route.params);
  // Not persisted, so that a tolerance raised for one swap does not apply to every later one.
  const [slippageBps, setSlippageBps] = useState(DEFAULT_SLIPPAGE_BPS);
  const [isSlippageVisible, setIsSlippageVisible] = useState(false);
  const prefillTab = route.params?.tab ?? 'swap';

  function handleChangeTab(nextTab) {
    Keyboard.dismiss();
    setTab(nextTab);
  }

  function openChart() {
    navigation.navigate(Routes.PAIR_CHART, { srcToken: pair.srcToken.address, dstToken: pair.dstToken.address });
  }

  const header = (
    <>
      <TabHeader
        title={<UnderlineTabs size="large" options={TABS} value={tab} onChange={handleChangeTab} />}
        right={
          <>
            <IconButton icon={ChartCandlestick} label="Chart" onPress={openChart} />
            <IconButton icon={Settings2} label="Swap settings" onPress={() => setIsSlippageVisible(true)} />
          </>
        }
      />
      <OfflineBanner style={styles.banner} />
    </>
  );

  return (
    <Screen header={header} hasTabBar isScrollable={false}>
      <TabPanel isActive={tab === 'swap'}>
        <SwapPanel
          pair={pair}
          prefill={prefillTab === 'swap' ? route.params : undefined}
          slippageBps={slippageBps}
          onChangePair={setPair}
          onEditSlippage={() => setIsSlippageVisible(true)}
        />
      </TabPanel>
      <TabPanel isActive={tab === 'limit'}>
        <LimitPanel
          pair={pair}
          prefill={prefillTab === 'limit' ? route.params : undefined}
          onChangePair={setPair}
          onChangeTab={handleChangeTab}
        />
      </TabPanel>
      <TabPanel isActive={tab === 'orders'}>
        <OrdersPanel params={route.params} onChangeTab={handleChangeTab} />
      </TabPanel>
      <SlippageSheet
        isVisible={isSlippageVisible}
        slippageBps={slippageBps}
        onChange={setSlippageBps}
        onClose={() => setIsSlippageVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
