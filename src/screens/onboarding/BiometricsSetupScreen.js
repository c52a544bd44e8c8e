import { ActionError } from '../../components/ActionError';
import { ShieldArt } from '../../components/art/ShieldArt';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BIOMETRY } from '../unlock/biometry';
import { useOnboarding } from './OnboardingContext';
import { StepIndicator } from './StepIndicator';
import { useSaveWallet } from './useSaveWallet';

export function BiometricsSetupScreen({ route }) {
  const { name, icon } = BIOMETRY[route.params.biometryType];
  const { pin } = useOnboarding();
  const { completePinSetup } = useSaveWallet();
  const setup = useAsyncAction(options => completePinSetup(pin, options));

  return (
    <Screen
      header={<ScreenHeader title={<StepIndicator step={3} />} />}
      footer={
        <>
          <ActionError error={setup.error} />
          <Button
            label={`Use ${name}`}
            icon={icon}
            isLoading={setup.isRunning}
            onPress={() => setup.run({ shouldEnableBiometrics: true })}
          />
          <Button
            variant="text"
            label="Not now"
            disabled={setup.isRunning}
            onPress={() => setup.run({ shouldEnableBiometrics: false })}
          />
        </>
      }
    >
      <StateView
        art={<ShieldArt />}
        title={`Turn on ${name}?`}
        message="Open Koban and approve payments without typing. Your PIN will still work."
      />
    </Screen>
  );
}
