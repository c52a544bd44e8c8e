import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { appLocked } from '../../slices/lockSlice';
import { selectHasPin } from '../../slices/walletsSlice';

const AUTO_LOCK_MS = 60_000;

function readClocks() {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** The monotonic clock may stop while the phone sleeps and the wall clock can be set, so either one locks. */
function isLockDue(start) {
  const now = readClocks();
  const wallElapsedMs = now.wallMs - start.wallMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, now.monotonicMs - start.monotonicMs) >= AUTO_LOCK_MS;
}

/** Locks the app when it returns after a minute in the background. */
export function useAutoLock() {
  const { platform, store } = useServices();

  useEffect(() => {
    let backgroundStart = null;

    function lockApp() {
      if (selectHasPin(store.getState())) {
        store.dispatch(appLocked());
      }
    }

    function handleAppState(appState) {
      if (appState !== 'active') {
        backgroundStart ??= readClocks();
      } else if (backgroundStart) {
        if (isLockDue(backgroundStart)) {
          lockApp();
        }
        backgroundStart = null;
      }
    }

    handleAppState(platform.appState.getCurrent());
    const unsubscribe = platform.appState.subscribe(handleAppState);
    return () => {
      unsubscribe();
      // Android can destroy the activity and keep the process, whose store the next launch then reuses.
      lockApp();
    };
  }, [platform, store]);
}
