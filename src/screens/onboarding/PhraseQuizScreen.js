import { ScreenHeader } from '../../components/ScreenHeader';
import { useOnboarding } from './OnboardingContext';
import { PhraseQuizStep } from './PhraseQuizStep';
import { SkipBackupButton } from './SkipBackupButton';
import { StepIndicator } from './StepIndicator';
import { useSaveWallet } from './useSaveWallet';

export function PhraseQuizScreen() {
  const { newPhrase } = useOnboarding();
  const { saveCreatedWallet } = useSaveWallet();

  return (
    <PhraseQuizStep
      phrase={newPhrase}
      header={<ScreenHeader title={<StepIndicator step={2} />} />}
      onPass={() => saveCreatedWallet({ backedUp: true })}
    >
      <SkipBackupButton />
    </PhraseQuizStep>
  );
}
