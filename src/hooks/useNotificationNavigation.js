import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getToken } from '../ethereum/catalog';
import { navigateToTab, Routes } from '../navigation/routes';
import { useServices } from './useServices';

function openNotification(navigation, { kind, tokenAddress }) {
  if (kind === 'order') {
    navigateToTab(navigation, Routes.TRADE, { tab: 'orders' });
  } else if (kind === 'redemption') {
    navigateToTab(navigation, Routes.ACTIVITY);
  } else if (getToken(tokenAddress)) {
    navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress });
  }
}

/** Opens the screen that a pressed notification is about. */
export function useNotificationNavigation() {
  const navigation = useNavigation();
  const { notifications } = useServices().platform;

  useEffect(
    () => notifications.subscribeToPress(data => openNotification(navigation, data)),
    [navigation, notifications],
  );
}
