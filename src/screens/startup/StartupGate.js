import { useCallback, useEffect, useState } from 'react';
import { appStarted } from '../../actions/appActions';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';

function reportSaveError() {
  showToast('Koban couldn’t save to this phone. Free up some storage.', 'negative');
}

/** Restores the stored state behind the splash screen, then starts the app and renders `children`. */
export function StartupGate({ children }) {
  const { platform, persistence, store } = useServices();
  const [isRestored, setIsRestored] = useState(false);
  const [error, setError] = useState(null);

  const restoreState = useCallback(async () => {
    try {
      await persistence.restore();
      setIsRestored(true);
    } catch (restoreError) {
      setError(restoreError);
      platform.splash.hide();
    }
  }, [persistence, platform]);

  useEffect(() => {
    restoreState();
  }, [restoreState]);

  useEffect(() => {
    if (!isRestored) return undefined;
    const stopAutoSave = persistence.startAutoSave(reportSaveError);
    const unsubscribe = platform.appState.subscribe(() => persistence.save().catch(reportSaveError));
    store.dispatch(appStarted());
    return () => {
      stopAutoSave();
      unsubscribe();
    };
  }, [isRestored, persistence, platform, store]);

  if (isRestored) return children;
  if (!error) return null;
  return (
    <Screen>
      <ErrorState title="Koban couldn’t read its data" error={error} onRetry={restoreState} />
    </Screen>
  );
}
