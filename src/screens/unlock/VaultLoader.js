import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadVault } from '../../actions/lockActions';
import { LockArt } from '../../components/art/LockArt';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { selectIsVaultLoaded } from '../../slices/lockSlice';
import { walletsLoaded } from '../../slices/walletsSlice';
import { AppError } from '../../utils/errors';

const KEYCHAIN_FAILURE_MESSAGE =
  'This phone’s secure storage didn’t answer. Nothing was changed. If it keeps happening, restart your phone.';

/** Renders `children` once the keychain has been read, so that a failed read is never mistaken for "no wallet". */
export function VaultLoader({ isForeground, children }) {
  const dispatch = useDispatch();
  const { splash } = useServices().platform;
  const isLoaded = useSelector(selectIsVaultLoaded);
  const load = useAsyncAction(() => dispatch(loadVault()));
  const startLoading = useEffectEvent(load.run);
  const errorMessage = load.error instanceof AppError ? load.error.message : KEYCHAIN_FAILURE_MESSAGE;
  useAnnouncement(load.error && errorMessage);

  // iOS may launch the app for a background fetch while the phone, and so the keychain, is locked.
  useEffect(() => {
    if (isForeground && !isLoaded) {
      startLoading();
    }
  }, [isForeground, isLoaded]);

  useEffect(() => {
    if (isLoaded || load.error) {
      splash.hide();
    }
  }, [isLoaded, load.error, splash]);

  if (isLoaded) {
    return children;
  }
  if (!load.error) {
    return null;
  }

  const { readableWallets } = load.error;
  const footer = readableWallets && (
    <Button
      variant="secondary"
      label="Open the other wallets"
      onPress={() => dispatch(walletsLoaded(readableWallets))}
    />
  );

  return (
    <Screen footer={footer}>
      <StateView
        art={<LockArt />}
        title={readableWallets ? 'Can’t open every wallet' : 'Can’t open your wallets'}
        message={errorMessage}
        action={{ label: 'Retry', onPress: load.run }}
      />
    </Screen>
  );
}
