import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { ActionError } from '../../../components/ActionError';
import { Button } from '../../../components/Button';
import { ConfirmationField, isConfirmationTyped } from '../../../components/ConfirmationField';
import { FooterNote } from '../../../components/FooterNote';
import { StepButton } from '../../../components/StepButton';
import { hasSevereImpact } from '../../../ethereum/swapRules';
import { isRevocation } from '../../../utils/transactionText';
import { QuoteCountdown } from './QuoteCountdown';
import { useQuoteCountdown } from './useQuoteCountdown';

const CONFIRMATION_WORD = 'confirm';

function explainApproval(intent) {
  return isRevocation(intent)
    ? 'This token needs its approval set to zero before it can change.'
    : 'Approving lets Uniswap use this amount. Nothing moves yet.';
}

/** The review's next action. Give it a new `key` for each quote, so that a typed confirmation covers only one. */
export function SwapReviewFooter({ quote, flow, refresh, onSubmitted }) {
  const remainingSeconds = useQuoteCountdown(quote);
  const [confirmationText, setConfirmationText] = useState('');
  const isImpactAccepted = !hasSevereImpact(quote) || isConfirmationTyped(confirmationText, CONFIRMATION_WORD);
  const error = refresh.error ?? flow.error;

  function renderAction() {
    if (flow.nextStep.intent.kind === 'approve') {
      return (
        <>
          <FooterNote>{explainApproval(flow.nextStep.intent)}</FooterNote>
          <StepButton flow={flow} />
        </>
      );
    }
    if (flow.isSubmitting) {
      return <StepButton flow={flow} />;
    }
    if (remainingSeconds === 0 || flow.error?.code === 'slippage_exceeded') {
      return (
        <>
          {!error && <QuoteCountdown remainingSeconds={0} />}
          <Button label="Refresh quote" icon={RefreshCw} isLoading={refresh.isRunning} onPress={refresh.run} />
        </>
      );
    }
    return (
      <>
        {hasSevereImpact(quote) && (
          <ConfirmationField word={CONFIRMATION_WORD} value={confirmationText} onChangeText={setConfirmationText} />
        )}
        <QuoteCountdown remainingSeconds={remainingSeconds} />
        <StepButton flow={flow} disabled={!isImpactAccepted} onSubmitted={onSubmitted} />
      </>
    );
  }

  return (
    <>
      <ActionError error={error} />
      {renderAction()}
    </>
  );
}
