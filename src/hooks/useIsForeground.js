import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsForeground() {
  const { appState } = useServices().platform;
  return useSyncExternalStore(appState.subscribe, appState.getCurrent) === 'active';
}
