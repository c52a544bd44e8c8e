import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow';
import { LivePrice } from '../../../components/LivePrice';
import { PriceChange } from '../../../components/PriceChange';
import { TokenLogo } from '../../../components/TokenLogo';
import { Routes } from '../../../navigation/routes';
import { selectChange24h } from '../../../slices/pricesSlice';
import { spacing } from '../../../theme/metrics';
import { StarButton } from '../StarButton';
import { useIsNarrow } from '../useIsNarrow';

export const MarketRow = memo(function MarketRow({ token }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const change24h = useSelector(state => selectChange24h(state, token.priceId));

  return (
    <View style={styles.row}>
      <StarButton token={token} />
      <ListRow
        isInset={false}
        style={styles.content}
        left={<TokenLogo token={token} />}
        title={token.symbol}
        subtitle={token.name}
        right={
          <View style={isNarrow ? styles.stackedFigures : styles.figures}>
            <LivePrice priceId={token.priceId} weight="medium" />
            <PriceChange change={change24h} variant={isNarrow ? 'text' : 'pill'} />
          </View>
        }
        onPress={() => navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress: token.address })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 3, paddingRight: spacing.lg },
  content: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedFigures: { alignItems: 'flex-end' },
});
