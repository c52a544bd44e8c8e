const KEYCHAIN_KEY = 'session-token';

/** Keeps the session token in the keychain, and in memory after the first read. */
export function createSessionStore(secureStorage) {
  let cachedToken = null;

  return {
    async getToken() {
      cachedToken ??= await secureStorage.getItem(KEYCHAIN_KEY);
      return cachedToken;
    },

    async saveToken(token) {
      await secureStorage.setItem(KEYCHAIN_KEY, token);
      cachedToken = token;
    },

    async removeToken() {
      cachedToken = null;
      await secureStorage.removeItem(KEYCHAIN_KEY);
    },
  };
}
