import Ajv from 'ajv/dist/2020';
import openApi from '../server/openapi.json';
import { createTransactionFixture, USDC } from './transactions';
import { TEST_ADDRESS } from './wallet';

const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(openApi, 'api');

test.each([
  ['Fees', chainApi => chainApi.fetchFees()],
  ['ChainAccount', chainApi => chainApi.fetchAccount(TEST_ADDRESS)],
  ['TransactionPublic', (chainApi, hash) => chainApi.fetchTransaction(hash)],
  ['TransferPage', chainApi => chainApi.fetchTransfers({ address: TEST_ADDRESS }, 0)],
])('answers with the server’s %s schema', async (schemaName, fetchResponse) => {
  const { chainApi, submitSend } = await createTransactionFixture();
  const hash = await submitSend({ token: USDC });
  chainApi.mineBlock();

  ajv.validate(`api#/components/schemas/${schemaName}`, await fetchResponse(chainApi, hash));

  expect(ajv.errors).toBeNull();
});
