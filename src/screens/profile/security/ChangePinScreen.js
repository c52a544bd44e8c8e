import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../hooks/useServices';
import { useUnlock } from '../../../hooks/useUnlock';
import { selectIsLocked } from '../../../slices/lockSlice';
import { NewPinForm } from '../../unlock/NewPinForm';

export function ChangePinScreen({ navigation }) {
  const { platform, vault } = useServices();
  const { requestDataKey } = useUnlock();
  const isLocked = useSelector(selectIsLocked);
  // Undefined while the prompt is open, and null once it is cancelled.
  const [dataKey, setDataKey] = useState();
  const isCancelled = dataKey === null || isLocked;

  useEffect(() => {
    requestDataKey({ reason: 'Confirm it’s you before choosing a new PIN' }).then(setDataKey);
  }, [requestDataKey]);

  useEffect(() => {
    if (isCancelled) {
      navigation.goBack();
    }
  }, [isCancelled, navigation]);

  async function handleSubmit(pin) {
    await vault.changePin(dataKey, pin);
    platform.haptics.trigger('success');
    showToast('PIN changed');
    navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title="Change PIN" />}>
      {dataKey && <NewPinForm title="Choose a new PIN" onSubmit={handleSubmit} />}
    </Screen>
  );
}
