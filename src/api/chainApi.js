/** @typedef {import('./schema').components['schemas']} Schemas */

/** Chain reads and broadcasts. No call carries the session token, so none ties an address to a profile. */
export function createChainApi({ guest }) {
  return {
    /** @returns {Promise<Schemas['Balances']['balances']>} */
    async fetchBalances(address) {
      const { balances } = await guest.get('/chain/balances', { params: { address } });
      return balances;
    },

    /** @returns {Promise<Schemas['Allowances']['allowances']>} */
    async fetchAllowances(owner, spender) {
      const { allowances } = await guest.get('/chain/allowances', { params: { owner, spender } });
      return allowances;
    },

    /** @returns {Promise<Schemas['ChainAccount']>} */
    fetchAccount(address) {
      return guest.get('/chain/account', { params: { address } });
    },

    /** @returns {Promise<Schemas['Fees']>} */
    fetchFees() {
      return guest.get('/chain/fee');
    },

    /** @param {Schemas['EstimateRequest']} call */
    async estimateGas(call) {
      const { gasEstimate } = await guest.post('/chain/estimate', call);
      return gasEstimate;
    },

    /** @returns {Promise<Schemas['Quote']>} */
    fetchQuote({ srcToken, dstToken, srcAmount }) {
      return guest.get('/quote', { params: { srcToken, dstToken, srcAmount } });
    },

    broadcastTransaction(rawTransaction) {
      return guest.post('/chain/broadcast', { rawTransaction });
    },

    /** @returns {Promise<Schemas['TransactionPublic']>} */
    fetchTransaction(hash) {
      return guest.get(`/tx/${hash}`);
    },

    /** @returns {Promise<Schemas['TransferPage']>} */
    fetchTransfers({ address, subscriptionId }, fromBlock) {
      return guest.get('/transfers', { params: { address, subscriptionId, fromBlock } });
    },

    deleteTransfers({ address, subscriptionId }) {
      return guest.delete('/transfers', { params: { address, subscriptionId } });
    },
  };
}

/** Whether a failed broadcast certainly did not reach the pool. After any other error the result is unknown. */
export function isBroadcastRefusal(error) {
  return error.status === 409 || error.status === 422;
}
