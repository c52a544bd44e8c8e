import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { wipeVault } from '../../actions/lockActions';
import { Button } from '../../components/Button';
import { ConfirmationField, isConfirmationTyped } from '../../components/ConfirmationField';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectBiometryType, selectIsBiometricsEnabled } from '../../slices/lockSlice';
import { selectWallets } from '../../slices/walletsSlice';
import { getErrorMessage } from '../../utils/errors';
import { BIOMETRY } from './biometry';

const CONFIRMATION_WORD = 'erase';

/** Offers wipe-and-restore, naming the wallets that it would destroy. */
export function ForgotPinScreen({ onBack }) {
  const dispatch = useDispatch();
  const wallets = useSelector(selectWallets);
  const biometry = BIOMETRY[useSelector(selectBiometryType)];
  const isBiometricsEnabled = useSelector(selectIsBiometricsEnabled);
  const [confirmation, setConfirmation] = useState('');
  const wipe = useAsyncAction(() => dispatch(wipeVault()));
  const namesWithoutBackup = wallets.filter(wallet => !wallet.backedUp).map(wallet => wallet.name);

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          variant="danger"
          label="Erase all wallets"
          disabled={!isConfirmationTyped(confirmation, CONFIRMATION_WORD)}
          isLoading={wipe.isRunning}
          onPress={wipe.run}
        />
      }
    >
      <Heading
        title="Forgot your PIN?"
        description="Nobody can reset it. Erase the wallets on this phone, then import each one again from its recovery phrase, file or key. Erasing also signs you out and clears your activity and address book."
      />
      {isBiometricsEnabled && (
        <Notice tone="positive" icon={biometry.icon} title="No need to erase.">
          Go back, unlock with {biometry.name}, then choose Change PIN in Profile.
        </Notice>
      )}
      {namesWithoutBackup.length > 0 ? (
        <Notice tone="negative" icon={ShieldAlert} title={`Not backed up: ${namesWithoutBackup.join(', ')}.`}>
          Erasing loses these funds for good.
        </Notice>
      ) : (
        <Notice icon={ShieldAlert} title="Find your backup first.">
          Without it, erasing loses your funds for good.
        </Notice>
      )}
      <ConfirmationField
        word={CONFIRMATION_WORD}
        value={confirmation}
        error={wipe.error && getErrorMessage(wipe.error)}
        onChangeText={setConfirmation}
      />
    </Screen>
  );
}
