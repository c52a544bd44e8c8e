const SECRET_KEY = 'biometricSecret';
const TYPE_KEY = 'biometryType';

/** A biometric sensor on `storage`. It has none until `setType`; set `isCancelling` to dismiss its prompts. */
export function createBiometrics(storage) {
  const biometrics = {
    isCancelling: false,
    setType: type => (type ? storage.setItem(TYPE_KEY, type) : storage.removeItem(TYPE_KEY)),
    changeEnrollment: () => storage.removeItem(SECRET_KEY),

    getType: () => storage.getItem(TYPE_KEY),
    hasSecret: async () => (await storage.getItem(SECRET_KEY)) !== null,
    removeSecret: () => storage.removeItem(SECRET_KEY),
    async setSecret(value) {
      if (biometrics.isCancelling) return false;
      await storage.setItem(SECRET_KEY, value);
      return true;
    },
    async getSecret() {
      const value = await storage.getItem(SECRET_KEY);
      if (value === null) return { status: 'invalidated' };
      return biometrics.isCancelling ? { status: 'cancelled' } : { status: 'success', value };
    },
  };
  return biometrics;
}
