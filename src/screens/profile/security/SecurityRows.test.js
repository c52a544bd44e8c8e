import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { createTestServices } from '../../../../test/services';
import { addTestWallet, enterPin, TEST_PIN } from '../../../../test/wallet';
import { choosePin, launchApp, pressControl } from '../../../../test/walletFlows';
import { enableBiometrics } from '../../../actions/lockActions';
import { SecurityRows } from './SecurityRows';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  await services.platform.biometrics.setType('faceId');
  await addTestWallet(services);
});

test('turns on biometrics after the PIN', async () => {
  await renderScreen(SecurityRows, { services });

  await pressControl('Face ID', 'switch');
  await enterPin();

  expect(screen.getByRole('switch', { name: 'Face ID' })).toBeChecked();
});

test('deletes the biometric copy of the key when biometrics are turned off', async () => {
  await services.store.dispatch(enableBiometrics(await services.vault.unlockWithPin(TEST_PIN)));
  await renderScreen(SecurityRows, { services });

  await pressControl('Face ID', 'switch');

  expect(await services.platform.biometrics.hasSecret()).toBe(false);
});

test('changes the PIN after the current one is entered', async () => {
  await launchApp(services);
  await pressControl('Profile', 'tab');

  await pressControl('Change PIN');
  await enterPin();
  await choosePin('730264');

  expect(await services.vault.unlockWithPin('730264')).not.toBeNull();
});
