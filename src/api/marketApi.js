/** @typedef {import('./schema').components['schemas']} Schemas */

export function createMarketApi({ guest }) {
  return {
    /** @returns {Promise<Schemas['PricesPublic']>} */
    fetchPrices(currency) {
      return guest.get('/prices', { params: { currency } });
    },

    /** @returns {Promise<Schemas['SparklinesPublic']>} */
    fetchSparklines(currency) {
      return guest.get('/sparklines', { params: { currency } });
    },

    /**
     * With `quotePriceId`, prices are in that token instead of `currency`.
     * @returns {Promise<Schemas['ChartPublic']>}
     */
    fetchChart({ priceId, quotePriceId, range, interval, currency }) {
      return guest.get('/chart', { params: { priceId, quotePriceId, range, interval, currency } });
    },

    /** @returns {Promise<Schemas['MarketStatsPublic']>} */
    fetchStats(priceId, currency) {
      return guest.get('/stats', { params: { priceId, currency } });
    },
  };
}
