import { useEffect, useReducer } from 'react';

/** Returns the current time in milliseconds, and re-renders the component every `intervalMs`. */
export function useNow(intervalMs) {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(forceRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return Date.now();
}
