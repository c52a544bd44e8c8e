import { getErrorMessage } from '../utils/errors';
import { Notice } from './Notice';

/** Shows the `error` of a failed action. Renders nothing without one. */
export function ActionError({ error }) {
  return error ? <Notice tone="negative">{getErrorMessage(error)}</Notice> : null;
}
