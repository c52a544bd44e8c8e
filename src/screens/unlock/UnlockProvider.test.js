import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { addTestWallet, enterPin, TEST_ADDRESS, TEST_PIN, typePin } from '../../../test/wallet';
import { pressControl, typeText } from '../../../test/walletFlows';
import { Button } from '../../components/Button';
import { useUnlock } from '../../hooks/useUnlock';

const WRONG_PIN = '000000';

let platform;
let vault;
let wallet;
let handleSigner;

function SigningScreen() {
  const { requestSigner } = useUnlock();
  return <Button label="Sign" onPress={() => requestSigner(wallet.id).then(handleSigner)} />;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  ({ platform, vault } = services);
  wallet = await addTestWallet(services, { name: 'Savings', backedUp: false });
  handleSigner = jest.fn();
});

function launchApp() {
  return renderScreen(SigningScreen, { services: createTestServices({ platform }) });
}

function isAppUnlocked() {
  return screen.queryByRole('button', { name: 'Sign' }) !== null;
}

async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function typeWrongPins(count) {
  for (let index = 0; index < count; index += 1) {
    await typePin(WRONG_PIN);
  }
}

async function storeWrongPins(count) {
  for (let index = 0; index < count; index += 1) {
    await vault.unlockWithPin(WRONG_PIN);
    jest.advanceTimersByTime(60_000);
  }
}

describe('lock screen', () => {
  test('covers the app at launch until the PIN is entered', async () => {
    await launchApp();
    expect(isAppUnlocked()).toBe(false);

    await enterPin();

    expect(isAppUnlocked()).toBe(true);
  });

  test('covers an app that is mounted again in the same process', async () => {
    const { services } = await launchApp();
    await enterPin();
    await screen.unmountAsync();

    await renderScreen(SigningScreen, { services });

    expect(isAppUnlocked()).toBe(false);
    expect(platform.splash.hide).toHaveBeenCalledTimes(2);
  });

  test('says how many tries are left', async () => {
    await launchApp();

    await typeWrongPins(2);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. 3 tries left before a 60-second wait.');
  });

  test('counts down 60 seconds after five wrong PINs, then accepts the PIN', async () => {
    await launchApp();
    await typeWrongPins(5);

    await advanceSeconds(59);
    expect(screen.getByText('Try again in 1 second.')).toBeOnTheScreen();
    await advanceSeconds(1);
    await enterPin();

    expect(isAppUnlocked()).toBe(true);
  });

  test.each([
    [9, false],
    [10, true],
  ])('after %i wrong PINs, the wipe offer is shown: %s', async (failureCount, isExpected) => {
    await storeWrongPins(failureCount);

    await launchApp();

    expect(screen.queryByRole('button', { name: 'Erase and restore' }) !== null).toBe(isExpected);
  });

  test('never wipes unasked', async () => {
    await storeWrongPins(20);

    await launchApp();

    expect(await vault.listWallets()).toHaveLength(1);
  });
});

describe('Forgot PIN', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Forgot PIN?');
  });

  test('names the wallets that are not backed up', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Not backed up: Savings/);
  });

  test('keeps the erase button disabled until the word is typed', () => {
    expect(screen.getByRole('button', { name: 'Erase all wallets' })).toBeDisabled();
  });

  test('empties the keychain once confirmed', async () => {
    await typeText('Type “erase” to continue', 'Erase ');
    await pressControl('Erase all wallets');

    expect(platform.secureStorage.items.size).toBe(0);
  });
});

describe('biometrics', () => {
  beforeEach(async () => {
    await platform.biometrics.setType('fingerprint');
    await vault.enableBiometrics(await vault.unlockWithPin(TEST_PIN));
  });

  test('unlock the app at launch', async () => {
    await launchApp();

    expect(isAppUnlocked()).toBe(true);
  });

  test('invalidated by a new fingerprint, leave the PIN working', async () => {
    jest.spyOn(platform.biometrics, 'getSecret').mockResolvedValue({ status: 'invalidated' });
    await launchApp();
    expect(screen.getByRole('alert')).toHaveTextContent(/biometrics changed/);

    await enterPin();

    expect(isAppUnlocked()).toBe(true);
  });
});

describe('once unlocked', () => {
  beforeEach(async () => {
    await launchApp();
    await enterPin();
  });

  test.each([
    ['stays unlocked after 59 seconds', () => jest.advanceTimersByTime(59_000), true],
    ['locks after 60 seconds', () => jest.advanceTimersByTime(60_000), false],
    ['locks after a sleep that stops the monotonic clock', () => jest.setSystemTime(Date.now() + 60_000), false],
    ['locks after the clock is set back', () => jest.setSystemTime(Date.now() - 1000), false],
  ])('the app %s in the background', async (_, passTime, isExpectedUnlocked) => {
    act(() => platform.appState.emit('background'));

    act(passTime);
    await act(async () => platform.appState.emit('active'));

    expect(isAppUnlocked()).toBe(isExpectedUnlocked);
  });

  test('the app switcher shows the privacy overlay', () => {
    act(() => platform.appState.emit('inactive'));

    expect(screen.getByLabelText('Koban is hidden')).toBeOnTheScreen();
  });

  test('signing still needs the PIN', async () => {
    await pressControl('Sign');
    expect(handleSigner).not.toHaveBeenCalled();

    await enterPin();

    expect(handleSigner).toHaveBeenCalledWith(expect.objectContaining({ address: TEST_ADDRESS }));
  });

  test('a cancelled prompt yields no signer', async () => {
    await pressControl('Sign');

    await pressControl('Back');

    expect(handleSigner).toHaveBeenCalledWith(null);
  });

  test('locking cancels an open prompt, so that unlocking approves nothing', async () => {
    await pressControl('Sign');

    act(() => platform.appState.emit('background'));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await act(async () => platform.appState.emit('active'));
    await enterPin();

    expect(handleSigner.mock.calls).toEqual([[null]]);
  });

  test('wrong PINs at the prompt count toward the lock screen', async () => {
    await pressControl('Sign');
    await typeWrongPins(4);
    await screen.unmountAsync();
    await launchApp();

    await typeWrongPins(1);

    expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();
  });
});
