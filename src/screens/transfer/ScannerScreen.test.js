import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { RECIPIENT } from '../../../test/transactions';
import { Routes } from '../../navigation/routes';
import { ScannerScreen } from './ScannerScreen';

async function renderScanner(access) {
  const services = createTestServices();
  services.platform.camera.access = access;
  return { ...services.platform, ...(await renderScreen(ScannerScreen, { services })) };
}

test('opens Send with a scanned payment request', async () => {
  const { camera, getCurrentRoute } = await renderScanner('granted');
  const paymentUri = `ethereum:${RECIPIENT}?value=1e16`;

  await act(async () => camera.emit(paymentUri));

  expect(getCurrentRoute()).toMatchObject({ name: Routes.SEND, params: { paymentUri } });
});

test('explains a code that is not a payment', async () => {
  const { camera } = await renderScanner('granted');

  await act(async () => camera.emit('WIFI:S:Home;;'));

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t an Ethereum address/);
});

test('reacts once to a code that stays in view', async () => {
  const { camera, haptics } = await renderScanner('granted');

  await act(async () => ['menu', 'menu'].forEach(text => camera.emit(text)));

  expect(haptics.trigger).toHaveBeenCalledTimes(1);
});

test.each(['denied', 'unavailable'])('accepts a pasted address when the camera is %s', async access => {
  const { getCurrentRoute } = await renderScanner(access);

  fireEvent.changeText(screen.getByLabelText('Paste address'), RECIPIENT);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(getCurrentRoute()).toMatchObject({ name: Routes.SEND, params: { paymentUri: RECIPIENT } });
});

test('starts the camera after the user allows it in Settings', async () => {
  const { appState, camera, links } = await renderScanner('denied');
  links.openSettings.mockImplementation(() => (camera.access = 'granted'));

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await act(async () => appState.emit('active'));

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
