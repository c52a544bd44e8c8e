import { useCallback } from 'react';
import { usePolledResource } from '../../../hooks/usePolledResource';
import { useServices } from '../../../hooks/useServices';

/** Returns the server's minimum order for `srcToken`, refreshed once a block while the screen is focused. */
export function useOrderTerms(srcToken) {
  const { orderApi } = useServices();
  const loadTerms = useCallback(() => orderApi.fetchOrderTerms(srcToken.address), [orderApi, srcToken]);
  const { data, error, reload } = usePolledResource(loadTerms);
  return { terms: data, error, reload };
}
