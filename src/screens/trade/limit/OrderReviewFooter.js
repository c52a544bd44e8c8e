import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useSelector } from 'react-redux';
import { ActionError } from '../../../components/ActionError';
import { Button } from '../../../components/Button';
import { FooterNote } from '../../../components/FooterNote';
import { Notice } from '../../../components/Notice';
import { StepButton } from '../../../components/StepButton';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { isRevocation } from '../../../utils/transactionText';

function explainStep(step) {
  if (!step) return 'Signing is free and moves nothing.';
  if (step.intent.kind === 'wrap') {
    return 'Orders sell WETH, the token form of ETH. It stays in your wallet, and swaps back one to one.';
  }
  if (isRevocation(step.intent)) {
    return 'This token needs its approval set to zero before it can change. Finish both steps, so that your other orders stay covered.';
  }
  return 'An approval moves no tokens. Koban’s contract can use it only for orders that you sign.';
}

/** The review's next action: a step of `flow`, or `placement` once every step is confirmed. */
export function OrderReviewFooter({ flow, placement }) {
  const isOffline = useSelector(selectIsOffline);

  return (
    <>
      {placement.error?.code === 'unreachable' ? (
        <Notice tone="negative">
          Koban didn’t answer, so this order may already be open. Signing it again here can’t place it twice.
        </Notice>
      ) : (
        <ActionError error={placement.error ?? flow.error} />
      )}
      <FooterNote>{isOffline ? 'Limit orders need a connection' : explainStep(flow.nextStep)}</FooterNote>
      {flow.nextStep ? (
        <StepButton flow={flow} disabled={isOffline} />
      ) : (
        <Button
          label="Sign order"
          icon={LockKeyhole}
          disabled={isOffline}
          isLoading={placement.isRunning}
          onPress={placement.run}
        />
      )}
    </>
  );
}
