import { useRef, useState } from 'react';
import { useServices } from './useServices';

/** Tracks the async function `action`. `run` ignores calls while it is running and stores a rejection in `error`. */
export function useAsyncAction(action) {
  const { haptics } = useServices().platform;
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...args) {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      return await action(...args);
    } catch (actionError) {
      haptics.trigger('error');
      setError(actionError);
      return undefined;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning, error, clearError: () => setError(null) };
}
