/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations['get_chart']['parameters']['query']} ChartQuery */

export function createMarketApi({ guest }) {
  return {
    /** @type {(currency: Schemas['Currency']) => Promise<Schemas['PricesPublic']>} */
    fetchPrices: currency => guest.get('/prices', { params: { currency } }),

    /** @type {(currency: Schemas['Currency']) => Promise<Schemas['SparklinesPublic']>} */
    fetchSparklines: currency => guest.get('/sparklines', { params: { currency } }),

    /**
     * With `quotePriceId`, prices are in that token instead of `currency`.
     * @type {(query: ChartQuery) => Promise<Schemas['ChartPublic']>}
     */
    fetchChart: query => guest.get('/chart', { params: query }),

    /** @type {(priceId: string, currency: Schemas['Currency']) => Promise<Schemas['MarketStatsPublic']>} */
    fetchStats: (priceId, currency) => guest.get('/stats', { params: { priceId, currency } }),
  };
}
