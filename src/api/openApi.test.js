import openApi from '../../server/openapi.json';
import { createCrashReport } from '../utils/crashReport';
import { createAccountApi } from './accountApi';
import { createChainApi } from './chainApi';
import { createCrashReportApi } from './crashReportApi';
import { createHttpClient } from './httpClient';
import { createMarketApi } from './marketApi';
import { createOrderApi } from './orderApi';

// The tokens are the names of their security schemes.
const SESSION_TOKEN = 'SessionToken';
const PUSH_TOKEN = 'PushToken';
const SUBSCRIPTION = { address: '0x1', subscriptionId: 'id' };
const ORDER = { maker: '0x1', srcToken: '0x2', dstToken: '0x3', srcAmount: '1', targetRate: '1', nonce: '1' };

/** Each API's factory, with sample arguments for its functions. */
const APIS = [
  [
    createAccountApi,
    {
      requestSignInCode: ['a@example.com'],
      verifySignInCode: [{ email: 'a@example.com', code: '123456', currency: 'USD' }],
      revokeSession: [SESSION_TOKEN],
      updateAccount: [{ currency: 'USD' }],
      setNotificationEmail: [null],
      updateWatchlist: [{ updateId: 'id', tokenAddresses: [], baseTokenAddresses: [] }],
      createAlert: [{ priceId: 'eth', direction: 'above', target: '1', currency: 'USD' }],
      rearmAlert: ['id'],
      deleteAlert: ['id'],
      redeemCode: ['code', '0x1'],
      fetchNotifications: [PUSH_TOKEN],
      acknowledgeNotifications: [PUSH_TOKEN, ['id']],
    },
  ],
  [
    createChainApi,
    {
      fetchBalances: ['0x1'],
      fetchAllowances: ['0x1', '0x2'],
      fetchAccount: ['0x1'],
      estimateGas: [{ from: '0x1', to: '0x2', data: '0x', value: '0' }],
      fetchQuote: [{ srcToken: '0x1', dstToken: '0x2', srcAmount: '1' }],
      broadcastTransaction: ['0x1'],
      fetchTransaction: ['id'],
      fetchTransfers: [SUBSCRIPTION, 0],
      deleteTransfers: [SUBSCRIPTION],
    },
  ],
  [createCrashReportApi, { sendCrashReport: [createCrashReport({ error: new Error(), device: {} })] }],
  [
    createMarketApi,
    {
      fetchPrices: ['USD'],
      fetchSparklines: ['USD'],
      fetchChart: [{ priceId: 'eth', quotePriceId: 'usdc', range: '1D', interval: '1h', currency: 'USD' }],
      fetchStats: ['eth', 'USD'],
    },
  ],
  [
    createOrderApi,
    {
      fetchOrderTerms: ['0x1'],
      createOrder: [{ ...ORDER, expiresAt: '2030-01-01T00:00:00Z', signature: '0x4' }],
      cancelOrder: ['id'],
    },
  ],
];

async function captureRequest(createApi, functionName, parameters) {
  const client = createHttpClient({ getSessionToken: () => SESSION_TOKEN, onReachabilityChange: jest.fn() });
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: {} });
  for (const instance of [client.guest, client.authenticated]) {
    Object.assign(instance.defaults, { adapter, transformRequest: [] });
  }
  await createApi(client)[functionName](...parameters);
  return adapter.mock.calls[0][0];
}

function findOperation({ method, url }) {
  const path = Object.keys(openApi.paths).find(template => template.replace(/{\w+}/, 'id') === url);
  return openApi.paths[path]?.[method];
}

function expectNames(values, { declaredNames, requiredNames }) {
  const names = Object.keys(values ?? {});
  expect(declaredNames).toEqual(expect.arrayContaining(names));
  expect(names).toEqual(expect.arrayContaining(requiredNames));
}

describe.each(APIS)('%p', (createApi, parametersByFunction) => {
  describe.each(Object.keys(createApi({})))('%s', functionName => {
    let request;
    let operation;

    beforeAll(async () => {
      request = await captureRequest(createApi, functionName, parametersByFunction[functionName] ?? []);
      operation = findOperation(request);
    });

    test('sends the query parameters of its operation', () => {
      const parameters = (operation.parameters ?? []).filter(parameter => parameter.in === 'query');

      expectNames(request.params, {
        declaredNames: parameters.map(({ name }) => name),
        requiredNames: parameters.filter(({ required }) => required).map(({ name }) => name),
      });
    });

    test('sends the body properties of its operation', () => {
      const schemaName = operation.requestBody?.content['application/json'].schema.$ref.split('/').pop();
      const { properties = {}, required = [] } = openApi.components.schemas[schemaName] ?? {};

      expectNames(request.data, { declaredNames: Object.keys(properties), requiredNames: required });
    });

    test('sends a token only if its operation takes that one', () => {
      const [schemeName] = Object.keys(operation.security?.[0] ?? {});

      expect(request.headers.Authorization).toBe(schemeName && `Bearer ${schemeName}`);
    });
  });
});
