import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { validateAmount } from '../ethereum/amount';
import { useFiatValue } from '../hooks/useFiatValue';
import { useFittedFontSize } from '../hooks/useFittedFontSize';
import { selectBalance, selectSpendableBalance } from '../slices/balancesSlice';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { formatTokenAmount } from '../utils/format';
import { AmountField } from './AmountField';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { SkeletonBlock } from './SkeletonBlock';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { TokenLogo } from './TokenLogo';
import { Touchable } from './Touchable';

/** An amount with its token, balance and fiat value. Without `onChangeText`, `value` is the display text of `amount`. */
export function AmountCard({
  label,
  token,
  value,
  amount,
  caption,
  error,
  isLoading,
  onChangeText,
  onTokenPress,
  onMaxPress,
}) {
  const styles = useStyles();
  const balance = useSelector(state => selectBalance(state, token.address));
  const spendableBalance = useSelector(state => selectSpendableBalance(state, token.address));
  const enteredAmount = onChangeText ? validateAmount(value, token).amount : amount;
  const fiatValue = useFiatValue(token, enteredAmount ?? (error || isLoading ? null : 0n));
  const { fontStyle, onLayout } = useFittedFontSize(value ?? '', 'amount');

  function renderAmount() {
    if (isLoading) {
      return <SkeletonBlock width={120} height={28} />;
    }
    if (onChangeText) {
      return (
        <AmountField
          label={label}
          value={value}
          decimals={token.decimals}
          onChangeText={onChangeText}
          style={[styles.input, fontStyle]}
        />
      );
    }
    return (
      <Text variant="amount" color={value ? 'text' : 'textSecondary'} numberOfLines={1} style={fontStyle}>
        {value || '0'}
      </Text>
    );
  }

  return (
    <View style={[styles.card, Boolean(error) && styles.invalid]}>
      <View style={styles.row}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text variant="secondary" color="textSecondary" align="right" numberOfLines={1} style={styles.fill}>
          {spendableBalance === balance ? 'Balance' : 'Available'} {formatTokenAmount(spendableBalance, token.decimals)}
        </Text>
        {onMaxPress && <TextLink label="Max" onPress={onMaxPress} />}
      </View>

      <View style={[styles.row, styles.input]}>
        <View onLayout={onLayout} style={styles.fill}>
          {renderAmount()}
        </View>
        <Touchable
          aria-label={`${label} token: ${token.symbol}`}
          hitSlop={spacing.xs}
          onPress={onTokenPress}
          style={styles.token}
        >
          <TokenLogo token={token} size={26} />
          <Text variant="rowTitle">{token.symbol}</Text>
          <Icon icon={ChevronDown} size={16} />
        </Touchable>
      </View>

      {error ? (
        <FieldError>{error}</FieldError>
      ) : (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {caption ?? fiatValue}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 15,
    paddingVertical: 13,
    borderRadius: radius.amountCard,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.negative },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE },
  token: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
