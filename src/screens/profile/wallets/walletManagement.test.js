import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { createTestServices } from '../../../../test/services';
import { addTestWallet, enterPin } from '../../../../test/wallet';
import {
  launchApp,
  openAddWallet,
  pressControl,
  readPhrase,
  submitPhrase,
  submitQuiz,
  TEST_PHRASE,
  typeText,
} from '../../../../test/walletFlows';
import { selectActiveWallet } from '../../../slices/walletsSlice';
import { RevealSecretScreen } from './RevealSecretScreen';
import { WalletDetailScreen } from './WalletDetailScreen';

let services;
let walletId;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  ({ id: walletId } = await addTestWallet(services, { phrase: TEST_PHRASE, name: 'Savings', backedUp: false }));
});

describe('Home', () => {
  test('switches the active wallet', async () => {
    await addTestWallet(services, { name: 'Main wallet' });
    await launchApp(services);

    await pressControl(/Main wallet/);
    await pressControl(/Savings/, 'radio');

    expect(selectActiveWallet(services.store.getState()).id).toBe(walletId);
  });

  test('selects the existing wallet when its phrase is imported again', async () => {
    await addTestWallet(services, { name: 'Main wallet' });
    await launchApp(services);
    await openAddWallet();
    await pressControl('Import wallet');

    await submitPhrase(TEST_PHRASE);
    await pressControl('Open this wallet');

    expect(selectActiveWallet(services.store.getState()).id).toBe(walletId);
    expect(await services.vault.listWallets()).toHaveLength(2);
  });
});

describe('backup from the banner', () => {
  beforeEach(async () => {
    await launchApp(services);
    await pressControl(/Back up your wallet/);
    await pressControl('Reveal recovery phrase');
    await enterPin();
    await pressControl('I wrote it down');
  });

  test('goes back from the quiz to the phrase without another PIN prompt', async () => {
    await pressControl('Back');

    expect(await readPhrase()).toBe(TEST_PHRASE);
  });

  test('marks the wallet as backed up after the quiz', async () => {
    await submitQuiz(TEST_PHRASE);

    expect(await services.vault.listWallets()).toMatchObject([{ backedUp: true }]);
  });
});

describe('wallet detail', () => {
  beforeEach(() => renderScreen(WalletDetailScreen, { services, params: { walletId } }));

  async function confirmRemoval() {
    await pressControl('Remove wallet');
    await typeText('Type “remove” to continue', 'remove');
    await pressControl('Remove');
  }

  test('stores a new name in the vault', async () => {
    await pressControl('Rename');
    await typeText('Wallet name', 'Holiday');

    await pressControl('Save');

    expect(await services.vault.listWallets()).toMatchObject([{ name: 'Holiday' }]);
  });

  test('needs a typed confirmation to remove a wallet without a backup', async () => {
    await pressControl('Remove wallet');

    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  test('removes the wallet after the PIN', async () => {
    await confirmRemoval();

    await enterPin();

    expect(await services.vault.listWallets()).toEqual([]);
  });

  test('keeps the wallet when the PIN prompt is cancelled', async () => {
    await confirmRemoval();

    await pressControl('Back');

    expect(await services.vault.listWallets()).toHaveLength(1);
  });
});

describe('reveal', () => {
  beforeEach(async () => {
    await renderScreen(RevealSecretScreen, { services, params: { walletId, secretType: 'phrase' } });
    await pressControl('Reveal recovery phrase');
  });

  test('shows the phrase only after the PIN', async () => {
    expect(screen.queryByText('junk', { includeHiddenElements: true })).toBeNull();

    await enterPin();

    expect(await readPhrase()).toBe(TEST_PHRASE);
  });

  test('discards the phrase when the app enters the background', async () => {
    await enterPin();

    act(() => services.platform.appState.emit('background'));

    expect(screen.queryByText('junk', { includeHiddenElements: true })).toBeNull();
  });
});
