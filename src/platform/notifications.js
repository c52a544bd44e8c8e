import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { storage } from './storage';

const CHANNEL = { id: 'alerts', name: 'Price alerts, orders and gifts', importance: AndroidImportance.HIGH };
// Android reports "denied" both before and after the user was asked, so the request is recorded.
const WAS_REQUESTED_KEY = 'koban.notifications.wasRequested';

function isGranted({ authorizationStatus }) {
  return [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL].includes(authorizationStatus);
}

async function getPermission() {
  const settings = await notifee.getNotificationSettings();
  if (isGranted(settings)) {
    return 'granted';
  }
  const isDenied =
    Platform.OS === 'android'
      ? (await storage.getItem(WAS_REQUESTED_KEY)) !== null
      : settings.authorizationStatus === AuthorizationStatus.DENIED;
  return isDenied ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await storage.setItem(WAS_REQUESTED_KEY, 'true');
  return isGranted(await notifee.requestPermission()) ? 'granted' : 'denied';
}

async function displayNotification({ id, title, body, data }) {
  const channelId = await notifee.createChannel(CHANNEL);
  await notifee.displayNotification({
    id,
    title,
    body,
    data,
    android: { channelId, smallIcon: 'ic_notification', showTimestamp: true, pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  });
}

function openSettings() {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

/** Call it once at startup: notifee needs its background handler before the first event. */
export function createNotifications() {
  let pressListener = null;
  let pendingData = null;
  let lastPressedId = null;

  function deliverPendingPress() {
    if (pressListener && pendingData) {
      const data = pendingData;
      pendingData = null;
      pressListener(data);
    }
  }

  // A press that launches the app can arrive both as an event and as the initial notification.
  function handlePress(notification) {
    if (notification.id !== lastPressedId) {
      lastPressedId = notification.id;
      pendingData = notification.data;
      deliverPendingPress();
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => initial && handlePress(initial.notification));

  function subscribeToPress(listener) {
    pressListener = listener;
    deliverPendingPress();
    return () => {
      pressListener = null;
    };
  }

  return { getPermission, requestPermission, display: displayNotification, subscribeToPress, openSettings };
}
