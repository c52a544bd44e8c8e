const PUSH_TOKEN_KEY = 'koban.notifications.pushToken';
const DISPLAYED_IDS_KEY = 'koban.notifications.displayedIds';
const MAX_DISPLAYED_ID_COUNT = 500;

/**
 * Displays each of the server's notifications once, whether it arrives over the socket, by a fetch or both.
 *
 * It uses neither Redux nor the keychain, so the background fetch can run it while the phone is locked. The push token
 * may be in plain storage because it only reads and acknowledges notifications.
 */
export function createNotificationInbox({ accountApi, storage, notifications }) {
  let lastDisplay = Promise.resolve();

  async function displayUnseen(items, previousDisplay) {
    await Promise.allSettled([previousDisplay]);
    if ((await notifications.getPermission()) !== 'granted') return;

    const displayedIds = JSON.parse((await storage.getItem(DISPLAYED_IDS_KEY)) ?? '[]');
    for (const { id, title, body, kind, tokenAddress } of items) {
      if (displayedIds.includes(id)) continue;
      await notifications.display({ id, title, body, data: { kind, tokenAddress } });
      displayedIds.push(id);
      await storage.setItem(DISPLAYED_IDS_KEY, JSON.stringify(displayedIds.slice(-MAX_DISPLAYED_ID_COUNT)));
    }
  }

  async function deliverNotifications(items) {
    const pushToken = await storage.getItem(PUSH_TOKEN_KEY);
    if (pushToken === null || items.length === 0) return;
    lastDisplay = displayUnseen(items, lastDisplay);
    await lastDisplay;
    const ids = items.map(item => item.id);
    await accountApi.acknowledgeNotifications(pushToken, ids);
  }

  async function fetchPending() {
    const pushToken = await storage.getItem(PUSH_TOKEN_KEY);
    if (pushToken !== null) await deliverNotifications(await accountApi.fetchNotifications(pushToken));
  }

  return {
    deliverNotifications,
    fetchPending,
    savePushToken: pushToken => storage.setItem(PUSH_TOKEN_KEY, pushToken),
    removePushToken: () => storage.removeItem(PUSH_TOKEN_KEY),
  };
}
