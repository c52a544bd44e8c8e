import { fireEvent, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { addTestWallet, TEST_ADDRESS } from '../../../test/wallet';
import { ReceiveScreen } from './ReceiveScreen';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  await addTestWallet(services);
  await renderScreen(ReceiveScreen, { services });
});

test('encodes the plain address in the QR code', () => {
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(TEST_ADDRESS);
});

test('copies the address', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  expect(services.platform.clipboard.setText).toHaveBeenCalledWith(TEST_ADDRESS);
});

test('shares the address', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.platform.share.shareText).toHaveBeenCalledWith(TEST_ADDRESS);
});
