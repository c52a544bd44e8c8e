import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../test/render';
import { createTestServices } from '../../test/services';
import { RECIPIENT } from '../../test/transactions';
import { addTestWallet, enterPin } from '../../test/wallet';
import { Sheet } from '../components/Sheet';
import { Routes } from '../navigation/routes';
import { appLocked } from '../slices/lockSlice';
import { usePaymentLinks } from './usePaymentLinks';

const PAYMENT_URI = `ethereum:${RECIPIENT}?value=1e16`;
const SEND_ROUTE = { name: Routes.SEND, params: { paymentUri: PAYMENT_URI } };

function LinkListener() {
  usePaymentLinks();
  return null;
}

function LinkListenerWithSheet() {
  const [isVisible, setIsVisible] = useState(true);
  usePaymentLinks();
  return <Sheet isVisible={isVisible} title="Review" onClose={() => setIsVisible(false)} />;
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

test('holds a link until the open sheet has closed', async () => {
  const { getCurrentRoute } = await renderScreen(LinkListenerWithSheet, { services });
  await act(async () => services.platform.links.emit(PAYMENT_URI));
  expect(getCurrentRoute().name).not.toBe(Routes.SEND);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(SEND_ROUTE));
});
