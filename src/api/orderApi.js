/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOrderApi({ guest, authenticated }) {
  return {
    /** @type {() => Promise<Schemas['OrderPublic'][]>} */
    fetchOrders: () => authenticated.get('/orders'),

    /** @type {(srcToken: string) => Promise<Schemas['OrderTerms']>} */
    fetchOrderTerms: srcToken => guest.get('/orders/terms', { params: { srcToken } }),

    /**
     * Sending the same order again returns the stored one.
     * @type {(signedOrder: Schemas['OrderCreate']) => Promise<Schemas['OrderPublic']>}
     */
    createOrder: signedOrder => authenticated.post('/orders', signedOrder),

    /** @type {(orderId: Schemas['OrderPublic']['id']) => Promise<Schemas['OrderPublic']>} */
    cancelOrder: orderId => authenticated.delete(`/orders/${orderId}`),
  };
}
