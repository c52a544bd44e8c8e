import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TokenLogo } from '../../components/TokenLogo';
import { useFiatValue } from '../../hooks/useFiatValue';
import { useFittedFontSize } from '../../hooks/useFittedFontSize';
import { spacing } from '../../theme/metrics';
import { formatExactAmount } from '../../utils/format';

/** One side of a trade under review. `text` replaces the exact digits of `amount`, for a figure that is not signed. */
export function ReviewAmount({ label, token, amount, text = formatExactAmount(amount, token.decimals) }) {
  const fiatValue = useFiatValue(token, amount);
  const amountText = `${text} ${token.symbol}`;
  const { fontStyle, onLayout } = useFittedFontSize(amountText, 'title');

  return (
    <View accessible style={styles.row}>
      <View onLayout={onLayout} style={styles.lines}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text variant="title" weight="semibold" style={fontStyle}>
          {amountText}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {fiatValue}
        </Text>
      </View>
      <TokenLogo token={token} size={44} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
