import { fireEventAsync, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../../../test/account';
import { renderScreen } from '../../../../test/render';
import { NotificationsRow } from './NotificationsRow';

async function renderRow(permission) {
  const services = await createSignedInServices();
  services.platform.notifications.permission = permission;
  await renderScreen(NotificationsRow, { services });
  return services;
}

test('disables notifications on the server', async () => {
  const { fakeApi } = await renderRow('granted');

  await fireEventAsync.press(await screen.findByRole('switch', { checked: true }));

  expect(fakeApi.state.account.notificationsEnabled).toBe(false);
});

test('opens the system settings when the permission was denied earlier', async () => {
  const { platform } = await renderRow('denied');

  await fireEventAsync.press(screen.getByRole('switch', { checked: false }));

  expect(platform.notifications.openSettings).toHaveBeenCalledTimes(1);
});

test('accepts a refusal of the system’s prompt', async () => {
  const { platform } = await renderRow('undetermined');
  platform.notifications.requestPermission.mockResolvedValue('denied');

  await fireEventAsync.press(screen.getByRole('switch'));

  expect(platform.notifications.openSettings).not.toHaveBeenCalled();
});
