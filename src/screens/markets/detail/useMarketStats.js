import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { usePolledResource } from '../../../hooks/usePolledResource';
import { useServices } from '../../../hooks/useServices';
import { selectCurrency } from '../../../slices/settingsSlice';

const REFETCH_INTERVAL_MS = 60_000;
const NO_STATS = {};

/** Returns the token's statistics. Every figure is undefined while they are loading or unavailable. */
export function useMarketStats(priceId) {
  const { marketApi } = useServices();
  const currency = useSelector(selectCurrency);
  const load = useCallback(() => marketApi.fetchStats(priceId, currency), [marketApi, priceId, currency]);
  return usePolledResource(load, { intervalMs: REFETCH_INTERVAL_MS }).data ?? NO_STATS;
}
