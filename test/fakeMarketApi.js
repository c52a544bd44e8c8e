/* eslint-env jest */
const CHART_INTERVAL_SECONDS = 1800;
const DAY_SECONDS = 86_400;

/** Returns a 1D chart response with one candle for each of `closes`, ending now. A null close leaves a gap. */
export function createTestChart(closes) {
  const endTime = Math.floor(Date.now() / 1000);
  const lastCandleTime = endTime - (endTime % CHART_INTERVAL_SECONDS);
  const candles = closes.flatMap((close, index) => {
    if (close === null) return [];
    const open = closes[index - 1] ?? close;
    const time = lastCandleTime - (closes.length - 1 - index) * CHART_INTERVAL_SECONDS;
    return [{ time, open, high: Math.max(open, close), low: Math.min(open, close), close, volume: 1000 }];
  });
  return {
    interval: '30m',
    intervalSeconds: CHART_INTERVAL_SECONDS,
    intervals: ['5m', '15m', '30m', '1h'],
    startTime: lastCandleTime - DAY_SECONDS,
    endTime: lastCandleTime,
    candles,
  };
}

/** `prices` is the list of `{ priceId, price, change24h }` that `fetchPrices` returns in every currency. */
export function createFakeMarketApi({ prices = [] } = {}) {
  return {
    fetchPrices: jest.fn(async currency => ({ currency, blockNumber: 1, prices })),
    fetchSparklines: jest.fn(async currency => ({ currency, sparklines: {} })),
    fetchChart: jest.fn(async () => createTestChart([])),
    fetchStats: jest.fn(async () => ({
      high24h: null,
      low24h: null,
      volume24h: null,
      high30d: null,
      low30d: null,
      liquidity: null,
    })),
  };
}
