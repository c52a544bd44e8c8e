import { useCallback, useState } from 'react';
import { HighFeeContext } from '../hooks/useSubmitTransaction';
import { Card } from './Card';
import { ConfirmDialog } from './ConfirmDialog';
import { NetworkFeeRow } from './NetworkFeeRow';

/** Owns the dialog that every transaction with an abnormally high fee passes through. */
export function HighFeeProvider({ children }) {
  const [prompt, setPrompt] = useState(null);
  const confirmHighFee = useCallback(request => new Promise(resolve => setPrompt({ request, resolve })), []);

  function closePrompt(isConfirmed) {
    prompt?.resolve(isConfirmed);
    setPrompt(null);
  }

  return (
    <HighFeeContext value={confirmHighFee}>
      {children}
      <ConfirmDialog
        isVisible={prompt !== null}
        title="Unusually high network fee"
        message="This costs much more than a typical transaction. Fees often fall again within hours."
        confirmLabel="Accept the high fee"
        cancelLabel="Not now"
        isDestructive
        onConfirm={() => closePrompt(true)}
        onClose={() => closePrompt(false)}
      >
        <Card variant="filled">
          <NetworkFeeRow label="Expected" feeWei={prompt?.request.feeWei} />
          <NetworkFeeRow label="At most" feeWei={prompt?.request.maxFeeWei} />
        </Card>
      </ConfirmDialog>
    </HighFeeContext>
  );
}
