import { useState } from 'react';
import { useDefaultToken } from '../../hooks/useDefaultToken';
import { applyPairParams, createDefaultPair } from './tradePair';

/** Holds Trade's tab and token pair. The pair follows the largest holding until `setPair` or new `params` set it. */
export function useTradeSelection(params) {
  const defaultToken = useDefaultToken();
  const [tab, setTab] = useState('swap');
  const [selectedPair, setPair] = useState(null);
  const [appliedParams, setAppliedParams] = useState();
  const pair = selectedPair ?? createDefaultPair(defaultToken);

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setTab(params.tab ?? 'swap');
    if (params.srcToken || params.dstToken) {
      setPair(applyPairParams(pair, params));
    }
  }

  return { tab, setTab, pair, setPair };
}
