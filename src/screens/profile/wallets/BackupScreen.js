import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { markWalletBackedUp } from '../../../actions/walletActions';
import { SuccessArt } from '../../../components/art/SuccessArt';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateView } from '../../../components/StateView';
import { useServices } from '../../../hooks/useServices';
import { selectWalletById } from '../../../slices/walletsSlice';
import { PhraseQuizStep } from '../../onboarding/PhraseQuizStep';
import { StepIndicator } from '../../onboarding/StepIndicator';
import { WritePhraseStep } from '../../onboarding/WritePhraseStep';
import { SecretGate } from './SecretGate';

/** The backup that the user skipped while creating the wallet. */
export function BackupScreen({ navigation, route }) {
  const { walletId } = route.params;
  const isBackedUp = useSelector(state => selectWalletById(state, walletId)?.backedUp);

  if (isBackedUp) {
    return (
      <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <StateView
          art={<SuccessArt />}
          title="Your wallet is backed up"
          message="Keep the paper somewhere safe. It restores this wallet on any phone."
        />
      </Screen>
    );
  }

  return (
    <SecretGate walletId={walletId} title="Back up wallet" secretName="recovery phrase">
      {({ phrase }) => <BackupSteps walletId={walletId} phrase={phrase} />}
    </SecretGate>
  );
}

function BackupSteps({ walletId, phrase }) {
  const dispatch = useDispatch();
  const { haptics } = useServices().platform;
  const [step, setStep] = useState(1);
  const header = <ScreenHeader title={<StepIndicator step={step} stepCount={2} />} />;

  // Any way of going back from the quiz shows the words again, without another PIN prompt.
  usePreventRemove(step === 2, () => setStep(1));

  async function handlePass() {
    await dispatch(markWalletBackedUp(walletId));
    haptics.trigger('success');
  }

  if (step === 1) {
    return <WritePhraseStep phrase={phrase} header={header} onContinue={() => setStep(2)} />;
  }
  return <PhraseQuizStep phrase={phrase} header={header} onPass={handlePass} />;
}
