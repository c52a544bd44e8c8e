import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { AppError } from '../utils/errors';

const { ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE } = Keychain;

const ITEM = { service: 'koban.biometrics' };
const PROTECTED_ITEM = { ...ITEM, accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET };

const TYPES = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'iris',
};

function createUnavailableError(cause) {
  return new AppError('biometrics_unavailable', 'Biometrics aren’t available right now. Use your PIN.', { cause });
}

async function getType() {
  return TYPES[await Keychain.getSupportedBiometryType()] ?? null;
}

async function removeSecret() {
  await Keychain.resetGenericPassword(ITEM);
}

async function writeSecret(value) {
  const { storage } = await Keychain.setGenericPassword('koban', value, {
    ...PROTECTED_ITEM,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
    authenticationPrompt: { title: 'Turn on biometric unlock' },
  });
  // Without a strong biometric, Android can select a storage that needs no authentication.
  if (Platform.OS === 'android' && storage !== STORAGE_TYPE.AES_GCM) {
    await removeSecret();
    throw new Error(`Expected storage ${STORAGE_TYPE.AES_GCM}, got ${storage}`);
  }
}

/** Resolves to false if the user cancels. */
async function setSecret(value) {
  try {
    await writeSecret(value);
    return true;
  } catch (error) {
    if (error.code === ERROR_CODE.AUTH_CANCELED) {
      return false;
    }
    throw createUnavailableError(error);
  }
}

/** Resolves to `{ status, value }`, where `status` is 'success', 'cancelled' or 'invalidated'. */
async function getSecret(promptTitle) {
  const authenticationPrompt = { title: promptTitle, cancel: 'Use PIN' };
  try {
    const credentials = await Keychain.getGenericPassword({ ...PROTECTED_ITEM, authenticationPrompt });
    return credentials ? { status: 'success', value: credentials.password } : { status: 'invalidated' };
  } catch (error) {
    if (error.code === ERROR_CODE.AUTH_CANCELED) {
      return { status: 'cancelled' };
    }
    if (error.code === ERROR_CODE.AUTH_INVALIDATED) {
      return { status: 'invalidated' };
    }
    throw createUnavailableError(error);
  }
}

export const biometrics = {
  getType,
  hasSecret: () => Keychain.hasGenericPassword(ITEM),
  getSecret,
  setSecret,
  removeSecret,
};
