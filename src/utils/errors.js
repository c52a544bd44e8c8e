/** An expected failure. `code` is snake_case and `message` is written for the user. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns text that is safe to display. Messages of library errors can quote their arguments, so they are replaced. */
export function getErrorMessage(error) {
  return error instanceof AppError ? error.message : 'Something went wrong. Please try again.';
}

/** Rethrows `error` unless it is an `AppError`, so that a catch block hides no defect. */
export function rethrowUnexpectedError(error) {
  if (!(error instanceof AppError)) throw error;
}
