import { usePolledResource } from './usePolledResource';
import { useServices } from './useServices';

/** Returns the current fee market, refreshed once a block while the screen is focused. */
export function useFees({ isEnabled = true } = {}) {
  const { chainApi } = useServices();
  const { data, error } = usePolledResource(chainApi.fetchFees, { isPaused: !isEnabled });
  return { fees: data, error };
}
