import { createSignedInServices } from '../../test/account';
import { addTestWallet } from '../../test/wallet';
import { signOut } from './accountActions';
import { appStarted } from './appActions';
import { POLL_INTERVAL_MS } from './connectionListeners';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createSignedInServices();
  await addTestWallet(services);
  services.store.dispatch(appStarted());
  services.socket.open();
  services.profileSocket.open();
  await jest.advanceTimersByTimeAsync(0);
  jest.spyOn(services.accountApi, 'fetchAlerts');
});

afterEach(() => jest.clearAllTimers());

test('sends nothing but the session token on the profile socket', () => {
  const token = services.fakeApi.state.session.sessionToken;

  expect(services.profileSocket.send.mock.calls).toEqual([[{ type: 'authenticate', token }]]);
});

test('does not authenticate the socket that carries the wallet subscription', () => {
  const messageTypes = services.socket.send.mock.calls.map(([message]) => message.type);

  expect(new Set(messageTypes)).toEqual(new Set(['subscribe']));
});

test('refetches on an event from the profile socket', () => {
  services.profileSocket.emit([{ type: 'alert' }]);

  expect(services.accountApi.fetchAlerts).toHaveBeenCalledTimes(1);
});

test('does not poll the profile while its socket is open', async () => {
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(services.accountApi.fetchAlerts).not.toHaveBeenCalled();
});

test('polls the profile while only its socket is closed', async () => {
  services.profileSocket.drop();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(services.accountApi.fetchAlerts).toHaveBeenCalledTimes(1);
});

test('closes the profile socket in the background', () => {
  services.platform.appState.emit('background');

  expect(services.profileSocket.disconnect).toHaveBeenCalledTimes(1);
});

test('closes the profile socket on sign-out', async () => {
  await services.store.dispatch(signOut());

  expect(services.profileSocket.disconnect).toHaveBeenCalledTimes(1);
});
