import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createAlertRecord } from '../../../dev/fakeApi/alertRoutes';
import { createServicesWithFakeApi, dispatchAndWait, signInTestUser, TEST_EMAIL } from '../../../test/account';
import { renderScreen } from '../../../test/render';
import { ETHER_ADDRESS } from '../../ethereum/catalog';
import { connectivityChanged, eventsReceived } from '../../slices/connectionSlice';
import { pricesReceived } from '../../slices/pricesSlice';
import { AlertsScreen } from './AlertsScreen';

jest.useFakeTimers();

const TRIGGERED_FIELDS = { status: 'triggered', triggeredAt: '2027-01-09T08:12:00Z' };

async function renderAlerts({ alerts = [], permission = 'granted', params } = {}) {
  const services = createServicesWithFakeApi();
  services.fakeApi.state.alerts = alerts;
  services.platform.notifications.permission = permission;
  const prices = [{ priceId: 'eth', price: 2900, change24h: 0 }];
  services.store.dispatch(pricesReceived({ currency: 'USD', prices, fetchedAt: Date.now() }));
  await signInTestUser(services);
  await renderScreen(AlertsScreen, { services, params });
  return services;
}

async function renderFormWithTarget(text, options) {
  const services = await renderAlerts({ params: { tokenAddress: ETHER_ADDRESS }, ...options });
  fireEvent.changeText(await screen.findByLabelText('Target price'), text);
  return services;
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('creates an alert in the display currency', async () => {
  const { fakeApi } = await renderFormWithTarget('3000,5');

  await pressButton('Create alert');

  expect(fakeApi.state.alerts).toMatchObject([
    { priceId: 'eth', direction: 'above', target: '3000.5', currency: 'USD' },
  ]);
});

test('asks for the notification permission with the first alert', async () => {
  const { platform } = await renderFormWithTarget('3000', { permission: 'undetermined' });

  await pressButton('Create alert');

  expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  ['a crossed target', '2800', 0, 'ETH is already above this. Go higher, or choose Below.'],
  ['a duplicate', '3000.00', 1, 'You already have this alert.'],
  ['a 31st alert', '3100', 30, 'You have 30 active alerts. Delete one to add another.'],
])('explains why it refuses %s', async (description, text, alertCount, expectedMessage) => {
  await renderFormWithTarget(text, { alerts: Array.from({ length: alertCount }, () => createAlertRecord()) });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Create alert')).toBeDisabled();
});

test('disables Create alert while offline', async () => {
  const services = await renderFormWithTarget('3000');

  await act(() => dispatchAndWait(services, connectivityChanged(false)));

  expect(screen.getByLabelText('Create alert')).toBeDisabled();
});

test('shows an alert as triggered after its event', async () => {
  const alert = createAlertRecord();
  const services = await renderAlerts({ alerts: [alert] });

  Object.assign(alert, TRIGGERED_FIELDS);
  await act(() => dispatchAndWait(services, eventsReceived([{ type: 'alert', id: alert.id, status: 'triggered' }])));

  expect(screen.getByText('Triggered')).toBeOnTheScreen();
});

test('re-arms a triggered alert', async () => {
  await renderAlerts({ alerts: [createAlertRecord(TRIGGERED_FIELDS)] });

  await pressButton('Re-arm');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('deletes an alert', async () => {
  await renderAlerts({ alerts: [createAlertRecord()] });

  await pressButton(/ETH above \$3,000/);
  await pressButton('Delete alert');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test('does not compare an alert with a price in another currency', async () => {
  await renderAlerts({ alerts: [createAlertRecord({ currency: 'EUR' })] });

  expect(screen.getByText('Follows the EUR price')).toBeOnTheScreen();
});

test('lists alerts with a link to the settings when notifications are denied', async () => {
  const { platform } = await renderAlerts({ alerts: [createAlertRecord()], permission: 'denied' });

  await pressButton('Open settings');

  expect(screen.getByText('ETH above $3,000')).toBeOnTheScreen();
  expect(platform.notifications.openSettings).toHaveBeenCalledTimes(1);
});

test('removes the warning on returning from the settings with the permission', async () => {
  const { platform } = await renderAlerts({ permission: 'denied' });

  platform.notifications.permission = 'granted';
  await act(async () => platform.appState.emit('active'));

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('sends the sign-in address when email is switched on', async () => {
  const { fakeApi } = await renderAlerts();

  await fireEventAsync.press(screen.getByRole('switch', { name: 'Also send by email' }));

  expect(fakeApi.state.account.notificationEmail).toBe(TEST_EMAIL);
});
