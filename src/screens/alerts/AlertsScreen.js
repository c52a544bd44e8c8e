import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { BellArt } from '../../components/art/BellArt';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInPrompt } from '../../components/SignInPrompt';
import { ETHER, getToken } from '../../ethereum/catalog';
import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import { selectIsSignedIn } from '../../slices/accountSlice';
import { AlertDetailSheet } from './AlertDetailSheet';
import { AlertList } from './AlertList';
import { DeliveryCard } from './DeliveryCard';
import { NewAlertSheet } from './NewAlertSheet';
import { NotificationWarning } from './NotificationWarning';

const TITLE = 'Price alerts';
const EMPTY_DRAFT = { token: ETHER, direction: 'above', targetText: '' };

/** The parameters `tokenAddress`, `direction` and `target` open the form with those values. */
export function AlertsScreen({ route: { params } }) {
  const isFocused = useIsFocused();
  const isSignedIn = useSelector(selectIsSignedIn);
  const notificationSetting = useNotificationSetting();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [selectedAlertId, setSelectedAlertId] = useState(null);

  useEffect(() => {
    if (params?.tokenAddress) openPrefilledForm(params);
  }, [params]);

  function openPrefilledForm({ tokenAddress, direction = 'above', target = '' }) {
    setDraft({ token: getToken(tokenAddress), direction, targetText: target });
    setIsFormOpen(true);
  }

  async function handleCreated() {
    setIsFormOpen(false);
    setDraft({ ...draft, targetText: '' });
    if (notificationSetting.permission === 'undetermined') await notificationSetting.requestPermission();
  }

  if (!isSignedIn) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <SignInPrompt
          art={<BellArt />}
          title="Sign in to set price alerts"
          message="Koban watches the market and tells you when a token reaches your price."
        />
      </Screen>
    );
  }

  const newAlertButton = <IconButton icon={Plus} size={24} label="New alert" onPress={() => setIsFormOpen(true)} />;
  return (
    <Screen header={<ScreenHeader title={TITLE} right={newAlertButton} />}>
      <OfflineBanner message="Notifications arrive when you reconnect." />
      <NotificationWarning {...notificationSetting} />
      <AlertList onCreate={() => setIsFormOpen(true)} onSelect={setSelectedAlertId} onRetarget={openPrefilledForm} />
      <DeliveryCard />
      <AlertDetailSheet alertId={selectedAlertId} onClose={() => setSelectedAlertId(null)} />
      <NewAlertSheet
        isVisible={isFormOpen && isFocused}
        draft={draft}
        onChange={changes => setDraft({ ...draft, ...changes })}
        onCreated={handleCreated}
        onClose={() => setIsFormOpen(false)}
      />
    </Screen>
  );
}
