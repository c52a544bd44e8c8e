import { databaseRows, keychainItems, userDefaults } from './nativeModules';
import { Buffer } from 'node:buffer';
import { Linking, NativeModules, Platform } from 'react-native';
import { biometrics } from '../../src/platform/biometrics';
import { camera } from '../../src/platform/camera';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import { filePicker } from '../../src/platform/filePicker';
import { links } from '../../src/platform/links';
import { createNotifications } from '../../src/platform/notifications';
import { screenProtection } from '../../src/platform/screenProtection';
import { share } from '../../src/platform/share';
import { storage } from '../../src/platform/storage';
import { createFakePlatform } from '../fakePlatform';

const { CaptureProtection, NotifeeApiModule, ReactNativeFs, RNDocumentPicker, RNKeychainManager, RNShare } =
  NativeModules;

test('the fake platform has each capability and method of the native one', () => {
  const nativePlatform = createNativePlatform();
  const fakePlatform = createFakePlatform();

  expect(Object.keys(fakePlatform).sort()).toEqual(Object.keys(nativePlatform).sort());
  for (const [name, capability] of Object.entries(nativePlatform)) {
    expect(Object.keys(fakePlatform[name])).toEqual(expect.arrayContaining(Object.keys(capability)));
  }
});

describe('storage', () => {
  const LARGE_VALUE = `a${'😀'.repeat(800_000)}`;

  beforeEach(() => storage.setItem('key', LARGE_VALUE));

  test('returns a value larger than one row', async () => {
    expect((await storage.getItem('key')) === LARGE_VALUE).toBe(true);
  });

  test('writes rows that are valid Unicode and under 2 MB', () => {
    for (const row of databaseRows.values()) {
      expect(row.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    }
  });

  test('replaces a large value with a small one', async () => {
    await storage.setItem('key', 'small');

    expect(await storage.getItem('key')).toBe('small');
  });

  test('returns null after removal', async () => {
    await storage.removeItem('key');

    expect(await storage.getItem('key')).toBeNull();
  });
});

describe('biometrics', () => {
  test('binds the secret to the current enrollment', async () => {
    await biometrics.setSecret('secret');

    expect(keychainItems.get('koban.biometrics').accessControl).toBe('BiometryCurrentSet');
  });

  test('refuses an Android storage without authentication', async () => {
    const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
    RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce({ storage: 'KeystoreAESGCM_NoAuth' });

    await expect(biometrics.setSecret('secret')).rejects.toMatchObject({ code: 'biometrics_unavailable' });
    operatingSystem.restore();
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_INVALIDATED', 'invalidated'],
  ])('reports %s as %s', async (code, status) => {
    RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce({ code });

    expect(await biometrics.getSecret('Unlock')).toEqual({ status });
  });
});

describe('filePicker', () => {
  beforeEach(() => {
    RNDocumentPicker.pick.mockResolvedValue([
      { uri: 'content://document', name: 'UTC--key', type: 'text/plain', size: null },
    ]);
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/picked' }]);
    ReactNativeFs.stat.mockResolvedValue({ size: 2 });
    ReactNativeFs.readFile.mockResolvedValue(Buffer.from('{}').toString('base64'));
    ReactNativeFs.unlink.mockClear();
  });

  test.each([
    [2, '{}'],
    [1, null],
  ])('with a limit of %i bytes, returns the text %s and deletes the copy', async (maxBytes, text) => {
    expect(await filePicker.pickTextFile({ maxBytes })).toEqual({ name: 'UTC--key', size: 2, text });
    expect(ReactNativeFs.unlink).toHaveBeenCalledWith('/cache/picked');
  });

  test('returns null on cancel', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickTextFile({ maxBytes: 2 })).toBeNull();
  });
});

describe('notifications', () => {
  const NOTIFICATION = { id: 'id', title: 'ETH is above $3,000', body: 'Now $3,010', data: { kind: 'alert' } };

  test('displays a notification that notifee accepts', async () => {
    await createNotifications().display(NOTIFICATION);

    expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(expect.objectContaining(NOTIFICATION));
  });

  test('delivers the press that launched the app once', async () => {
    NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });
    const notifications = createNotifications();
    await notifications.getPermission();
    const listener = jest.fn();

    notifications.subscribeToPress(listener)();
    notifications.subscribeToPress(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  });
});

test('links returns the URL that launched the app', async () => {
  const url = 'ethereum:0x70997970C51812dc3A010C7d01b50e0d17dc79C8';
  if (Platform.OS === 'ios') {
    userDefaults.initialUrl = url;
  } else {
    Linking.getInitialURL.mockResolvedValueOnce(url);
  }

  expect(await links.getInitialUrl()).toBe(url);
});

test('share writes a file and opens the share sheet with it', async () => {
  await share.shareFile({ fileName: 'activity.csv', mimeType: 'text/csv', text: 'a,b' });

  expect(RNShare.open).toHaveBeenCalledTimes(1);
  expect(ReactNativeFs.writeFile).toHaveBeenCalledWith('/cache/activity.csv', 'YSxi', expect.anything());
});

test('screenProtection blocks screenshots', async () => {
  await screenProtection.setCaptureBlocked(true);

  expect(
    Platform.select({ android: CaptureProtection.prevent, ios: CaptureProtection.preventScreenshot }),
  ).toHaveBeenCalled();
});

test('camera is unavailable on a phone without one', async () => {
  expect(await camera.requestAccess()).toBe('unavailable');
});
