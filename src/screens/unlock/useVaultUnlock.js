import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshBiometricsStatus } from '../../actions/lockActions';
import { useServices } from '../../hooks/useServices';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Runs the unlock attempts of one prompt, and calls `onUnlock(dataKey)` on success. */
export function useVaultUnlock(onUnlock) {
  const dispatch = useDispatch();
  const { vault } = useServices();
  const [lockout, setLockout] = useState({ failureCount: 0, remainingMs: 0 });
  const [error, setError] = useState(null);

  const refreshLockout = useCallback(() => vault.getLockoutStatus().then(setLockout, setError), [vault]);

  useEffect(() => {
    refreshLockout();
  }, [refreshLockout]);

  useEffect(() => {
    if (lockout.remainingMs === 0) {
      return undefined;
    }
    const timer = setTimeout(refreshLockout, Math.min(lockout.remainingMs, COUNTDOWN_INTERVAL_MS));
    return () => clearTimeout(timer);
  }, [lockout, error, refreshLockout]);

  /** Resolves to whether the attempt unlocked the vault. */
  async function runAttempt(fetchDataKey) {
    setError(null);
    const dataKey = await fetchDataKey().catch(setError);
    if (!dataKey) {
      await refreshLockout();
      return false;
    }
    onUnlock(dataKey);
    return true;
  }

  function submitPin(pin) {
    return runAttempt(() => vault.unlockWithPin(pin));
  }

  function submitBiometrics(promptTitle) {
    return runAttempt(() => vault.unlockWithBiometrics(promptTitle).finally(() => dispatch(refreshBiometricsStatus())));
  }

  return { lockout, error, submitPin, submitBiometrics };
}
