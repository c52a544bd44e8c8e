import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { LivePrice } from '../../components/LivePrice';
import { PriceChange } from '../../components/PriceChange';
import { Sparkline } from '../../components/Sparkline';
import { Text } from '../../components/Text';
import { TokenLogo } from '../../components/TokenLogo';
import { Touchable } from '../../components/Touchable';
import { Routes } from '../../navigation/routes';
import { selectChange24h } from '../../slices/pricesSlice';
import { selectWatchedTokens } from '../../slices/watchlistSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';

const MAX_CARD_COUNT = 6;

/** The first tokens of the watchlist. */
export const WatchlistCards = memo(function WatchlistCards() {
  const styles = useStyles();
  const tokens = useSelector(selectWatchedTokens);
  if (tokens.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
      aria-label="Watchlist"
    >
      {tokens.slice(0, MAX_CARD_COUNT).map(token => (
        <WatchlistCard key={token.address} token={token} />
      ))}
    </ScrollView>
  );
});

function WatchlistCard({ token }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const change24h = useSelector(state => selectChange24h(state, token.priceId));

  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress: token.address })}
    >
      <View style={styles.line}>
        <View style={styles.token}>
          <TokenLogo token={token} size={20} />
          <Text weight="semibold">{token.symbol}</Text>
        </View>
        <Sparkline priceId={token.priceId} width={52} height={22} />
      </View>
      <View style={styles.line}>
        <LivePrice priceId={token.priceId} variant="body" weight="semibold" />
        <PriceChange change={change24h} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    minWidth: 150,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10 },
  token: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
