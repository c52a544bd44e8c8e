import { appState } from './appState';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { device } from './device';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { links } from './links';
import { createNotifications } from './notifications';
import { screenProtection } from './screenProtection';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { Skeleton } from './Skeleton';
import { splash } from './splash';
import { storage } from './storage';
import { WebView } from './WebView';

/** Returns the `platform` argument of `createServices` for a phone. */
export function createNativePlatform() {
  return {
    appState,
    biometrics,
    camera,
    clipboard,
    connectivity,
    device,
    filePicker,
    haptics,
    links,
    notifications: createNotifications(),
    screenProtection,
    secureStorage,
    share,
    Skeleton,
    splash,
    storage,
    WebView,
  };
}
