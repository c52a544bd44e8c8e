import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { deleteAccount } from '../../../actions/accountActions';
import { ActionError } from '../../../components/ActionError';
import { ConfirmationField, isConfirmationTyped } from '../../../components/ConfirmationField';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SettingsRow } from '../../../components/SettingsRow';
import { showToast } from '../../../components/Toast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

const CONFIRMATION_WORD = 'delete';

export function DeleteAccountRow({ disabled }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteAccount());
    showToast('Account deleted');
  });

  function openDialog() {
    setConfirmationText('');
    deletion.clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsRow icon={Trash} label="Delete account" isDestructive disabled={disabled} onPress={openDialog} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message="This permanently removes your profile, alerts, open orders and order history. Your wallets and funds stay on this phone."
        confirmLabel="Delete permanently"
        isDestructive
        isConfirmDisabled={!isConfirmationTyped(confirmationText, CONFIRMATION_WORD)}
        isLoading={deletion.isRunning}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      >
        <ConfirmationField word={CONFIRMATION_WORD} value={confirmationText} onChangeText={setConfirmationText} />
        <ActionError error={deletion.error} />
      </ConfirmDialog>
    </>
  );
}
