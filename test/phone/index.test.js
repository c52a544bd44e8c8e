import { keychainItems, mockHybridObjects } from './nativeModules';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { choosePin, pressControl, submitPhrase, TEST_PHRASE } from '../walletFlows';

let Root;

beforeAll(() => {
  jest.useFakeTimers();
  process.env.KOBAN_API_URL = 'https://api.koban.test';
  AppState.currentState = 'active';
  // The phone is offline: no request completes and no socket opens.
  axios.defaults.adapter = () => new Promise(() => {});
  global.fetch = jest.fn();
  global.WebSocket = jest.fn(() => ({ readyState: 0, close() {} }));
  jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [, getRootComponent] = AppRegistry.registerComponent.mock.calls.find(([name]) => name === 'Koban');
  Root = getRootComponent();
});

test('boots to Welcome and hides the splash screen', async () => {
  await renderAsync(<Root />);

  expect(await screen.findByRole('button', { name: 'Create wallet' })).toBeOnTheScreen();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

test('sends no reachability probe to a third party', async () => {
  await renderAsync(<Root />);

  expect(global.fetch).not.toHaveBeenCalled();
});

test('finishes a background fetch', async () => {
  DeviceEventEmitter.emit('fetch', { taskId: 'task', timeout: false });

  await waitFor(() => expect(NativeModules.RNBackgroundFetch.finish).toHaveBeenCalledWith('task'));
});

describe('after a wallet is imported', () => {
  beforeAll(async () => {
    await renderAsync(<Root />);
    await pressControl('Import wallet');
    await submitPhrase(TEST_PHRASE);
    await pressControl('Import this wallet');
    await choosePin();
    await screen.findByText(/^0xf39F/);
  });

  test('the key derivations have run natively', () => {
    expect(mockHybridObjects.Pbkdf2.pbkdf2Sync).toHaveBeenCalled();
    expect(mockHybridObjects.Scrypt.deriveKey).toHaveBeenCalled();
  });

  test('the data key and the secret are bound to this device', () => {
    const accessibilities = [...keychainItems.values()].map(item => item.accessible);

    expect(accessibilities).toEqual(Array(2).fill('AccessibleWhenUnlockedThisDeviceOnly'));
  });
});
