import { createFakePlatform } from '../../test/fakePlatform';
import { createTestVault, TEST_ADDRESS, TEST_PIN, TEST_PRIVATE_KEY } from '../../test/wallet';
import VERSION_1_ITEMS from '../../test/vaultVersion1.json';
import { createVault } from './vault';
import { getWalletId } from './walletRecords';

const NEW_PIN = '730264';
const SECRET = { privateKey: TEST_PRIVATE_KEY };
const WALLET = {
  id: getWalletId(TEST_ADDRESS),
  name: 'Main wallet',
  address: TEST_ADDRESS,
  source: 'key',
  backedUp: true,
  createdAt: '2027-01-01T00:00:00.000Z',
};

let platform;
let keychainItems;
let vault;
let dataKey;

beforeEach(async () => {
  platform = createFakePlatform();
  await platform.biometrics.setType('fingerprint');
  keychainItems = platform.secureStorage.items;
  vault = createTestVault(platform);
  dataKey = await vault.createDataKey(TEST_PIN);
  await vault.addWallet(dataKey, WALLET, SECRET);
});

async function readSecretWithPin(pin) {
  return vault.readSecret(await vault.unlockWithPin(pin), WALLET.id);
}

describe('format', () => {
  test('opens the keychain items written by format version 1', async () => {
    keychainItems.clear();
    Object.entries(VERSION_1_ITEMS).forEach(([key, record]) => keychainItems.set(key, JSON.stringify(record)));

    expect(await vault.listWallets()).toEqual([{ ...WALLET, name: 'Savings' }]);
    expect(await readSecretWithPin(TEST_PIN)).toEqual(SECRET);
  });

  test('wraps the data key with 32 MiB of scrypt by default', async () => {
    await createVault(platform).changePin(dataKey, NEW_PIN);

    expect(JSON.parse(keychainItems.get('koban.vault.dataKey.2')).kdf).toMatchObject({ N: 32768, r: 8, p: 3 });
  });

  test('stores the private key only as ciphertext', () => {
    expect([...keychainItems.values()].join()).not.toContain(TEST_PRIVATE_KEY.slice(2));
  });

  test('refuses a record from a newer format', async () => {
    keychainItems.set('koban.vault.dataKey.2', '{"version":2}');

    await expect(vault.listWallets()).rejects.toMatchObject({ code: 'unsupported_vault' });
  });

  test('refuses a ciphertext that was moved to another wallet', async () => {
    keychainItems.set('koban.vault.secret.0xother.1', keychainItems.get(`koban.vault.secret.${WALLET.id}.1`));

    await expect(vault.readSecret(dataKey, '0xother')).rejects.toMatchObject({ code: 'secret_unavailable' });
  });
});

describe('writes', () => {
  test('refuses to replace the data key of existing wallets', async () => {
    await expect(vault.createDataKey(NEW_PIN)).rejects.toThrow('Cannot replace a data key');
  });

  test('refuses to encrypt a wallet under another data key', async () => {
    await expect(vault.addWallet(new Uint8Array(32), WALLET, SECRET)).rejects.toThrow('does not match');
  });

  test('opens with only the new PIN after a change', async () => {
    await vault.changePin(dataKey, NEW_PIN);

    expect(await vault.unlockWithPin(TEST_PIN)).toBeNull();
    expect(await readSecretWithPin(NEW_PIN)).toEqual(SECRET);
  });

  test('keeps the old PIN when the keychain corrupts the new record', async () => {
    platform.secureStorage.setItem.mockImplementationOnce(async (key, value) => keychainItems.set(key, value.slice(1)));

    await expect(vault.changePin(dataKey, NEW_PIN)).rejects.toThrow('other than the one written');
    expect(await readSecretWithPin(TEST_PIN)).toEqual(SECRET);
  });

  test('does not overwrite an item that the keychain omits from its listing', async () => {
    const { getAllKeys } = platform.secureStorage;
    getAllKeys.mockResolvedValueOnce([...keychainItems.keys()]).mockResolvedValueOnce([]);

    await expect(vault.changePin(dataKey, NEW_PIN)).rejects.toThrow('missing from the keychain');
    expect(await readSecretWithPin(TEST_PIN)).toEqual(SECRET);
  });

  test('completes a PIN change when the old record cannot be deleted', async () => {
    platform.secureStorage.removeItem.mockRejectedValueOnce(new Error('Keychain is unavailable'));

    await vault.changePin(dataKey, NEW_PIN);

    expect(await readSecretWithPin(NEW_PIN)).toEqual(SECRET);
  });

  test('renames a wallet without rewriting its secret', async () => {
    platform.secureStorage.setItem.mockClear();

    await vault.updateWallet({ ...WALLET, name: 'Savings' });

    expect(platform.secureStorage.setItem.mock.calls.map(([key]) => key)).toEqual([
      `koban.vault.details.${WALLET.id}.1`,
    ]);
  });

  test('wipes its own items and no others', async () => {
    keychainItems.set('session', 'token');
    await vault.updateWallet({ ...WALLET, name: 'Savings' });
    await vault.unlockWithPin(NEW_PIN);

    await vault.wipeRecords();

    expect([...keychainItems.keys()]).toEqual(['session']);
  });
});

describe('biometrics', () => {
  beforeEach(() => vault.enableBiometrics(dataKey));

  test('still unlock after a PIN change', async () => {
    await vault.changePin(dataKey, NEW_PIN);

    expect(await vault.unlockWithBiometrics('Unlock')).toEqual(dataKey);
  });

  test('do not unlock during a lockout', async () => {
    await Promise.all(Array.from({ length: 5 }, () => vault.unlockWithPin(NEW_PIN)));

    expect(await vault.unlockWithBiometrics('Unlock')).toBeNull();
  });

  test('are refused when they hold the key of an earlier vault', async () => {
    await platform.biometrics.setSecret(`0x${'11'.repeat(32)}`);

    await expect(vault.unlockWithBiometrics('Unlock')).rejects.toMatchObject({ code: 'biometrics_invalidated' });
  });
});
