import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { getToken } from '../../ethereum/catalog';
import { createPriceView, getPriceTokens } from '../../ethereum/orderPrice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { Chart } from './chart/Chart';
import { PriceHeadline } from './detail/PriceHeadline';
import { MarketRow } from './list/MarketRow';
import { StalePricesNotice } from './StalePricesNotice';

/** The chart of Trade's pair. Route parameters: the addresses `srcToken` and `dstToken`. */
export function PairChartScreen({ navigation, route }) {
  const styles = useStyles();
  const [view, setView] = useState(() =>
    createPriceView({ srcToken: getToken(route.params.srcToken), dstToken: getToken(route.params.dstToken) }),
  );
  const { baseToken, quoteToken } = getPriceTokens(view);

  const header = (
    <ScreenHeader
      title={`${baseToken.symbol} / ${quoteToken.symbol}`}
      right={
        <IconButton
          icon={ArrowLeftRight}
          size={20}
          label="Invert pair"
          onPress={() => setView({ ...view, isInverted: !view.isInverted })}
        />
      }
    />
  );

  return (
    <Screen header={header} footer={<Button label="Back to trade" onPress={() => navigation.goBack()} />}>
      <StalePricesNotice />
      <PriceHeadline token={baseToken} quoteToken={quoteToken} />
      <Chart token={baseToken} quoteToken={quoteToken} />
      <View style={styles.tokens}>
        <MarketRow token={baseToken} />
        <MarketRow token={quoteToken} />
      </View>
      <Text variant="caption" color="textSecondary">
        A cross rate of the two market prices, before fees and price impact. Volume is that of all {baseToken.symbol}{' '}
        pools.
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  tokens: { marginHorizontal: -spacing.lg, borderTopWidth: 1, borderColor: colors.border },
}));
