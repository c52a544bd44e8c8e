import { useCallback, useEffect, useState } from 'react';
import { formatAmountInput } from '../../ethereum/amount';
import { getToken } from '../../ethereum/catalog';
import { resolvePayment } from '../../ethereum/payment';
import { isPaymentUri } from '../../ethereum/paymentUri';
import { useDefaultToken } from '../../hooks/useDefaultToken';
import { useServices } from '../../hooks/useServices';
import { captureResult } from '../../utils/captureResult';

const INITIAL_FIELDS = {
  recipientText: '',
  amountText: '',
  isMax: false,
  speed: 'normal',
  paymentError: null,
};

function applyPayment(fields, { recipient, tokenAddress, amount }) {
  const token = tokenAddress ? getToken(tokenAddress) : fields.token;
  return {
    ...fields,
    // A request must not turn an amount that was entered for one token into an amount of another.
    ...(token !== fields.token && { token, amountText: '', isMax: false }),
    ...(recipient && { recipientText: recipient }),
    ...(amount && { amountText: formatAmountInput(amount, token.decimals), isMax: false }),
    paymentError: null,
  };
}

/** Holds what the user entered on Send. `params` prefills it, from a `paymentUri` or from single values. */
export function useSendFields(params) {
  const { chainId } = useServices().config;
  const defaultToken = useDefaultToken();
  const [fields, setFields] = useState({ ...INITIAL_FIELDS, token: defaultToken });

  const applyPaymentUri = useCallback(
    uri => {
      const { value: payment, error } = captureResult(() => resolvePayment(uri, chainId));
      setFields(current => (error ? { ...current, paymentError: error.message } : applyPayment(current, payment)));
    },
    [chainId],
  );

  useEffect(() => {
    if (params?.paymentUri) {
      applyPaymentUri(params.paymentUri);
    } else if (params) {
      setFields(current => applyPayment(current, params));
    }
  }, [applyPaymentUri, params]);

  function updateFields(changes) {
    setFields(current => ({ ...current, ...changes }));
  }

  function setRecipientText(recipientText) {
    if (isPaymentUri(recipientText)) {
      applyPaymentUri(recipientText);
    } else {
      updateFields({ recipientText, paymentError: null });
    }
  }

  return {
    ...fields,
    setRecipientText,
    setToken: token => updateFields({ token, isMax: fields.isMax && token === fields.token }),
    setAmountText: amountText => updateFields({ amountText, isMax: false }),
    setSpeed: speed => updateFields({ speed }),
    selectMax: () => updateFields({ amountText: '', isMax: true }),
  };
}
