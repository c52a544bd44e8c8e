import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../../../actions/accountActions';
import { ActionError } from '../../../components/ActionError';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { OpenOrdersWarning } from '../../../components/OpenOrdersWarning';
import { SettingsRow } from '../../../components/SettingsRow';
import { showToast } from '../../../components/Toast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectIsSignedIn } from '../../../slices/accountSlice';

export function SignOutRow() {
  return useSelector(selectIsSignedIn) ? <SignOutControl /> : null;
}

function SignOutControl() {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useAsyncAction(async () => {
    await dispatch(signOut());
    showToast('Signed out');
  });

  return (
    <>
      <SettingsRow icon={LogOut} label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message="Your wallets stay on this phone. You won’t get notifications here until you sign in again."
        confirmLabel="Sign out"
        isLoading={request.isRunning}
        onConfirm={request.run}
        onClose={() => setIsConfirming(false)}
        onHide={request.clearError}
      >
        <OpenOrdersWarning />
        <ActionError error={request.error} />
      </ConfirmDialog>
    </>
  );
}
