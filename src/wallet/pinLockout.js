export const LOCKOUT_FAILURE_COUNT = 5;
export const WIPE_OFFER_FAILURE_COUNT = 10;
const LOCKOUT_MS = 60_000;
const RECORD_NAME = 'pinFailures';

/**
 * Counts consecutive wrong PINs in the keychain. The fifth and each later one starts a lockout. No timestamp is stored:
 * the lockout runs on the monotonic clock and restarts with the app, so the phone's date has no effect on it.
 */
export function createPinLockout(records) {
  let lockoutStartMs = performance.now();

  /** Resolves to `{ failureCount, remainingMs }`. */
  async function getStatus() {
    const record = await records.readRecord(RECORD_NAME);
    const failureCount = record?.count ?? 0;
    const durationMs = failureCount >= LOCKOUT_FAILURE_COUNT ? LOCKOUT_MS : 0;
    return { failureCount, remainingMs: Math.max(0, lockoutStartMs + durationMs - performance.now()) };
  }

  function resetFailures() {
    return records.removeRecord(RECORD_NAME);
  }

  /**
   * Resolves to the result of `checkPin`, where null means a wrong PIN, or to null during a lockout.
   * The attempt is stored as a failure first, so killing the app during the check gains no extra attempt.
   */
  async function runAttempt(checkPin) {
    const { failureCount, remainingMs } = await getStatus();
    if (remainingMs > 0) {
      return null;
    }
    await records.writeRecord(RECORD_NAME, { count: failureCount + 1 });
    const result = await checkPin();
    if (result === null) {
      lockoutStartMs = performance.now();
    } else {
      await resetFailures();
    }
    return result;
  }

  return { getStatus, resetFailures, runAttempt };
}
