import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Routes } from '../../navigation/routes';
import { selectBiometryType } from '../../slices/lockSlice';
import { NewPinForm } from '../unlock/NewPinForm';
import { useOnboarding } from './OnboardingContext';
import { StepIndicator } from './StepIndicator';
import { useSaveWallet } from './useSaveWallet';

export function PinSetupScreen({ navigation }) {
  const biometryType = useSelector(selectBiometryType);
  const { setPin } = useOnboarding();
  const { completePinSetup } = useSaveWallet();

  async function handleSubmit(pin) {
    if (biometryType) {
      setPin(pin);
      navigation.replace(Routes.BIOMETRICS_SETUP, { biometryType });
    } else {
      await completePinSetup(pin, { shouldEnableBiometrics: false });
    }
  }

  return (
    <Screen header={<ScreenHeader title={<StepIndicator step={3} />} />}>
      <NewPinForm title="Choose a PIN" onSubmit={handleSubmit} />
    </Screen>
  );
}
