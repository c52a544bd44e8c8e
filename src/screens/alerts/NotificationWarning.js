import BellOff from 'lucide-react-native/icons/bell-off';
import { ActionError } from '../../components/ActionError';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Takes the result of `useNotificationSetting`. Renders nothing while notifications can be shown. */
export function NotificationWarning({ isEnabled, permission, setEnabled }) {
  const activation = useAsyncAction(() => setEnabled(true));
  if (permission === null || (isEnabled && permission === 'granted')) return null;

  const action = { label: permission === 'denied' ? 'Open settings' : 'Turn on', onPress: activation.run };
  return (
    <>
      <Notice icon={BellOff} title="Notifications are off." action={action}>
        This phone won’t tell you when an alert triggers.
      </Notice>
      <ActionError error={activation.error} />
    </>
  );
}
