import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadVault } from '../../actions/lockActions';
import { LockArt } from '../../components/art/LockArt';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useServices } from '../../hooks/useServices';
import { selectIsVaultLoaded } from '../../slices/lockSlice';
import { AppError } from '../../utils/errors';

const KEYCHAIN_FAILURE_MESSAGE =
  'This phone’s secure storage didn’t answer. Nothing was changed. If it keeps happening, restart your phone.';

/** Renders `children` once the keychain has been read, so that a failed read is never mistaken for "no wallet". */
export function VaultLoader({ children }) {
  const dispatch = useDispatch();
  const { splash } = useServices().platform;
  const isLoaded = useSelector(selectIsVaultLoaded);
  const [error, setError] = useState(null);

  const startLoading = useCallback(() => dispatch(loadVault()).catch(setError), [dispatch]);

  useEffect(() => {
    if (isLoaded || error) {
      splash.hide();
    } else {
      startLoading();
    }
  }, [isLoaded, error, splash, startLoading]);

  if (isLoaded) {
    return children;
  }
  return error && <VaultErrorScreen error={error} onRetry={startLoading} />;
}

function VaultErrorScreen({ error, onRetry }) {
  const { appState } = useServices().platform;

  // iOS may launch the app for a background fetch while the phone, and so the keychain, is locked.
  useEffect(() => appState.subscribe(state => state === 'active' && onRetry()), [appState, onRetry]);

  return (
    <Screen>
      <StateView
        art={<LockArt />}
        title="Can’t open your wallets"
        message={error instanceof AppError ? error.message : KEYCHAIN_FAILURE_MESSAGE}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Screen>
  );
}
