import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { formatAmountInput, validateAmount } from '../../ethereum/amount';
import { ETHER } from '../../ethereum/catalog';
import { calculateRemainder } from '../../ethereum/fees';
import { parseRecipient } from '../../ethereum/recipient';
import { getFeeFields } from '../../ethereum/transactionRequest';
import { useServices } from '../../hooks/useServices';
import { selectSpendableBalance } from '../../slices/balancesSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectActiveWallet } from '../../slices/walletsSlice';
import { captureResult } from '../../utils/captureResult';
import { useSendEstimate } from './useSendEstimate';

const ESTIMATE_DEBOUNCE_MS = 300;

/** Derives the parsed values, the errors and the fee estimate of the Send form from its `fields`. */
export function useSendValidation({ token, recipientText, amountText, isMax, speed }) {
  const { settlementAddress } = useServices().config;
  const walletAddress = useSelector(state => selectActiveWallet(state)?.address);
  const balance = useSelector(state => selectSpendableBalance(state, token.address));
  const isOffline = useSelector(selectIsOffline);

  const { value: recipient, error: recipientError } = useMemo(
    () => captureResult(() => (recipientText ? parseRecipient(recipientText, settlementAddress) : null)),
    [recipientText, settlementAddress],
  );
  const { amount, error: amountError } = isMax
    ? validateMax(token, balance)
    : validateAmount(amountText, token, balance);
  const validAmount = amountError ? null : amount;
  const isComplete = Boolean(recipient && validAmount);

  // Until the form is complete, the fees shown are those of a transfer to the wallet itself.
  const estimate = useSendEstimate(
    { token, recipient: recipient ?? walletAddress, amount: validAmount ?? 0n, isMax, speed },
    { debounceMs: ESTIMATE_DEBOUNCE_MS },
  );
  const isShortOfEther = Boolean(validAmount) && estimate.error?.code === 'insufficient_funds';

  function getDisabledReason() {
    if (isOffline) return 'Reconnect to send';
    if (!recipient) return recipientText ? 'Check the address' : 'Enter an address';
    if (!validAmount) return amountError ? 'Check the amount' : 'Enter an amount greater than 0';
    if (estimate.error) return 'This transfer can’t be sent yet';
    return estimate.request ? null : 'Estimating the network fee…';
  }

  return {
    recipient,
    recipientError: recipientError?.message,
    recipientType: recipient ? estimate.recipientType : undefined,
    balance,
    amount: validAmount,
    amountError,
    maxAmountText: formatMaxAmount(token, balance, estimate.lastEstimate, speed),
    feeEstimate: estimate.lastEstimate,
    isFeeLoading: !estimate.lastEstimate && !estimate.error && !isOffline,
    estimateError: !isOffline && (isComplete || isShortOfEther) ? estimate.error : null,
    reloadEstimate: estimate.reload,
    disabledReason: getDisabledReason(),
  };
}

function validateMax(token, balance) {
  return { amount: balance, error: balance === 0n ? `You have no ${token.symbol} to send` : null };
}

function formatMaxAmount(token, balance, estimate, speed) {
  const reservedAmount = token === ETHER ? estimate && getFeeFields(estimate, speed).maxFeeWei : 0n;
  if (balance === null || reservedAmount === null) {
    return '';
  }
  return formatAmountInput(calculateRemainder(balance, reservedAmount), token.decimals);
}
