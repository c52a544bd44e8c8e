import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { appLocked } from '../../slices/lockSlice';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { addTestWallet } from '../../../test/wallet';

test('Android back on the lock screen leaves the app instead of navigating beneath it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const services = createTestServices();
  await addTestWallet(services);
  await renderScreen(() => null, { services });
  await act(async () => services.store.dispatch(appLocked()));

  // Android calls the newest listener first, and stops at one that returns true.
  const [, newestListener] = addEventListener.mock.lastCall;

  expect(newestListener()).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});
