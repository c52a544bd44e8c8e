import { act } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { createTransactionFixture } from '../../test/transactions';
import { showToast } from '../components/Toast';
import { Routes } from '../navigation/routes';
import { useTransactionToasts } from './useTransactionToasts';

jest.mock('../components/Toast');

function ToastListener() {
  useTransactionToasts();
  return null;
}

let fixture;
let navigation;

beforeEach(async () => {
  jest.useFakeTimers();
  showToast.mockClear();
  fixture = await createTransactionFixture();
  await fixture.submitSend();
  ({ navigation } = await renderScreen(ToastListener, { services: fixture.services }));
});

test('reports a confirmation once', async () => {
  await act(() => fixture.mineAndTrack());
  await act(() => fixture.trackAfter(0));

  expect(showToast.mock.calls).toEqual([['Transfer complete']]);
});

test('reports a failure', async () => {
  await act(() => fixture.mineAndTrack({ isSuccess: false }));

  expect(showToast).toHaveBeenCalledWith('Transfer needs your attention in Activity', 'negative');
});

test('reports nothing while Transaction detail is open', async () => {
  await act(async () => navigation.navigate(Routes.TRANSACTION_DETAIL));

  await act(() => fixture.mineAndTrack());

  expect(showToast).not.toHaveBeenCalled();
});
