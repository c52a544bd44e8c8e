import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../slices/connectionSlice';
import { usePolledResource } from './usePolledResource';
import { useServices } from './useServices';

/** Returns the current fee market, refreshed once a block while the screen is focused. */
export function useFees({ isEnabled = true } = {}) {
  const { chainApi } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const { data, error } = usePolledResource(chainApi.fetchFees, { isPaused: !isEnabled || !isFocused || isOffline });
  return { fees: data, error };
}
