import * as Keychain from 'react-native-keychain';

/** One keychain service per key. The items stay on this device and out of its backups. */
export const secureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await Keychain.setGenericPassword('koban', value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },

  // Without skipUIAuth, iOS asks for Face ID in order to list the biometric item.
  getAllKeys: () => Keychain.getAllGenericPasswordServices({ skipUIAuth: true }),
};
