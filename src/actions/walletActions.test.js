import { id as hashText, Mnemonic } from 'ethers';
import { createFakePlatform } from '../../test/fakePlatform';
import { createTestServices } from '../../test/services';
import { addTestWallet, createTestVault, TEST_PIN, TEST_PRIVATE_KEY } from '../../test/wallet';
import { selectActiveWallet, selectWallets } from '../slices/walletsSlice';
import { deriveWallet } from '../wallet/phrase';
import { parsePrivateKey } from '../wallet/privateKey';
import { getWalletId } from '../wallet/walletRecords';
import { addWallet, removeWallet, renameWallet } from './walletActions';

const NEW_PIN = '730264';
const SECOND_KEYS = parsePrivateKey(hashText('second wallet'));
const SECOND_WALLET_ID = getWalletId(SECOND_KEYS.address);
const CREATED_DRAFT = { ...deriveWallet(Mnemonic.entropyToPhrase(new Uint8Array(16).fill(7))), source: 'created' };
const IMPORTED_DRAFT = { ...parsePrivateKey(hashText('imported wallet')), source: 'key' };

async function createServicesWithTwoWallets() {
  const services = createTestServices();
  await addTestWallet(services);
  await addTestWallet(services, SECOND_KEYS);
  return services;
}

/** Runs `operation`, and returns for each of its keychain writes the platform that a kill right after it leaves. */
async function captureInterruptedPlatforms({ platform: { secureStorage } }, operation) {
  const platforms = [];
  for (const write of [secureStorage.setItem, secureStorage.removeItem]) {
    const runWrite = write.getMockImplementation();
    write.mockImplementation(async (...parameters) => {
      await runWrite(...parameters);
      const platform = createFakePlatform();
      secureStorage.items.forEach((value, key) => platform.secureStorage.items.set(key, value));
      platforms.push(platform);
    });
  }
  await operation();
  expect(platforms.length).toBeGreaterThan(1);
  return platforms;
}

async function readPrivateKeys(platform) {
  const vault = createTestVault(platform);
  const dataKey = (await vault.unlockWithPin(TEST_PIN)) ?? (await vault.unlockWithPin(NEW_PIN));
  const wallets = await vault.listWallets();
  const secrets = await Promise.all(wallets.map(wallet => vault.readSecret(dataKey, wallet.id)));
  return secrets.map(secret => secret.privateKey);
}

describe('when the app is killed after any single keychain write', () => {
  const BOTH_KEYS = [TEST_PRIVATE_KEY, SECOND_KEYS.privateKey];

  test.each([
    ['create', BOTH_KEYS, ({ store }, dataKey) => store.dispatch(addWallet(dataKey, CREATED_DRAFT))],
    ['import', BOTH_KEYS, ({ store }, dataKey) => store.dispatch(addWallet(dataKey, IMPORTED_DRAFT))],
    ['change PIN', BOTH_KEYS, ({ vault }, dataKey) => vault.changePin(dataKey, NEW_PIN)],
    ['rename', BOTH_KEYS, ({ store }) => store.dispatch(renameWallet(SECOND_WALLET_ID, 'Savings'))],
    ['remove', [TEST_PRIVATE_KEY], ({ store }) => store.dispatch(removeWallet(SECOND_WALLET_ID))],
  ])('of %s, every earlier wallet still opens', async (_, expectedKeys, runOperation) => {
    const services = await createServicesWithTwoWallets();

    const platforms = await captureInterruptedPlatforms(services, async () =>
      runOperation(services, await services.vault.unlockWithPin(TEST_PIN)),
    );

    for (const platform of platforms) {
      expect(await readPrivateKeys(platform)).toEqual(expect.arrayContaining(expectedKeys));
    }
  });

  test('of the first setup, a wallet can still be added', async () => {
    const services = createTestServices();

    const platforms = await captureInterruptedPlatforms(services, () => addTestWallet(services));

    for (const platform of platforms) {
      await addTestWallet(createTestServices({ platform }), SECOND_KEYS);
      expect(await readPrivateKeys(platform)).toContain(SECOND_KEYS.privateKey);
    }
  });
});

test('does not list a wallet that the keychain failed to store', async () => {
  const { platform, store, vault } = await createServicesWithTwoWallets();
  const dataKey = await vault.unlockWithPin(TEST_PIN);
  platform.secureStorage.setItem.mockRejectedValue(new Error('Storage is full'));

  await expect(store.dispatch(addWallet(dataKey, IMPORTED_DRAFT))).rejects.toThrow('Storage is full');

  expect(selectWallets(store.getState())).toHaveLength(2);
});

test('keeps the phrase of a stored wallet when its private key is added', async () => {
  const services = createTestServices();
  const wallet = await addTestWallet(services, { phrase: CREATED_DRAFT.phrase });

  await addTestWallet(services, { privateKey: CREATED_DRAFT.privateKey });

  const secret = await services.vault.readSecret(await services.vault.unlockWithPin(TEST_PIN), wallet.id);
  expect(secret.phrase).toBe(CREATED_DRAFT.phrase);
});

test('keeps the other wallet when a locked phone lists no keychain items after a removal', async () => {
  const { platform, store, vault } = await createServicesWithTwoWallets();
  jest.spyOn(vault, 'listWallets').mockResolvedValue([]);

  await store.dispatch(removeWallet(SECOND_WALLET_ID));

  expect(await readPrivateKeys(platform)).toEqual([TEST_PRIVATE_KEY]);
});

test('activates another wallet when the active one is removed', async () => {
  const { store } = await createServicesWithTwoWallets();

  await store.dispatch(removeWallet(SECOND_WALLET_ID));

  expect(selectActiveWallet(store.getState()).name).toBe('Main wallet');
});

test('empties the keychain when the last wallet is removed', async () => {
  const services = createTestServices();
  const wallet = await addTestWallet(services);

  await services.store.dispatch(removeWallet(wallet.id));

  expect(services.platform.secureStorage.items.size).toBe(0);
});
