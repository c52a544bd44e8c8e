import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { disableBiometrics, enableBiometrics, refreshBiometricsStatus } from '../../../actions/lockActions';
import { ActionError } from '../../../components/ActionError';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useUnlock } from '../../../hooks/useUnlock';
import { Routes } from '../../../navigation/routes';
import { appLocked, selectBiometryType, selectIsBiometricsEnabled } from '../../../slices/lockSlice';
import { selectHasPin } from '../../../slices/walletsSlice';
import { BIOMETRY } from '../../unlock/biometry';

export function SecurityRows() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { appState } = useServices().platform;
  const { requestDataKey } = useUnlock();
  const hasPin = useSelector(selectHasPin);
  const biometry = BIOMETRY[useSelector(selectBiometryType)];
  const isBiometricsEnabled = useSelector(selectIsBiometricsEnabled);

  // The user may have enrolled or removed a fingerprint in the system settings.
  useEffect(
    () => appState.subscribe(state => state === 'active' && dispatch(refreshBiometricsStatus())),
    [appState, dispatch],
  );

  const toggleBiometrics = useAsyncAction(async isOn => {
    if (!isOn) {
      await dispatch(disableBiometrics());
      return;
    }
    const dataKey = await requestDataKey({ reason: `Turn on ${biometry.name}` });
    if (dataKey) {
      await dispatch(enableBiometrics(dataKey));
    }
  });

  return (
    <>
      {biometry && (
        <SettingsRow
          icon={biometry.icon}
          label={biometry.name}
          disabled={!hasPin}
          isOn={isBiometricsEnabled}
          onToggle={toggleBiometrics.run}
        />
      )}
      <ActionError error={toggleBiometrics.error} />
      <SettingsRow
        icon={KeyRound}
        label="Change PIN"
        disabled={!hasPin}
        onPress={() => navigation.navigate(Routes.CHANGE_PIN)}
      />
      <SettingsRow icon={Lock} label="Lock now" disabled={!hasPin} onPress={() => dispatch(appLocked())} />
    </>
  );
}
