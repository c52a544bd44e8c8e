import { setImmediate } from 'node:timers/promises';
import { createFakeApi } from '../dev/fakeApi/createFakeApi';
import { signIn } from '../src/actions/accountActions';
import { createTestServices } from './services';

export const TEST_EMAIL = 'trader@example.com';

/** Test services whose real HTTP client talks to `services.fakeApi`. */
export function createServicesWithFakeApi({ fakeApi = createFakeApi(), ...options } = {}) {
  const services = createTestServices({ fakeApi, ...options });
  services.httpClient.guest.defaults.adapter = fakeApi.adapter;
  services.httpClient.authenticated.defaults.adapter = fakeApi.adapter;
  return services;
}

/** The fake API answers in microtasks, so every request has completed by the next turn of the event loop. */
function waitForRequests() {
  return setImmediate();
}

export async function signInTestUser({ accountApi, fakeApi, store }) {
  await accountApi.requestSignInCode(TEST_EMAIL);
  await store.dispatch(signIn(TEST_EMAIL, fakeApi.state.signInCode));
  await waitForRequests();
}

export async function createSignedInServices(options) {
  const services = createServicesWithFakeApi(options);
  await signInTestUser(services);
  return services;
}

export async function dispatchAndWait({ store }, action) {
  store.dispatch(action);
  await waitForRequests();
}
