import { createAlertNotification } from '../../dev/fakeApi/alertRoutes';
import { createServicesWithFakeApi, createSignedInServices, dispatchAndWait } from '../../test/account';
import { signOut } from '../actions/accountActions';
import { eventsReceived, syncRequested } from '../slices/connectionSlice';

const NOTIFICATION = createAlertNotification();
const NOTIFICATION_EVENTS = [{ type: 'notification', ...NOTIFICATION }];

async function createServicesWithQueuedNotification() {
  const services = await createSignedInServices();
  services.fakeApi.state.notifications = [NOTIFICATION];
  return services;
}

test('displays a notification that arrives as an event', async () => {
  const services = await createSignedInServices();

  await dispatchAndWait(services, eventsReceived(NOTIFICATION_EVENTS));

  const { id, title, body, kind, tokenAddress } = NOTIFICATION;
  expect(services.platform.notifications.display).toHaveBeenCalledWith({
    id,
    title,
    body,
    data: { kind, tokenAddress },
  });
});

test('displays a notification once when both the event and the fetch deliver it', async () => {
  const services = await createServicesWithQueuedNotification();

  services.store.dispatch(syncRequested());
  await dispatchAndWait(services, eventsReceived(NOTIFICATION_EVENTS));

  expect(services.platform.notifications.display).toHaveBeenCalledTimes(1);
});

test('acknowledges a displayed notification', async () => {
  const { fakeApi, notificationInbox } = await createServicesWithQueuedNotification();

  await notificationInbox.fetchPending();

  expect(fakeApi.state.notifications).toEqual([]);
});

test('leaves a notification queued when displaying it fails', async () => {
  const { fakeApi, notificationInbox, platform } = await createServicesWithQueuedNotification();
  platform.notifications.display.mockRejectedValueOnce(new Error('display failed'));

  await expect(notificationInbox.fetchPending()).rejects.toThrow('display failed');

  expect(fakeApi.state.notifications).toEqual([NOTIFICATION]);
});

test('does not repeat an unacknowledged notification after a restart', async () => {
  const { accountApi, fakeApi, notificationInbox, platform } = await createServicesWithQueuedNotification();
  jest.spyOn(accountApi, 'acknowledgeNotifications').mockResolvedValue();
  await notificationInbox.fetchPending();

  await createServicesWithFakeApi({ fakeApi, platform }).notificationInbox.fetchPending();

  expect(platform.notifications.display).toHaveBeenCalledTimes(1);
});

test('fetches in the background while the keychain is locked', async () => {
  const { fakeApi, platform } = await createServicesWithQueuedNotification();
  platform.secureStorage.getItem.mockRejectedValue(new Error('keychain is locked'));

  await createServicesWithFakeApi({ fakeApi, platform }).notificationInbox.fetchPending();

  expect(platform.notifications.display).toHaveBeenCalledTimes(1);
});

test('displays nothing after signing out', async () => {
  const services = await createServicesWithQueuedNotification();
  await services.store.dispatch(signOut());

  await dispatchAndWait(services, eventsReceived(NOTIFICATION_EVENTS));

  expect(services.platform.notifications.display).not.toHaveBeenCalled();
});
