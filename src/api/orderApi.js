/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOrderApi({ guest, authenticated }) {
  return {
    /** @returns {Promise<Schemas['OrderPublic'][]>} */
    fetchOrders() {
      return authenticated.get('/orders');
    },

    /** @returns {Promise<Schemas['OrderTerms']>} */
    fetchOrderTerms(srcToken) {
      return guest.get('/orders/terms', { params: { srcToken } });
    },

    /**
     * Sending the same order again returns the stored one.
     * @param {Schemas['OrderCreate']} signedOrder
     * @returns {Promise<Schemas['OrderPublic']>}
     */
    createOrder(signedOrder) {
      return authenticated.post('/orders', signedOrder);
    },

    /** @returns {Promise<Schemas['OrderPublic']>} */
    cancelOrder(orderId) {
      return authenticated.delete(`/orders/${orderId}`);
    },
  };
}
