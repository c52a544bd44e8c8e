import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { estimateEtherReserve } from '../../../actions/swapActions';
import { formatAmountInput, validateAmount } from '../../../ethereum/amount';
import { ETHER } from '../../../ethereum/catalog';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectSpendableBalance } from '../../../slices/balancesSlice';
import { getErrorMessage } from '../../../utils/errors';

const SIGNIFICANT_DIGIT_COUNT = 7;

/** Keeps a computed amount short enough to read. */
function roundDown(amount) {
  const digits = amount.toString();
  return BigInt(digits.slice(0, SIGNIFICANT_DIGIT_COUNT).padEnd(digits.length, '0'));
}

/** The amount to pay: typed, chosen as a share of the balance, or taken from the route parameters in `prefill`. */
export function useSwapAmount({ srcToken, dstToken }, prefill) {
  const dispatch = useDispatch();
  const balance = useSelector(state => selectSpendableBalance(state, srcToken.address));
  // Every edit makes a new draft object, which discards the result or the error of an earlier Max.
  const [draft, setDraft] = useState({ text: '', srcToken, dstToken });
  const [draftAtMax, setDraftAtMax] = useState(null);

  if (prefill?.amount && prefill !== draft.prefill) {
    setDraft({ text: formatAmountInput(prefill.amount, srcToken.decimals), srcToken, dstToken, prefill });
  } else if (srcToken !== draft.srcToken || dstToken !== draft.dstToken) {
    setDraft({ ...draft, srcToken, dstToken });
  }

  function setText(text) {
    setDraft({ ...draft, text });
  }

  const maxEtherAction = useAsyncAction(async () => {
    setDraftAtMax(draft);
    const reserveWei = await dispatch(estimateEtherReserve(balance, dstToken));
    // A balance below the reserve is entered whole, so that the form shows the shortfall.
    const text = formatAmountInput(balance > reserveWei ? roundDown(balance - reserveWei) : balance, ETHER.decimals);
    setDraft(currentDraft => (currentDraft === draft ? { ...draft, text } : currentDraft));
  });

  function selectPercent(percent) {
    if (srcToken === ETHER && percent === 100) {
      maxEtherAction.run();
      return;
    }
    const share = percent === 100 ? balance : roundDown((balance * BigInt(percent)) / 100n);
    setText(formatAmountInput(share, srcToken.decimals));
  }

  const { amount, error } = validateAmount(draft.text, srcToken, balance);
  const maxError = maxEtherAction.error && draft === draftAtMax ? getErrorMessage(maxEtherAction.error) : null;
  return { text: draft.text, amount, balance, error: error ?? maxError, setText, selectPercent };
}
