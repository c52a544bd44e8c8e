import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { usePolledResource } from '../../../hooks/usePolledResource';
import { useServices } from '../../../hooks/useServices';
import { selectIsOffline } from '../../../slices/connectionSlice';

/** Returns the server's minimum order for `srcToken`, refreshed once a block while the screen is focused. */
export function useOrderTerms(srcToken) {
  const { orderApi } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const loadTerms = useCallback(() => orderApi.fetchOrderTerms(srcToken.address), [orderApi, srcToken]);
  const { data, error, reload } = usePolledResource(loadTerms, { isPaused: !isFocused || isOffline });
  return { terms: data, error, reload };
}
