import { version } from '../../package.json';
import { createBiometrics } from '../standIns/createBiometrics';
import { createCamera } from '../standIns/createCamera';
import { createEmitter, createValueEmitter } from '../standIns/createEmitter';
import { downloadFile, pickTextFile } from './browserFiles';
import { createNotifications } from './browserNotifications';
import { Skeleton, WebView } from './browserViews';

function createStorage(prefix) {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** Browser stand-ins for every device capability. Nothing stored here is protected: use test wallets only. */
export function createBrowserPlatform() {
  const appState = createValueEmitter('active');
  const connectivity = createEmitter();

  document.addEventListener('visibilitychange', () => appState.emit(document.hidden ? 'background' : 'active'));
  window.addEventListener('online', () => connectivity.emit(true));
  window.addEventListener('offline', () => connectivity.emit(false));

  return {
    storage: createStorage('storage:'),
    secureStorage: createStorage('secure:'),
    biometrics: createBiometrics(createStorage('preview:')),
    appState,
    connectivity,
    links: {
      ...createEmitter(),
      getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
      async openSettings() {},
    },
    camera: createCamera(),
    clipboard: { getText: () => navigator.clipboard.readText(), setText: text => navigator.clipboard.writeText(text) },
    notifications: createNotifications(),
    filePicker: { pickTextFile },
    share: { shareText: text => navigator.clipboard.writeText(text), shareFile: downloadFile },
    haptics: { trigger() {} },
    screenProtection: { async setCaptureBlocked() {} },
    splash: { hide() {} },
    device: { getInfo: () => ({ model: 'Browser preview', osName: 'web', osVersion: '1', appVersion: version }) },
    Skeleton,
    WebView,
  };
}
