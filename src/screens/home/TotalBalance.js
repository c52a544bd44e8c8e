import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { selectBalancesError, selectBalancesUpdatedAt } from '../../slices/balancesSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectPortfolio } from '../../slices/portfolioSelectors';
import { STALE_PRICE_AGE_MS, selectPricesFetchedAt } from '../../slices/pricesSlice';
import { balanceVisibilityToggled, selectAreBalancesHidden, selectCurrency } from '../../slices/settingsSlice';
import { formatRelativeTime } from '../../utils/dates';
import {
  HIDDEN_VALUE,
  formatFiat,
  formatPercent,
  formatSignedFiat,
  formatSignedPercent,
  getChangeColor,
} from '../../utils/format';

const CLOCK_INTERVAL_MS = 15_000;
const MAX_LARGE_TOTAL_LENGTH = 13;

export function TotalBalance() {
  const dispatch = useDispatch();
  const now = useNow(CLOCK_INTERVAL_MS);
  const currency = useSelector(selectCurrency);
  const areBalancesHidden = useSelector(selectAreBalancesHidden);
  const { totalValue, change, unpricedTokens } = useSelector(selectPortfolio);
  const balancesUpdatedAt = useSelector(selectBalancesUpdatedAt);
  const pricesFetchedAt = useSelector(selectPricesFetchedAt) ?? now;
  const hasRefreshFailed = useSelector(state => selectIsOffline(state) || selectBalancesError(state) !== null);

  const hasBalances = balancesUpdatedAt !== null;
  const isStale = hasBalances && (hasRefreshFailed || now - pricesFetchedAt > STALE_PRICE_AGE_MS);
  const total = formatFiat(hasBalances ? totalValue : null, currency);

  return (
    <View style={styles.summary}>
      <Touchable
        aria-label={areBalancesHidden ? 'Show balances' : 'Hide balances'}
        hitSlop={13}
        onPress={() => dispatch(balanceVisibilityToggled())}
        style={styles.label}
      >
        <Text variant="secondary" color="textSecondary">
          Total balance
        </Text>
        <Icon icon={areBalancesHidden ? EyeOff : Eye} size={16} color="textSecondary" />
      </Touchable>
      {hasBalances || hasRefreshFailed ? (
        <TotalFigure text={areBalancesHidden ? HIDDEN_VALUE : total} />
      ) : (
        <>
          <SkeletonBlock width={180} height={44} radius={10} />
          <SkeletonBlock width={120} height={18} />
        </>
      )}
      {isStale && (
        <Text variant="secondary" weight="medium" color="textSecondary">
          Last updated {formatRelativeTime(Math.min(balancesUpdatedAt, pricesFetchedAt, now), now)}
        </Text>
      )}
      {!isStale && change && (
        <Text variant="secondary" weight="medium" color={getChangeColor(change.percent)} isTabular>
          {areBalancesHidden
            ? formatSignedPercent(change.percent)
            : `${formatSignedFiat(change.value, currency)} (${formatPercent(change.percent)})`}{' '}
          <Text variant="secondary" color="textSecondary">
            24h
          </Text>
        </Text>
      )}
      {unpricedTokens.length > 0 && (
        <Text variant="caption" color="textSecondary">
          Leaves out {describeTokens(unpricedTokens)}: no price right now
        </Text>
      )}
    </View>
  );
}

function describeTokens(tokens) {
  return tokens.length > 2 ? `${tokens.length} tokens` : tokens.map(({ symbol }) => symbol).join(' and ');
}

function TotalFigure({ text }) {
  const [units, cents] = text.split('.');
  const variant = text.length > MAX_LARGE_TOTAL_LENGTH ? 'amount' : 'balance';
  return (
    <Text
      testID="total-balance"
      aria-label={`Total balance: ${text === HIDDEN_VALUE ? 'hidden' : text}`}
      variant={variant}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {units}
      {cents && (
        <Text variant={variant} color="textSecondary" isTabular>
          .{cents}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 3 },
  label: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 6 },
});
