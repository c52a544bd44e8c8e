import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { PriceChange } from '../../../components/PriceChange';
import { Text } from '../../../components/Text';
import { TokenLogo } from '../../../components/TokenLogo';
import { Touchable } from '../../../components/Touchable';
import { getTokenBySymbol } from '../../../ethereum/catalog';
import { Routes } from '../../../navigation/routes';
import { selectChange24h } from '../../../slices/pricesSlice';
import { selectWatchlist } from '../../../slices/watchlistSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ROW_HEIGHT, radius, spacing } from '../../../theme/metrics';
import { StarButton } from '../StarButton';

const POPULAR_TOKENS = ['ETH', 'WBTC', 'LINK', 'UNI', 'AAVE', 'PEPE', 'LDO', 'ENS', 'SHIB'].map(getTokenBySymbol);
const SUGGESTION_COUNT = 6;

/** A grid of popular tokens that are not on the watchlist. */
export function SuggestedTokens() {
  const styles = useStyles();
  const watchlist = useSelector(selectWatchlist);
  const tokens = POPULAR_TOKENS.filter(token => !watchlist.includes(token.address)).slice(0, SUGGESTION_COUNT);

  return (
    <View style={styles.grid}>
      {tokens.map(token => (
        <SuggestedToken key={token.address} token={token} />
      ))}
    </View>
  );
}

function SuggestedToken({ token }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const change24h = useSelector(state => selectChange24h(state, token.priceId));

  return (
    <View style={styles.card}>
      <Touchable
        style={styles.token}
        onPress={() => navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress: token.address })}
      >
        <TokenLogo token={token} size={28} />
        <View>
          <Text variant="rowTitle">{token.symbol}</Text>
          <PriceChange change={change24h} />
        </View>
      </Touchable>
      <StarButton token={token} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  token: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
  },
}));
