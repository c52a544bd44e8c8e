import { createServicesWithFakeApi, createSignedInServices, dispatchAndWait, signInTestUser } from '../../test/account';
import { addTestWallet } from '../../test/wallet';
import { createAlertRecord } from '../../dev/fakeApi/alertRoutes';
import { createOrderRecord } from '../../dev/fakeApi/orderRoutes';
import { selectIsSignedIn } from '../slices/accountSlice';
import { selectAlerts } from '../slices/alertsSlice';
import { syncRequested } from '../slices/connectionSlice';
import { wipeStarted } from '../slices/lockSlice';
import { selectOrders } from '../slices/ordersSlice';
import { currencyChanged, selectCurrency } from '../slices/settingsSlice';
import { selectWallets } from '../slices/walletsSlice';
import { clearSession, getSessionToken, signOut } from './accountActions';
import { refreshAlerts } from './alertActions';
import { cancelOrder } from './orderActions';

describe('session', () => {
  test('keeps the session token in the keychain only', async () => {
    const { fakeApi, persistence, platform, store } = await createSignedInServices();
    const { sessionToken } = fakeApi.state.session;

    await persistence.save();

    expect([...platform.secureStorage.items.values()]).toEqual([sessionToken]);
    expect(JSON.stringify([store.getState(), ...platform.storage.items])).not.toContain(sessionToken);
  });

  test('survives a restart', async () => {
    const { fakeApi, persistence, platform } = await createSignedInServices();
    await persistence.save();

    const restartedServices = createServicesWithFakeApi({ fakeApi, platform });
    await restartedServices.persistence.restore();

    await expect(restartedServices.accountApi.fetchAccount()).resolves.toEqual(fakeApi.state.account);
  });

  test('ignores a token that outlived an uninstall', async () => {
    const { platform } = await createSignedInServices();

    const { store } = createServicesWithFakeApi({ platform });

    await expect(store.dispatch(getSessionToken())).resolves.toBeNull();
  });

  test('is revoked on the server by signing out', async () => {
    const { fakeApi, store } = await createSignedInServices();

    await store.dispatch(signOut());

    expect(fakeApi.state.session).toBeNull();
  });

  test('ends on a 401 without touching a wallet', async () => {
    const services = createServicesWithFakeApi();
    const wallet = await addTestWallet(services);
    const vaultItems = new Map(services.platform.secureStorage.items);
    await signInTestUser(services);

    services.fakeApi.state.session = null;
    await dispatchAndWait(services, syncRequested());

    expect(selectIsSignedIn(services.store.getState())).toBe(false);
    expect(selectWallets(services.store.getState())).toEqual([wallet]);
    expect(services.platform.secureStorage.items).toEqual(vaultItems);
  });

  test('is revoked on the server when the vault is wiped', async () => {
    const services = await createSignedInServices();

    await dispatchAndWait(services, wipeStarted());

    expect(services.fakeApi.state.session).toBeNull();
  });

  test('ends when the vault is wiped offline', async () => {
    const services = await createSignedInServices();
    services.fakeApi.isOffline = true;

    await dispatchAndWait(services, wipeStarted());

    expect(selectIsSignedIn(services.store.getState())).toBe(false);
  });

  test('discards a response that arrives after signing out', async () => {
    const { accountApi, store } = await createSignedInServices();
    jest.spyOn(accountApi, 'fetchAlerts').mockImplementation(async () => {
      await store.dispatch(clearSession());
      return [createAlertRecord()];
    });

    await expect(store.dispatch(refreshAlerts())).rejects.toMatchObject({ code: 'signed_out' });

    expect(selectAlerts(store.getState())).toEqual([]);
  });

  test('does not cache an order that the server returns after signing out', async () => {
    const { orderApi, store } = await createSignedInServices();
    jest.spyOn(orderApi, 'cancelOrder').mockImplementation(async id => {
      await store.dispatch(clearSession());
      return createOrderRecord({ id });
    });

    await Promise.allSettled([store.dispatch(cancelOrder('order-1'))]);

    expect(selectOrders(store.getState())).toEqual([]);
  });
});

describe('display currency', () => {
  test('follows a change on another device', async () => {
    const services = await createSignedInServices();
    services.fakeApi.state.account.currency = 'GBP';

    await dispatchAndWait(services, syncRequested());

    expect(selectCurrency(services.store.getState())).toBe('GBP');
  });

  test('uploads a change that was made offline', async () => {
    const services = await createSignedInServices();
    services.fakeApi.isOffline = true;
    await dispatchAndWait(services, currencyChanged('EUR'));

    services.fakeApi.isOffline = false;
    await dispatchAndWait(services, syncRequested());

    expect(services.fakeApi.state.account.currency).toBe('EUR');
  });

  test('keeps a change that was made while the previous one was uploading', async () => {
    const services = await createSignedInServices();

    services.store.dispatch(currencyChanged('EUR'));
    await dispatchAndWait(services, currencyChanged('USD'));

    expect([selectCurrency(services.store.getState()), services.fakeApi.state.account.currency]).toEqual([
      'USD',
      'USD',
    ]);
  });
});
