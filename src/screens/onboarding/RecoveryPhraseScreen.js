import { ScreenHeader } from '../../components/ScreenHeader';
import { Routes } from '../../navigation/routes';
import { useOnboarding } from './OnboardingContext';
import { SkipBackupButton } from './SkipBackupButton';
import { StepIndicator } from './StepIndicator';
import { WritePhraseStep } from './WritePhraseStep';

export function RecoveryPhraseScreen({ navigation }) {
  const { newPhrase } = useOnboarding();

  return (
    <WritePhraseStep
      phrase={newPhrase}
      header={<ScreenHeader title={<StepIndicator step={1} />} />}
      onContinue={() => navigation.navigate(Routes.PHRASE_QUIZ)}
    >
      <SkipBackupButton />
    </WritePhraseStep>
  );
}
