import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AmountHeadline } from '../../components/AmountHeadline';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { TokenLogo } from '../../components/TokenLogo';
import { getToken } from '../../ethereum/catalog';
import { selectAddressNames } from '../../slices/recipientSelectors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { formatAmountWithSymbol } from '../../utils/transactionText';
import { isExchange } from './activityList';
import { getEntryAmount, getEntryBadge, getEntrySubtitle } from './entryText';

export function EntrySummary({ entry }) {
  const styles = useStyles();
  const addressNames = useSelector(selectAddressNames);
  const tokenAddresses = [entry.fromToken, entry.toToken].filter(Boolean);
  const { headline, caption } = getSummaryText(entry, addressNames);

  return (
    <View style={styles.summary}>
      <View style={styles.logos}>
        {tokenAddresses.map(tokenAddress => (
          <View key={tokenAddress} style={styles.logo}>
            <TokenLogo token={getToken(tokenAddress)} size={52} />
          </View>
        ))}
      </View>
      <AmountHeadline color={entry.status === 'failed' ? 'textSecondary' : 'text'}>{headline}</AmountHeadline>
      <Text color="textSecondary" align="center">
        {caption}
      </Text>
      <Badge {...getEntryBadge(entry)} />
    </View>
  );
}

function getSummaryText(entry, addressNames) {
  const { text } = getEntryAmount(entry);
  if (!isExchange(entry)) {
    return { headline: text, caption: getEntrySubtitle(entry, addressNames) };
  }
  const input = formatAmountWithSymbol(entry.amountIn, entry.fromToken);
  // Until an exchange confirms, its output is only a quote.
  return entry.status === 'confirmed'
    ? { headline: text, caption: `for ${input}` }
    : { headline: input, caption: `for about ${text}` };
}

const useStyles = createThemedStyles(colors => ({
  summary: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
  logos: { flexDirection: 'row', marginBottom: spacing.xs },
  logo: { marginHorizontal: -7, padding: 3, borderRadius: radius.pill, backgroundColor: colors.background },
}));
