import { useEffect, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchQuote } from '../../../actions/swapActions';
import { selectIsOffline } from '../../../slices/connectionSlice';

const TYPING_DEBOUNCE_MS = 200;

/**
 * Quotes the memoized `request`, or nothing while it is null. `quote` and `error` always belong to the current request.
 * A quote is replaced only by `refresh` or on reconnecting, so figures do not change while the user reads them.
 */
export function useQuote(request) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [result, setResult] = useState({});
  const [refreshCount, refresh] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!request || isOffline) {
      return undefined;
    }
    let isStale = false;
    const timer = setTimeout(async () => {
      const outcome = await dispatch(fetchQuote(request)).then(
        quote => ({ quote }),
        error => ({ error }),
      );
      if (!isStale) {
        setResult({ request, refreshCount, ...outcome });
      }
    }, TYPING_DEBOUNCE_MS);

    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [dispatch, request, refreshCount, isOffline]);

  const isAnswered = !isOffline && result.request === request && result.refreshCount === refreshCount;
  const { quote = null, error = null } = isAnswered ? result : {};
  return { quote, error, isLoading: Boolean(request) && !isOffline && !isAnswered, refresh };
}
