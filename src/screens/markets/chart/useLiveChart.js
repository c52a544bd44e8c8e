import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { usePolledResource } from '../../../hooks/usePolledResource';
import { useServices } from '../../../hooks/useServices';
import { selectChartInterval, selectChartRange } from '../../../slices/chartSlice';
import { selectPricesFetchedAt, selectRate } from '../../../slices/pricesSlice';
import { selectCurrency } from '../../../slices/settingsSlice';
import { applyTick } from './liveCandle';

// Ticks move the last candle at once. A refetch adds its volume, and drops ticks of reorganized blocks.
const REFETCH_INTERVAL_MS = 30_000;

/** Returns the chart of `priceId` in the display currency, or in `quotePriceId`. It survives a failed refetch. */
export function useLiveChart(priceId, quotePriceId) {
  const { marketApi } = useServices();
  const currency = useSelector(selectCurrency);
  const range = useSelector(selectChartRange);
  const interval = useSelector(selectChartInterval);
  const price = useSelector(state => selectRate(state, priceId, quotePriceId));
  const priceReceivedAt = useSelector(selectPricesFetchedAt);

  const load = useCallback(async () => {
    const requestedAt = Date.now();
    return { ...(await marketApi.fetchChart({ priceId, quotePriceId, range, interval, currency })), requestedAt };
  }, [marketApi, priceId, quotePriceId, range, interval, currency]);
  const { data, error, reload } = usePolledResource(load, { intervalMs: REFETCH_INTERVAL_MS });
  const [live, setLive] = useState({ load: null, chart: null });

  useEffect(() => {
    if (data) setLive({ load, chart: data });
  }, [load, data]);

  useEffect(() => {
    setLive(current => {
      const { chart } = current;
      if (!chart || price === undefined || priceReceivedAt < chart.requestedAt) return current;
      // Counted from the server's time, because the device's clock may be wrong.
      const time = chart.endTime + Math.floor((priceReceivedAt - chart.requestedAt) / 1000);
      return { ...current, chart: applyTick(chart, price, time) };
    });
  }, [data, price, priceReceivedAt]);

  return { chart: live.load === load ? live.chart : null, error, reload };
}
