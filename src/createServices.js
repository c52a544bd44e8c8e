import { expireSession, getSessionToken } from './actions/accountActions';
import { createAccountApi } from './api/accountApi';
import { createChainApi } from './api/chainApi';
import { createCrashReportApi } from './api/crashReportApi';
import { createHttpClient } from './api/httpClient';
import { createMarketApi } from './api/marketApi';
import { createNotificationInbox } from './api/notificationInbox';
import { createOrderApi } from './api/orderApi';
import { createSessionStore } from './api/sessionStore';
import { createSocketClient } from './api/socketClient';
import { reachabilityChanged } from './slices/connectionSlice';
import { createStore } from './store/createStore';
import { createPersistence } from './store/persistence';
import { createVault } from './wallet/vault';

/**
 * Builds the app's long-lived objects. `platform` holds the device capabilities, and `config` the `apiUrl`, `chainId`,
 * `settlementAddress` and `explorerUrl`. Any other property replaces the service of that name.
 */
export function createServices({ platform, config, ...overrides }) {
  // The store and the HTTP client refer to each other, so `services` is filled in after the store exists.
  const services = { platform, config };
  const store = createStore(services);
  const httpClient = createHttpClient({
    apiUrl: config.apiUrl,
    getSessionToken: () => store.dispatch(getSessionToken()),
    onUnauthorized: () => store.dispatch(expireSession()),
    onReachabilityChange: isReachable => store.dispatch(reachabilityChanged(isReachable)),
  });
  const accountApi = createAccountApi(httpClient);

  return Object.assign(services, {
    store,
    persistence: createPersistence({ store, storage: platform.storage }),
    vault: createVault({ secureStorage: platform.secureStorage, biometrics: platform.biometrics }),
    sessionStore: createSessionStore(platform.secureStorage),
    httpClient,
    accountApi,
    chainApi: createChainApi(httpClient),
    crashReportApi: createCrashReportApi(httpClient),
    marketApi: createMarketApi(httpClient),
    orderApi: createOrderApi(httpClient),
    socket: createSocketClient({ apiUrl: config.apiUrl }),
    profileSocket: createSocketClient({ apiUrl: config.apiUrl }),
    notificationInbox: createNotificationInbox({
      accountApi,
      storage: platform.storage,
      notifications: platform.notifications,
    }),
    ...overrides,
  });
}
