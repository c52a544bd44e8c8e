/* eslint-env jest */
// Replaces only the native side of each library, so that the adapters run against the libraries' own JavaScript.
import { pbkdf2Sync, scryptSync } from 'node:crypto';
import { NativeModules } from 'react-native';

const EVENT_EMITTER_METHODS = { addListener: jest.fn(), removeListeners: jest.fn() };

// Deprecation notices about the code of react-native-webview and react-native-reanimated-skeleton.
const LIBRARY_WARNING_PATTERN = /^Deep imports .*react-native-webview|^\[Reanimated\] Dependencies should only be used/;
const printWarning = console.warn;
console.warn = (message, ...details) => LIBRARY_WARNING_PATTERN.test(message) || printWarning(message, ...details);

export const keychainItems = new Map();
export const databaseRows = new Map();
export const userDefaults = {};

Object.assign(NativeModules, {
  CaptureProtection: { ...EVENT_EMITTER_METHODS, prevent: jest.fn(), preventScreenshot: jest.fn() },
  NotifeeApiModule: {
    ...EVENT_EMITTER_METHODS,
    ANDROID_API_LEVEL: 36,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
  },
  QuickBase64: {},
  ReactNativeFs: {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ CachesDirectoryPath: '/cache' }),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(async () => {}),
    writeFile: jest.fn(async () => {}),
  },
  RNAsyncStorage: {
    getKeys: async () => [...databaseRows.keys()],
    getValues: async (_, keys) => keys.map(key => ({ key, value: databaseRows.get(key) })),
    setValues: async (_, entries) => entries.forEach(({ key, value }) => databaseRows.set(key, value)),
    removeValues: async (_, keys) => keys.forEach(key => databaseRows.delete(key)),
  },
  RNBackgroundFetch: { ...EVENT_EMITTER_METHODS, configure: jest.fn(async () => 2), finish: jest.fn() },
  RNBootSplash: { getConstants: () => ({}), hide: jest.fn(async () => {}) },
  RNCClipboard: EVENT_EMITTER_METHODS,
  RNCNetInfo: {
    ...EVENT_EMITTER_METHODS,
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNCWebViewModule: {},
  RNDeviceInfo: EVENT_EMITTER_METHODS,
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getAllGenericPasswordServices: async () => [...keychainItems.keys()],
    getGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.get(service) ?? false),
    getSupportedBiometryType: async () => null,
    resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
    setGenericPasswordForOptions: jest.fn(async (options, _, password) => {
      keychainItems.set(options.service, { ...options, password });
      return options;
    }),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
  },
  SettingsManager: { getConstants: () => ({ settings: userDefaults }) },
});

function copyToArrayBuffer(buffer) {
  return Uint8Array.from(buffer).buffer;
}

/** The Nitro objects of react-native-quick-crypto and react-native-vision-camera, by name. */
export const mockHybridObjects = {
  Scrypt: {
    deriveKey: jest.fn(async (password, salt, N, r, p, maxmem, keyLength) =>
      copyToArrayBuffer(scryptSync(new Uint8Array(password), new Uint8Array(salt), keyLength, { N, r, p, maxmem })),
    ),
  },
  Pbkdf2: {
    pbkdf2Sync: jest.fn((password, salt, ...parameters) =>
      copyToArrayBuffer(pbkdf2Sync(new Uint8Array(password), new Uint8Array(salt), ...parameters)),
    ),
  },
  CameraFactory: {
    createDeviceFactory: async () => ({ getDefaultCamera: () => undefined, addOnCameraDevicesChangedListener() {} }),
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: name => mockHybridObjects[name] ?? {} },
  getHostComponent: name => name,
}));
