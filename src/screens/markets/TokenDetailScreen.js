import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TokenLogo } from '../../components/TokenLogo';
import { getToken } from '../../ethereum/catalog';
import { Routes, navigateToTab } from '../../navigation/routes';
import { selectBalance } from '../../slices/balancesSlice';
import { spacing } from '../../theme/metrics';
import { Chart } from './chart/Chart';
import { BalanceCard } from './detail/BalanceCard';
import { DayRange } from './detail/DayRange';
import { PriceHeadline } from './detail/PriceHeadline';
import { TokenFacts } from './detail/TokenFacts';
import { useMarketStats } from './detail/useMarketStats';
import { StalePricesNotice } from './StalePricesNotice';
import { StarButton } from './StarButton';

export function TokenDetailScreen({ navigation, route }) {
  const token = getToken(route.params.tokenAddress);
  const stats = useMarketStats(token.priceId);
  const isHeld = useSelector(state => selectBalance(state, token.address) > 0n);

  function openTrade(tab) {
    const side = isHeld ? 'srcToken' : 'dstToken';
    navigateToTab(navigation, Routes.TRADE, { tab, [side]: token.address });
  }

  const title = (
    <View style={styles.title}>
      <TokenLogo token={token} size={24} />
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.name}>
        {token.name}
      </Text>
    </View>
  );

  const footer = (
    <ButtonRow>
      <Button
        label="Set alert"
        variant="secondary"
        style={styles.compactButton}
        onPress={() => navigation.navigate(Routes.ALERTS, { tokenAddress: token.address })}
      />
      {token.swappable && <Button label="Limit" variant="secondary" onPress={() => openTrade('limit')} />}
      {token.swappable && <Button label="Swap" onPress={() => openTrade('swap')} />}
    </ButtonRow>
  );

  return (
    <Screen header={<ScreenHeader title={title} right={<StarButton token={token} size={22} />} />} footer={footer}>
      <StalePricesNotice />
      <View style={styles.summary}>
        <PriceHeadline token={token} />
        <DayRange priceId={token.priceId} stats={stats} />
      </View>
      <Chart token={token} />
      <BalanceCard token={token} />
      <TokenFacts token={token} stats={stats} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  compactButton: { paddingHorizontal: spacing.xs },
});
