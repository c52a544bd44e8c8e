import { createEmitter } from '../standIns/createEmitter';

/** Shows each notification as a banner until it is clicked. Set `permission` to 'denied' to refuse them. */
export function createNotifications() {
  const presses = createEmitter();

  async function displayBanner({ title, body, data }) {
    if (notifications.permission !== 'granted') return;
    const banner = document.createElement('button');
    banner.dataset.testid = 'notification';
    banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
    banner.addEventListener('click', () => {
      banner.remove();
      presses.emit(data);
    });
    document.getElementById('notifications').append(banner);
  }

  const notifications = {
    permission: 'granted',
    getPermission: async () => notifications.permission,
    requestPermission: async () => notifications.permission,
    display: displayBanner,
    subscribeToPress: presses.subscribe,
    async openSettings() {},
  };
  return notifications;
}
