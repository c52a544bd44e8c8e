/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations['get_quote']['parameters']['query']} QuoteQuery */
/** @typedef {import('./schema').operations['delete_transfers']['parameters']['query']} Subscription */

/** Chain reads and broadcasts. No call carries the session token. */
export function createChainApi({ guest }) {
  return {
    /** @type {(address: string) => Promise<Schemas['Balances']['balances']>} */
    fetchBalances: async address => {
      const { balances } = await guest.get('/chain/balances', { params: { address } });
      return balances;
    },

    /** @type {(owner: string, spender: string) => Promise<Schemas['Allowances']['allowances']>} */
    fetchAllowances: async (owner, spender) => {
      const { allowances } = await guest.get('/chain/allowances', { params: { owner, spender } });
      return allowances;
    },

    /** @type {(address: string) => Promise<Schemas['ChainAccount']>} */
    fetchAccount: address => guest.get('/chain/account', { params: { address } }),

    /** @type {() => Promise<Schemas['Fees']>} */
    fetchFees: () => guest.get('/chain/fee'),

    /** @type {(call: Schemas['EstimateRequest']) => Promise<Schemas['GasEstimate']['gasEstimate']>} */
    estimateGas: async call => {
      const { gasEstimate } = await guest.post('/chain/estimate', call);
      return gasEstimate;
    },

    /** @type {(query: QuoteQuery) => Promise<Schemas['Quote']>} */
    fetchQuote: ({ srcToken, dstToken, srcAmount }) =>
      guest.get('/quote', { params: { srcToken, dstToken, srcAmount } }),

    /** @type {(rawTransaction: string) => Promise<Schemas['BroadcastResult']>} */
    broadcastTransaction: rawTransaction => guest.post('/chain/broadcast', { rawTransaction }),

    /** @type {(hash: string) => Promise<Schemas['TransactionPublic']>} */
    fetchTransaction: hash => guest.get(`/tx/${hash}`),

    /** @type {(subscription: Subscription, fromBlock: number) => Promise<Schemas['TransferPage']>} */
    fetchTransfers: ({ address, subscriptionId }, fromBlock) =>
      guest.get('/transfers', { params: { address, subscriptionId, fromBlock } }),

    /** @type {(subscription: Subscription) => Promise<void>} */
    deleteTransfers: ({ address, subscriptionId }) =>
      guest.delete('/transfers', { params: { address, subscriptionId } }),
  };
}

/** Whether a failed broadcast certainly did not reach the pool. After any other error the result is unknown. */
export function isBroadcastRefusal(error) {
  return error.status === 409 || error.status === 422;
}
