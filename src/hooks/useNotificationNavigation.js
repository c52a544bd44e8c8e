import { useEffect } from 'react';
import { getToken } from '../ethereum/catalog';
import { navigateToTab, Routes } from '../navigation/routes';
import { useDeferredNavigation } from './useDeferredNavigation';
import { useServices } from './useServices';

function openNotification(navigation, { kind, tokenAddress }) {
  if (kind === 'order') {
    navigateToTab(navigation, Routes.TRADE, { tab: 'orders', showsClosedOrder: true });
  } else if (kind === 'redemption') {
    navigateToTab(navigation, Routes.ACTIVITY);
  } else if (getToken(tokenAddress)) {
    navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress });
  }
}

/** Opens the screen that a pressed notification is about. */
export function useNotificationNavigation() {
  const { notifications } = useServices().platform;
  const queueNotification = useDeferredNavigation(openNotification);

  useEffect(() => notifications.subscribeToPress(queueNotification), [notifications, queueNotification]);
}
