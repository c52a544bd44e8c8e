import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';
import { ETHER_ADDRESS, WETH } from '../../src/ethereum/catalog';
import { createSignedInServices, signInTestUser, TEST_EMAIL } from '../../test/account';
import { TEST_ADDRESS } from '../../test/wallet';
import { createAlertNotification } from './alertRoutes';
import { ROUTES } from './createFakeApi';
import { createOrderRecord } from './orderRoutes';

const CODE = 'M4TD9XHB7Q2K';

const ajv = addFormats(new Ajv({ strict: false }));

/** Returns how `value` departs from an OpenAPI request body or response. Undeclared properties are errors too. */
function listSchemaErrors(definition, value) {
  const schema = definition?.content?.['application/json'].schema;
  if (!schema) return value === undefined ? [] : ['unexpected body'];

  const closeSchema = ([name, model]) => [name, model.properties ? { ...model, additionalProperties: false } : model];
  const schemas = Object.fromEntries(Object.entries(openApi.components.schemas).map(closeSchema));
  return ajv.validate({ ...schema, components: { schemas } }, value) ? [] : ajv.errors;
}

/** Calls every route through the app's API modules, refusals included, and returns the recorded exchanges. */
async function callEveryRoute() {
  const services = await createSignedInServices();
  const { accountApi, orderApi, fakeApi } = services;
  const { pushToken, sessionToken } = fakeApi.state.session;
  fakeApi.state.codes[CODE] = { kind: 'gift', tokenAddress: ETHER_ADDRESS, amount: '1' };
  fakeApi.state.notifications = [createAlertNotification()];

  await accountApi.updateAccount({ displayName: 'Savings' });
  await accountApi.setNotificationEmail(TEST_EMAIL);
  await accountApi.updateWatchlist({ tokenAddresses: [ETHER_ADDRESS], baseTokenAddresses: [] });
  const [notification] = await accountApi.fetchNotifications(pushToken);
  await accountApi.acknowledgeNotifications(pushToken, [notification.id]);

  const alert = await accountApi.createAlert({ priceId: 'eth', direction: 'above', target: '3000.5', currency: 'USD' });
  await accountApi.fetchAlerts();
  await accountApi.rearmAlert(alert.id);
  await accountApi.deleteAlert(alert.id);

  await Promise.allSettled([CODE, CODE, 'UNKNOWNCODE1'].map(code => accountApi.redeemCode(code, TEST_ADDRESS)));
  await accountApi.fetchRedemptions();

  const { maker, srcToken, dstToken, srcAmount, targetRate, nonce, expiresAt } = createOrderRecord();
  const signature = `0x${'11'.repeat(65)}`;
  const order = await orderApi.createOrder({
    maker,
    srcToken,
    dstToken,
    srcAmount,
    targetRate,
    nonce,
    expiresAt,
    signature,
  });
  await orderApi.fetchOrders();
  await orderApi.fetchOrderTerms(WETH.address);
  await orderApi.cancelOrder(order.id);

  await accountApi.revokeSession(sessionToken);
  await Promise.allSettled([accountApi.fetchAccount()]);
  await signInTestUser(services);
  await accountApi.deleteAccount();
  return fakeApi.exchanges;
}

let exchanges;

beforeAll(async () => {
  exchanges = await callEveryRoute();
});

test.each(Object.keys(ROUTES))('%s conforms to openapi.json', route => {
  const [method, path] = route.split(' ');
  const { requestBody, responses } = openApi.paths[path][method.toLowerCase()];
  const routeExchanges = exchanges.filter(exchange => exchange.route === route);

  const errors = routeExchanges.flatMap(({ body, status, data }) => {
    const response = responses[status < 400 ? status : '4XX'];
    if (!response) return [`undocumented status ${status}`];
    return [...listSchemaErrors(requestBody, body), ...listSchemaErrors(response, data)];
  });

  expect(routeExchanges).not.toEqual([]);
  expect(errors).toEqual([]);
});
