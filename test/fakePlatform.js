/* eslint-env jest */
import { View } from 'react-native';
import { createBiometrics } from '../dev/standIns/createBiometrics';
import { createCamera } from '../dev/standIns/createCamera';
import { createEmitter, createValueEmitter } from '../dev/standIns/createEmitter';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async key => items.get(key) ?? null),
    getAllKeys: jest.fn(async () => [...items.keys()]),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      items.delete(key);
    }),
  };
}

function createClipboard() {
  let content = '';
  return {
    getText: jest.fn(async () => content),
    setText: jest.fn(text => {
      content = text;
    }),
  };
}

function createNotifications() {
  const presses = createEmitter();
  const notifications = {
    permission: 'granted',
    emit: presses.emit,
    getPermission: jest.fn(async () => notifications.permission),
    requestPermission: jest.fn(async () => notifications.permission),
    display: jest.fn().mockResolvedValue(),
    subscribeToPress: presses.subscribe,
    openSettings: jest.fn().mockResolvedValue(),
  };
  return notifications;
}

/** Every device capability, in memory. */
export function createFakePlatform() {
  return {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    biometrics: createBiometrics(createMemoryStorage()),
    appState: createValueEmitter('active'),
    connectivity: createEmitter(),
    links: { ...createEmitter(), getInitialUrl: jest.fn().mockResolvedValue(null), openSettings: jest.fn() },
    camera: createCamera(),
    clipboard: createClipboard(),
    notifications: createNotifications(),
    filePicker: { pickTextFile: jest.fn().mockResolvedValue(null) },
    share: { shareText: jest.fn().mockResolvedValue(), shareFile: jest.fn().mockResolvedValue() },
    haptics: { trigger: jest.fn() },
    screenProtection: { setCaptureBlocked: jest.fn().mockResolvedValue() },
    splash: { hide: jest.fn() },
    device: { getInfo: () => ({ model: 'Test phone', osName: 'ios', osVersion: '26.0', appVersion: '1.0.0' }) },
    Skeleton: () => null,
    WebView: props => <View testID="web-view" {...props} />,
  };
}
