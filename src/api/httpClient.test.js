import { AxiosError } from 'axios';
import { createHttpClient } from './httpClient';

/** Returns a client whose every request gets `response`, or no response when that is null. */
function createTestClient(response) {
  const callbacks = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const client = createHttpClient({
    apiUrl: 'https://api.koban.test',
    getSessionToken: async () => 'token',
    ...callbacks,
  });
  const adapter = jest.fn(async config => {
    if (response?.status === 200) return response;
    throw new AxiosError('Request failed', undefined, config, undefined, response);
  });
  client.guest.defaults.adapter = adapter;
  client.authenticated.defaults.adapter = adapter;
  return { ...client, ...callbacks, getRequest: () => adapter.mock.calls[0][0] };
}

test('sends the session token on an authenticated request', async () => {
  const client = createTestClient({ status: 200, data: {} });

  await client.authenticated.get('/alerts');

  expect(client.getRequest().headers.Authorization).toBe('Bearer token');
});

test('sends no session token on a guest request', async () => {
  const client = createTestClient({ status: 200, data: {} });

  await client.guest.get('/chain/balances');

  expect(client.getRequest().headers.Authorization).toBeUndefined();
});

test('times out after 10 seconds', async () => {
  const client = createTestClient({ status: 200, data: {} });

  await client.guest.get('/prices');

  expect(client.getRequest().timeout).toBe(10_000);
});

test('rejects a refusal with the code and message of the server', async () => {
  const refusal = { code: 'code_used', message: 'Code already used' };
  const client = createTestClient({ status: 409, data: refusal });

  await expect(client.authenticated.post('/redeem')).rejects.toMatchObject(refusal);
});

test.each([null, { status: 502, data: '<html>' }, { status: 200, data: '<html>' }])(
  'reports the server as unreachable for response %p',
  async response => {
    const client = createTestClient(response);

    await expect(client.guest.get('/prices')).rejects.toMatchObject({ code: 'unreachable' });

    expect(client.onReachabilityChange).toHaveBeenCalledWith(false);
  },
);

test('calls onUnauthorized for status 401', async () => {
  const client = createTestClient({ status: 401, data: { code: 'unauthorized', message: 'Sign in again.' } });

  await expect(client.authenticated.get('/alerts')).rejects.toThrow('Sign in again.');

  expect(client.onUnauthorized).toHaveBeenCalledTimes(1);
});
