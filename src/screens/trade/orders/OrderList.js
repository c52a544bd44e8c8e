import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { refreshOrders } from '../../../actions/orderActions';
import { OrderArt } from '../../../components/art/OrderArt';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { ScreenBody } from '../../../components/ScreenBody';
import { StateView } from '../../../components/StateView';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { selectAreOrdersLoaded, selectOrders, selectOrdersError } from '../../../slices/ordersSlice';
import { spacing } from '../../../theme/metrics';
import { OrderCard } from './OrderCard';
import { OrdersSkeleton } from './OrdersSkeleton';

/** The orders of `tab`, one of ORDER_TABS. */
export function OrderList({ tab, onCreateOrder, onOpenOrder, onCancelOrder }) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectAreOrdersLoaded);
  const isOffline = useSelector(selectIsOffline);
  const error = useSelector(selectOrdersError);
  const orders = useSelector(selectOrders).filter(order => tab.statuses.includes(order.status));
  const refresh = useAsyncAction(() => dispatch(refreshOrders()));

  if (!isLoaded) {
    const hasFailed = error && !refresh.isRunning;
    return (
      <ScreenBody>{hasFailed ? <ErrorState error={error} onRetry={refresh.run} /> : <OrdersSkeleton />}</ScreenBody>
    );
  }

  return (
    <>
      {error && !isOffline && (
        <Notice action={{ label: 'Retry', onPress: refresh.run }} style={styles.notice}>
          Your orders didn’t refresh, so this list may be out of date.
        </Notice>
      )}
      {orders.length === 0 ? (
        <ScreenBody>
          <StateView
            art={<OrderArt />}
            title={`No ${tab.value} orders`}
            message={tab.emptyMessage}
            action={{ label: 'New limit order', onPress: onCreateOrder }}
          />
        </ScreenBody>
      ) : (
        <FlashList
          data={orders}
          keyExtractor={order => order.id}
          renderItem={({ item }) => <OrderCard order={item} onOpen={onOpenOrder} onCancel={onCancelOrder} />}
          ItemSeparatorComponent={CardSeparator}
          // A new order is inserted at the top, where it must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  separator: { height: spacing.md },
});
