import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { updateAccount } from '../actions/accountActions';
import { selectAccount } from '../slices/accountSlice';
import { useServices } from './useServices';

/**
 * Notifications need both the profile's setting (`isEnabled`) and the system's `permission`, which is null until it
 * has been read. `setEnabled(true)` asks for whichever is missing.
 */
export function useNotificationSetting() {
  const dispatch = useDispatch();
  const { appState, notifications } = useServices().platform;
  const isEnabled = useSelector(state => Boolean(selectAccount(state)?.notificationsEnabled));
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => notifications.getPermission().then(setPermission);
    readPermission();
    return appState.subscribe(readPermission);
  }, [appState, notifications]);

  async function requestPermission() {
    const result = await notifications.requestPermission();
    setPermission(result);
    return result;
  }

  async function setEnabled(shouldEnable) {
    if (shouldEnable !== isEnabled) await dispatch(updateAccount({ notificationsEnabled: shouldEnable }));
    if (!shouldEnable) return;
    // After a refusal the system shows no prompt, and only its settings can grant the permission.
    const result = await requestPermission();
    if (result === 'denied' && permission === 'denied') await notifications.openSettings();
  }

  return { isEnabled, permission, requestPermission, setEnabled };
}
