import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../slices/connectionSlice';
import { Button } from './Button';
import { FooterNote } from './FooterNote';

/** Submits the next step of `flow`, the result of `useTransactionSteps`, or retries it after an error. */
export function StepButton({ flow, disabled, onSubmitted }) {
  const isOffline = useSelector(selectIsOffline);

  async function handlePress() {
    const transactionId = await flow.submitNextStep();
    if (transactionId) {
      onSubmitted?.(transactionId);
    }
  }

  if (isOffline) {
    return (
      <>
        <FooterNote>You’re offline. Reconnect to continue.</FooterNote>
        <Button label={flow.nextStep.actionLabel} disabled />
      </>
    );
  }
  if (flow.error) {
    return <Button label="Try again" onPress={flow.retry} />;
  }
  return (
    <Button
      label={flow.nextStep.actionLabel}
      icon={LockKeyhole}
      disabled={disabled}
      isLoading={flow.isBusy}
      onPress={handlePress}
    />
  );
}
