import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TokenLogo } from '../../../components/TokenLogo';
import { Touchable } from '../../../components/Touchable';
import { getOrderPair } from '../../../ethereum/order';
import { createPriceView, getPriceTokens } from '../../../ethereum/orderPrice';
import { useNow } from '../../../hooks/useNow';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/metrics';
import { describeOrder, describeOrderStatus } from '../../../utils/orderText';
import { OrderFigures } from './OrderFigures';
import { OrderNotice } from './OrderNotice';

const CLOCK_INTERVAL_MS = 60_000;

export function OrderCard({ order, onOpen, onCancel }) {
  const styles = useStyles();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isOffline = useSelector(selectIsOffline);
  const { baseToken } = getPriceTokens(createPriceView(getOrderPair(order)));
  const title = describeOrder(order);

  return (
    <Card>
      <View style={styles.header}>
        <Touchable onPress={() => onOpen(order)} style={styles.summary}>
          <TokenLogo token={baseToken} size={32} />
          <View style={styles.titles}>
            <Text variant="rowTitle">{title}</Text>
            <View style={styles.status}>
              <Text variant="secondary" color="textSecondary" style={styles.statusText}>
                {describeOrderStatus(order, now)}
              </Text>
              <Icon icon={ChevronRight} size={14} color="textSecondary" />
            </View>
          </View>
        </Touchable>
        {order.status === 'open' && !order.isCancelRequested && (
          <Touchable
            aria-label={`Cancel: ${title}`}
            disabled={isOffline}
            hitSlop={6}
            onPress={() => onCancel(order)}
            style={styles.cancelButton}
          >
            <Text variant="secondary" weight="medium" color="negative">
              Cancel
            </Text>
          </Touchable>
        )}
      </View>
      <OrderFigures order={order} />
      <OrderNotice order={order} style={styles.notice} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  statusText: { flexShrink: 1 },
  cancelButton: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  notice: { marginTop: spacing.xs, marginBottom: 6 },
}));
