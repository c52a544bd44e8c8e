/** Returns `chart` with a tick of `price` at `time`, in Unix seconds, in its last candle or in a new one. */
export function applyTick(chart, price, time) {
  const { candles, startTime, intervalSeconds } = chart;
  const candleTime = time - ((time - startTime) % intervalSeconds);
  const last = candles.at(-1);

  if (!last || candleTime > last.time) {
    const newCandle = { time: candleTime, open: price, high: price, low: price, close: price, volume: null };
    return { ...chart, candles: [...candles, newCandle] };
  }
  if (price === last.close) return chart;
  const liveCandle = { ...last, high: Math.max(last.high, price), low: Math.min(last.low, price), close: price };
  return { ...chart, candles: [...candles.slice(0, -1), liveCandle] };
}
