import Bell from 'lucide-react-native/icons/bell';
import { useSelector } from 'react-redux';
import { ActionError } from '../../../components/ActionError';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import { selectIsSignedIn } from '../../../slices/accountSlice';
import { selectIsOffline } from '../../../slices/connectionSlice';

export function NotificationsRow() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOffline = useSelector(selectIsOffline);
  const { isEnabled, permission, setEnabled } = useNotificationSetting();
  const update = useAsyncAction(setEnabled);
  if (!isSignedIn) return null;

  return (
    <>
      <SettingsRow
        icon={Bell}
        label="Notifications"
        value={isOffline ? 'Offline' : null}
        isOn={isEnabled && permission === 'granted'}
        disabled={isOffline}
        onToggle={update.run}
      />
      <ActionError error={update.error} />
    </>
  );
}
