import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectHoldings } from '../../slices/portfolioSelectors';
import { applyPairParams, createDefaultPair } from './tradePair';

/** Holds Trade's tab and token pair. The pair starts at the largest holding, and each new `params` object overrides both. */
export function useTradeSelection(params) {
  const largestToken = useSelector(state => selectHoldings(state).find(holding => holding.value > 0)?.token);
  const [tab, setTab] = useState('swap');
  const [selectedPair, setPair] = useState(null);
  const [appliedParams, setAppliedParams] = useState();
  const pair = selectedPair ?? createDefaultPair(largestToken);

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setTab(params.tab ?? 'swap');
    setPair(applyPairParams(pair, params));
  } else if (!selectedPair && largestToken) {
    // From here on, a change of prices or balances must not change the form.
    setPair(pair);
  }

  return { tab, setTab, pair, setPair };
}
