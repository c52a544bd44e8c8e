import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/services';
import { addTestWallet, enterPin, TEST_PIN } from '../../../test/wallet';
import { choosePin, launchApp, pressControl, submitPhrase, TEST_PHRASE } from '../../../test/walletFlows';
import { selectWallets } from '../../slices/walletsSlice';

let platform;
let wallet;

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  platform = services.platform;
  wallet = await addTestWallet(services, { phrase: TEST_PHRASE, name: 'Savings' });
  await services.persistence.save();
});

test('after a reinstall, unlocks the keychain’s wallets and overwrites nothing', async () => {
  const expectedItems = new Map(platform.secureStorage.items);
  platform.storage.items.clear();

  await launchApp(createTestServices({ platform }));
  await enterPin();

  expect(screen.getByText('Savings')).toBeOnTheScreen();
  expect(platform.secureStorage.items).toEqual(expectedItems);
});

test('after a phone restore, asks for the phrase and repairs the listed wallet with it', async () => {
  platform.secureStorage.items.clear();
  const { store, vault } = await launchApp(createTestServices({ platform }));

  await pressControl(/Restore this wallet/);
  await submitPhrase(TEST_PHRASE);
  await pressControl('Restore this wallet');
  await choosePin();

  expect(selectWallets(store.getState())).toEqual([wallet]);
  expect(await vault.readSecret(await vault.unlockWithPin(TEST_PIN), wallet.id)).toMatchObject({ phrase: TEST_PHRASE });
});

test('after a failed keychain read, shows Retry instead of Welcome', async () => {
  platform.storage.items.clear();
  platform.secureStorage.getAllKeys.mockRejectedValueOnce(new Error('Keychain is unavailable'));
  await launchApp(createTestServices({ platform }));
  expect(screen.queryByRole('button', { name: 'Create wallet' })).toBeNull();

  await pressControl('Retry');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

describe('with one unreadable wallet', () => {
  let store;

  beforeEach(async () => {
    await addTestWallet(createTestServices({ platform }), { name: 'Trading' });
    const { items } = platform.secureStorage;
    const secretKey = [...items.keys()].find(key => key.includes(`secret.${wallet.id}`));
    items.set(secretKey, 'unreadable');

    ({ store } = await launchApp(createTestServices({ platform })));
    await pressControl('Open the other wallets');
    await enterPin();
  });

  test('opens the others and lists it as needing a restore', () => {
    const needsRestoreByName = Object.fromEntries(
      selectWallets(store.getState()).map(item => [item.name, item.needsRestore]),
    );

    expect(needsRestoreByName).toEqual({ Savings: true, Trading: false });
  });

  test('asks for the PIN before removing it', async () => {
    await pressControl('Profile', 'tab');
    await pressControl('Wallets');
    await pressControl(/^Savings/);
    await pressControl('Remove wallet');

    await pressControl('Remove');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

test('after a launch in the background, reads the keychain only in the foreground', async () => {
  platform.appState.emit('background');
  platform.secureStorage.getAllKeys.mockClear();
  await launchApp(createTestServices({ platform }));
  expect(platform.secureStorage.getAllKeys).not.toHaveBeenCalled();

  await act(async () => platform.appState.emit('active'));

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});
