import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { estimateEtherReserve } from '../../../actions/swapActions';
import { formatAmountInput, validateAmount } from '../../../ethereum/amount';
import { ETHER } from '../../../ethereum/catalog';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectSpendableBalance } from '../../../slices/balancesSlice';
import { getErrorMessage } from '../../../utils/errors';

/** The amount to pay: typed, chosen as a share of the balance, or taken from the route parameters in `prefill`. */
export function useSwapAmount({ srcToken, dstToken }, prefill) {
  const dispatch = useDispatch();
  const balance = useSelector(state => selectSpendableBalance(state, srcToken.address));
  // Every edit makes a new draft object, which lets Max detect one that happened while it waited.
  const [draft, setDraft] = useState({ text: '', srcToken });

  if (prefill?.amount && prefill !== draft.prefill) {
    setDraft({ text: formatAmountInput(prefill.amount, srcToken.decimals), srcToken, prefill });
  } else if (srcToken !== draft.srcToken) {
    setDraft({ ...draft, srcToken });
  }

  function setText(text) {
    maxEtherAction.clearError();
    setDraft({ ...draft, text });
  }

  const maxEtherAction = useAsyncAction(async () => {
    const reserveWei = await dispatch(estimateEtherReserve(balance, dstToken));
    // A balance below the reserve is entered whole, so that the form shows the shortfall.
    const text = formatAmountInput(balance > reserveWei ? balance - reserveWei : balance, ETHER.decimals);
    setDraft(currentDraft => (currentDraft === draft ? { ...draft, text } : currentDraft));
  });

  function selectPercent(percent) {
    if (srcToken === ETHER && percent === 100) {
      maxEtherAction.run();
    } else {
      setText(formatAmountInput((balance * BigInt(percent)) / 100n, srcToken.decimals));
    }
  }

  const { amount, error } = validateAmount(draft.text, srcToken, balance);
  const maxError = maxEtherAction.error && getErrorMessage(maxEtherAction.error);
  return { text: draft.text, amount, balance, error: error ?? maxError, setText, selectPercent };
}
