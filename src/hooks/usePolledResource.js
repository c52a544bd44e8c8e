import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../slices/connectionSlice';

const BLOCK_INTERVAL_MS = 12_000;
const EMPTY_RESULT = { data: null, error: null };

/**
 * Calls the memoized async function `load` after `debounceMs`, and again `intervalMs` after each result.
 * `data` and `error` always belong to the current `load`, and are null while it is null or has no result yet.
 * `lastData` may belong to an earlier `load`. The calls stop, and the last result stays, while `isPaused`, while the
 * screen is not focused and while the app is offline.
 */
export function usePolledResource(load, { intervalMs = BLOCK_INTERVAL_MS, debounceMs = 0, isPaused = false } = {}) {
  const [result, setResult] = useState(EMPTY_RESULT);
  const [reloadCount, incrementReloadCount] = useReducer(count => count + 1, 0);
  const isFocused = useIsFocused();
  const isOffline = useSelector(selectIsOffline);
  const isPolling = !isPaused && isFocused && !isOffline;

  useEffect(() => {
    if (!load || !isPolling) {
      return undefined;
    }
    let isCancelled = false;
    let timer = setTimeout(pollResource, debounceMs);

    async function pollResource() {
      const outcome = await load().then(
        data => ({ data, error: null }),
        error => ({ data: null, error }),
      );
      if (!isCancelled) {
        setResult({ load, ...outcome });
        timer = setTimeout(pollResource, intervalMs);
      }
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [load, intervalMs, debounceMs, isPolling, reloadCount]);

  function reloadResource() {
    setResult(EMPTY_RESULT);
    incrementReloadCount();
  }

  const { data, error } = result.load === load ? result : EMPTY_RESULT;
  return { data, error, lastData: result.data, reload: reloadResource };
}
