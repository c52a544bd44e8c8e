import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { setEmailNotifications } from '../../actions/accountActions';
import { ActionError } from '../../components/ActionError';
import { Card } from '../../components/Card';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectAccount } from '../../slices/accountSlice';
import { selectIsOffline } from '../../slices/connectionSlice';

export function DeliveryCard() {
  const dispatch = useDispatch();
  const isEmailEnabled = useSelector(state => Boolean(selectAccount(state)?.notificationEmail));
  const isOffline = useSelector(selectIsOffline);
  const update = useAsyncAction(isEnabled => dispatch(setEmailNotifications(isEnabled)));

  return (
    <>
      <Card variant="filled" style={styles.card}>
        <SettingsRow
          icon={Mail}
          label="Also send by email"
          isOn={isEmailEnabled}
          disabled={isOffline}
          onToggle={update.run}
        />
        <Text variant="secondary" color="textSecondary">
          While Koban is closed, your phone decides when to fetch notifications, so they can be late. Email arrives at
          once. We store your email address only while this is on.
        </Text>
      </Card>
      <ActionError error={update.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 'auto', paddingBottom: 14 },
});
