import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TokenLogo } from '../../../components/TokenLogo';
import { getToken } from '../../../ethereum/catalog';
import { spacing } from '../../../theme/metrics';
import { formatPercent } from '../../../utils/format';
import { formatAmountWithSymbol } from '../../../utils/transactionText';
import { calculateRouteShare, formatPoolFee } from './swapText';

export function RouteSheet({ quote, isVisible, onClose }) {
  return (
    <Sheet isVisible={isVisible} title="Route" onClose={onClose}>
      <Text color="textSecondary">
        A pool is a market for one pair of tokens. Koban compares Uniswap’s pools and picks those that leave you the
        most. Their fees are already in the quote.
      </Text>
      {quote.routes.map((route, routeIndex) => (
        <Card key={routeIndex}>
          <View style={styles.heading}>
            <Text weight="semibold" style={styles.amount}>
              {formatAmountWithSymbol(route.srcAmount, quote.srcToken)}
            </Text>
            <Badge tone="accent" label={formatPercent(100 * calculateRouteShare(route, quote), 0)} />
          </View>
          {route.hops.map(hop => (
            <HopRow key={hop.dstToken} hop={hop} />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}

function HopRow({ hop }) {
  const srcToken = getToken(hop.srcToken);
  const dstToken = getToken(hop.dstToken);

  return (
    <ListRow
      isInset={false}
      left={
        <View style={styles.logos}>
          <TokenLogo token={srcToken} size={28} />
          <View style={styles.overlappingLogo}>
            <TokenLogo token={dstToken} size={28} />
          </View>
        </View>
      }
      title={`${srcToken.symbol} to ${dstToken.symbol}`}
      subtitle={`Uniswap ${hop.protocol.toUpperCase()}`}
      right={<Text color="textSecondary">{formatPoolFee(hop.fee)} fee</Text>}
      style={styles.hop}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  amount: { flex: 1 },
  hop: { minHeight: 0 },
  logos: { flexDirection: 'row' },
  overlappingLogo: { marginLeft: -spacing.sm },
});
