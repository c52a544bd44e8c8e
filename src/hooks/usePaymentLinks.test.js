import { act } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { createTestServices } from '../../test/services';
import { RECIPIENT } from '../../test/transactions';
import { addTestWallet, enterPin } from '../../test/wallet';
import { Routes } from '../navigation/routes';
import { appLocked } from '../slices/lockSlice';
import { usePaymentLinks } from './usePaymentLinks';

const PAYMENT_URI = `ethereum:${RECIPIENT}?value=1e16`;
const SEND_ROUTE = { name: Routes.SEND, params: { paymentUri: PAYMENT_URI } };

function LinkListener() {
  usePaymentLinks();
  return null;
}

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  await addTestWallet(services);
});

test('opens Send for a link', async () => {
  const { getCurrentRoute } = await renderScreen(LinkListener, { services });

  await act(async () => services.platform.links.emit(PAYMENT_URI));

  expect(getCurrentRoute()).toMatchObject(SEND_ROUTE);
});

test('holds the link that launched the app until the unlock', async () => {
  services.platform.links.getInitialUrl.mockResolvedValue(PAYMENT_URI);
  services.store.dispatch(appLocked());
  const { getCurrentRoute } = await renderScreen(LinkListener, { services });
  expect(getCurrentRoute().name).not.toBe(Routes.SEND);

  await enterPin();

  expect(getCurrentRoute()).toMatchObject(SEND_ROUTE);
});
