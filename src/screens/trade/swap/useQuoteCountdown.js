import { useEffect, useReducer } from 'react';
import { getRemainingValidityMs } from '../../../ethereum/swapRules';

/** Returns the whole seconds for which `quote` stays valid, and rerenders each time that number changes. */
export function useQuoteCountdown(quote) {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  const remainingMs = quote ? getRemainingValidityMs(quote, Date.now()) : 0;

  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const timer = setTimeout(forceRender, remainingMs % 1000 || 1000);
    return () => clearTimeout(timer);
  });

  return Math.ceil(remainingMs / 1000);
}
