import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChipGroup } from '../../../components/ChipGroup';
import { navigateToTab, Routes } from '../../../navigation/routes';
import { selectOpenOrders, selectOrders } from '../../../slices/ordersSlice';
import { spacing } from '../../../theme/metrics';
import { CancelOrderDialog } from './CancelOrderDialog';
import { OnChainCancelSheet } from './OnChainCancelSheet';
import { OrderDetailSheet } from './OrderDetailSheet';
import { OrderList } from './OrderList';
import { ORDER_TABS } from './orderTabs';
import { useOrderTab } from './useOrderTab';

/** The four tabs of orders, and the sheets and dialogs that act on one of them. */
export function OrderBrowser({ params, onCreateOrder }) {
  const navigation = useNavigation();
  const orders = useSelector(selectOrders);
  const openOrderCount = useSelector(state => selectOpenOrders(state).length);
  const [tab, selectTab] = useOrderTab(orders, openOrderCount, params);
  // The selection outlasts its modal, which still shows the order while it closes.
  const [selectedId, setSelectedId] = useState(null);
  const [modal, setModal] = useState(null);
  const selectedOrder = orders.find(order => order.id === selectedId);

  function openModal(modalName, order) {
    setSelectedId(order.id);
    setModal(modalName);
  }

  function closeModal() {
    setModal(null);
  }

  function openPrefilledForm() {
    const { srcToken, dstToken, srcAmount, targetRate, createdAt, expiresAt } = selectedOrder;
    const expiryDays = Math.round(dayjs(expiresAt).diff(createdAt, 'day', true));
    closeModal();
    navigateToTab(navigation, Routes.TRADE, {
      tab: 'limit',
      srcToken,
      dstToken,
      amount: srcAmount,
      targetRate,
      expiryDays,
    });
  }

  const tabOptions = ORDER_TABS.map(({ value, label }) => ({
    value,
    label: value === 'open' && openOrderCount > 0 ? `${label} ${openOrderCount}` : label,
  }));

  return (
    <>
      <View style={styles.tabs}>
        <ChipGroup options={tabOptions} value={tab.value} onChange={selectTab} />
      </View>
      <OrderList
        key={tab.value}
        tab={tab}
        onCreateOrder={onCreateOrder}
        onOpenOrder={order => openModal('detail', order)}
        onCancelOrder={order => openModal('cancel', order)}
      />
      {selectedOrder && (
        <>
          <OrderDetailSheet
            order={selectedOrder}
            isVisible={modal === 'detail'}
            onEdit={() => setModal('edit')}
            onCancel={() => setModal('cancel')}
            onCancelOnChain={() => setModal('cancelOnChain')}
            onPlaceAgain={openPrefilledForm}
            onClose={closeModal}
          />
          <CancelOrderDialog
            order={selectedOrder}
            isVisible={modal === 'cancel'}
            title="Cancel this order?"
            explanation="Cancelling is free, and nothing has left your wallet."
            confirmLabel="Cancel order"
            onCancelled={closeModal}
            onClose={closeModal}
          />
          <CancelOrderDialog
            order={selectedOrder}
            isVisible={modal === 'edit'}
            title="Edit this order?"
            explanation="Editing cancels it now, for free. You then sign a new order with your changes."
            confirmLabel="Edit order"
            onCancelled={openPrefilledForm}
            onClose={closeModal}
          />
          <OnChainCancelSheet order={selectedOrder} isVisible={modal === 'cancelOnChain'} onClose={closeModal} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg },
});
