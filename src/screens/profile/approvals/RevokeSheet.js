import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ActionError } from '../../../components/ActionError';
import { NetworkFeeRow } from '../../../components/NetworkFeeRow';
import { OrderFundingWarning } from '../../../components/OrderFundingWarning';
import { QueueNotice } from '../../../components/QueueNotice';
import { Sheet } from '../../../components/Sheet';
import { StepButton } from '../../../components/StepButton';
import { Text } from '../../../components/Text';
import { createApproveIntent } from '../../../ethereum/intents';
import { useServices } from '../../../hooks/useServices';
import { useTransactionSteps } from '../../../hooks/useTransactionSteps';
import { selectActiveWallet } from '../../../slices/walletsSlice';
import { ApprovalRow } from './ApprovalRow';

/** Visible while `approval` is not null. */
export function RevokeSheet({ approval, onClose }) {
  const { settlementAddress } = useServices().config;
  const wallet = useSelector(selectActiveWallet);
  const steps = useMemo(() => (approval ? [createRevokeStep(approval)] : []), [approval]);
  const flow = useTransactionSteps(steps, wallet?.id);

  return (
    <Sheet
      isVisible={approval !== null}
      title="Revoke approval"
      footer={flow.nextStep && <StepButton flow={flow} onSubmitted={onClose} />}
      onClose={onClose}
    >
      {approval && (
        <>
          <ApprovalRow approval={approval} />
          <Text color="textSecondary">
            Your {approval.token.symbol} stays in your wallet. Koban asks for a new approval the next time a trade needs
            it.
          </Text>
          {approval.spender === settlementAddress && (
            <OrderFundingWarning tokenAddress={approval.token.address} isRevoking />
          )}
          <NetworkFeeRow feeWei={flow.request?.feeWei} />
          {!flow.hasStarted && <QueueNotice />}
          <ActionError error={flow.error} />
        </>
      )}
    </Sheet>
  );
}

function createRevokeStep({ token, spender }) {
  return {
    title: `Revoke ${token.symbol}`,
    actionLabel: 'Revoke now',
    intent: createApproveIntent({ token, spender, amount: 0n }),
  };
}
