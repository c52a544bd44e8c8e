import { act, fireEvent, screen } from '@testing-library/react-native';
import { Wallet } from 'ethers';
import { createKeystore } from '../../../test/keystore';
import { renderScreen } from '../../../test/render';
import { createTestServices } from '../../../test/services';
import { TEST_ADDRESS, TEST_PIN, TEST_PRIVATE_KEY, typePin } from '../../../test/wallet';
import { choosePin, pressControl, readPhrase, submitQuiz, TEST_PHRASE, typeText } from '../../../test/walletFlows';
import { selectWallets } from '../../slices/walletsSlice';
import { OnboardingNavigator } from './OnboardingNavigator';

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
});

function getWallets() {
  return selectWallets(services.store.getState());
}

async function startFlow(buttonName) {
  await renderScreen(OnboardingNavigator, { services });
  await pressControl(buttonName);
}

describe('Create wallet', () => {
  test('stores the wallet of the shown phrase as backed up after the quiz', async () => {
    await startFlow('Create wallet');
    const phrase = await readPhrase();
    await pressControl('I wrote it down');

    await submitQuiz(phrase);
    await choosePin();

    expect(getWallets()).toMatchObject([
      { address: Wallet.fromPhrase(phrase).address, source: 'created', backedUp: true },
    ]);
  });

  test('stays on the quiz after a wrong answer', async () => {
    await startFlow('Create wallet');
    const phrase = await readPhrase();
    await pressControl('I wrote it down');

    await submitQuiz(phrase, { isCorrect: false });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Word \d+ was wrong/);
  });

  test('stores the wallet as not backed up when the quiz is skipped', async () => {
    await startFlow('Create wallet');

    await pressControl('Back up later');
    await choosePin();

    expect(getWallets()).toMatchObject([{ backedUp: false }]);
  });

  test('asks for the PIN again when its confirmation differs', async () => {
    await startFlow('Create wallet');
    await pressControl('Back up later');

    await typePin(TEST_PIN, 'New PIN');
    await typePin('000000', 'Confirm PIN');

    expect(screen.getByRole('alert')).toHaveTextContent('The PINs didn’t match. Start again.');
    expect(getWallets()).toEqual([]);
  });

  test('asks for a new PIN with empty cells after Start again', async () => {
    await startFlow('Create wallet');
    await pressControl('Back up later');
    await typePin('123456', 'New PIN');
    await typeText('Confirm PIN', '12');

    await pressControl('Start again');

    expect(screen.getByLabelText('New PIN')).toHaveDisplayValue('');
  });

  test('offers biometrics after the PIN on a phone that has them', async () => {
    await services.platform.biometrics.setType('faceId');
    await startFlow('Create wallet');
    await pressControl('Back up later');
    await choosePin();

    await pressControl('Use Face ID');

    expect(await services.vault.unlockWithBiometrics()).toEqual(await services.vault.unlockWithPin(TEST_PIN));
  });

  test('blocks screen capture only while the phrase is shown', async () => {
    await startFlow('Create wallet');

    await pressControl('Back');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(services.platform.screenProtection.setCaptureBlocked.mock.calls).toEqual([[true], [false]]);
  });
});

describe('Import wallet', () => {
  beforeEach(() => startFlow('Import wallet'));

  async function chooseFile(file) {
    services.platform.filePicker.pickTextFile.mockResolvedValue({ name: 'UTC--keystore', size: 500, ...file });
    await pressControl('JSON file', 'tab');
    await pressControl('Choose file');
  }

  test('replaces a misspelled word with the chosen suggestion', async () => {
    await typeText('Recovery phrase', 'orbit velvt canyon');

    await pressControl('velvet');

    expect(screen.getByLabelText('Recovery phrase')).toHaveDisplayValue('orbit velvet canyon');
  });

  test('turns off autocorrect and autofill in the phrase field', () => {
    expect(screen.getByLabelText('Recovery phrase').props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
    });
  });

  test('moves a pasted phrase out of the clipboard', async () => {
    services.platform.clipboard.setText(TEST_PHRASE);

    await pressControl('Paste');

    expect(screen.getByLabelText('Recovery phrase')).toHaveDisplayValue(TEST_PHRASE);
    expect(await services.platform.clipboard.getText()).toBe('');
  });

  test('shows the address of a private key before saving it', async () => {
    await pressControl('Private key', 'tab');
    await typeText('Private key', TEST_PRIVATE_KEY);

    await pressControl('Continue');

    expect(screen.getByLabelText(TEST_ADDRESS)).toBeOnTheScreen();
    expect(getWallets()).toEqual([]);
  });

  test('imports a keystore with an empty password', async () => {
    await chooseFile({ text: JSON.stringify(createKeystore(TEST_PRIVATE_KEY, '')) });

    await pressControl('Continue');
    await pressControl('Import this wallet');
    await choosePin();

    expect(getWallets()).toMatchObject([{ address: TEST_ADDRESS, source: 'json' }]);
  });

  test('refuses a file over 64 KB before asking for a password', async () => {
    await chooseFile({ size: 65_537, text: null });

    expect(screen.getByRole('alert')).toHaveTextContent(/over 64 KB/);
    expect(screen.queryByLabelText('File password')).toBeNull();
  });

  test('discards the result of a cancelled decryption', async () => {
    await chooseFile({ text: JSON.stringify(createKeystore(TEST_PRIVATE_KEY, '')) });

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
    expect(screen.queryByLabelText(TEST_ADDRESS)).toBeNull();
  });
});
