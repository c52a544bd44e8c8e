import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { removeWallet } from '../../../actions/walletActions';
import { ConfirmationField, isConfirmationTyped } from '../../../components/ConfirmationField';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { OpenOrdersWarning } from '../../../components/OpenOrdersWarning';
import { showToast } from '../../../components/Toast';
import { useUnlock } from '../../../hooks/useUnlock';
import { selectHasPin, selectWallets } from '../../../slices/walletsSlice';
import { getErrorMessage } from '../../../utils/errors';

const CONFIRMATION_WORD = 'remove';
const BACKUP_NAMES = {
  created: 'recovery phrase',
  phrase: 'recovery phrase',
  json: 'keystore file and password',
  key: 'private key',
};

export function RemoveWalletDialog({ wallet, isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestDataKey } = useUnlock();
  const isLastWallet = useSelector(selectWallets).length === 1;
  const hasPin = useSelector(selectHasPin);
  const [confirmation, setConfirmation] = useState('');
  // `needsRestore` is no exception: after a failed read, the key may still be in the keychain.
  const isOnlyCopy = !wallet.backedUp;

  async function handleConfirm() {
    onClose();
    const isAuthorized = !hasPin || (await requestDataKey({ reason: `Remove ${wallet.name}` }));
    if (!isAuthorized) {
      return;
    }
    try {
      await dispatch(removeWallet(wallet.id));
    } catch (error) {
      showToast(getErrorMessage(error), 'negative');
      return;
    }
    showToast('Wallet removed');
    // Without a wallet, the root stack returns to Welcome by itself.
    if (!isLastWallet) {
      navigation.goBack();
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Remove ${wallet.name}?`}
      message={`Its funds stay on Ethereum. You’ll need its ${BACKUP_NAMES[wallet.source]} to reach them again.`}
      confirmLabel="Remove"
      isDestructive
      isConfirmDisabled={isOnlyCopy && !isConfirmationTyped(confirmation, CONFIRMATION_WORD)}
      onConfirm={handleConfirm}
      onClose={onClose}
      onHide={() => setConfirmation('')}
    >
      <OpenOrdersWarning walletAddress={wallet.address} />
      {isOnlyCopy && (
        <>
          <Notice tone="negative" icon={ShieldAlert} title="This wallet isn’t backed up.">
            Removing it loses its funds for good.
          </Notice>
          <ConfirmationField word={CONFIRMATION_WORD} value={confirmation} onChangeText={setConfirmation} />
        </>
      )}
    </ConfirmDialog>
  );
}
