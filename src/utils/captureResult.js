import { rethrowUnexpectedError } from './errors';

/** Calls `compute` and returns `{ value, error }`, so that a form can render an `AppError`. Other errors propagate. */
export function captureResult(compute) {
  try {
    return { value: compute(), error: null };
  } catch (error) {
    rethrowUnexpectedError(error);
    return { value: null, error };
  }
}
