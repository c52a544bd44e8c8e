import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { selectPrices } from '../../../slices/pricesSlice';
import { DEFAULT_SORTS, getNextSort, listMarketTokens } from './tokenOrder';

/**
 * Filters and sorts by a snapshot of the prices, so that a tick never moves a row under the user's finger.
 * The snapshot is renewed on focus, on a change of sort and by `refreshOrder`.
 */
export function useMarketTokens(category, query) {
  const store = useStore();
  const [sort, setSort] = useState(DEFAULT_SORTS[category]);
  const [prices, setPrices] = useState(() => selectPrices(store.getState()));
  const tokens = useMemo(() => listMarketTokens({ category, query, sort, prices }), [category, query, sort, prices]);

  const refreshOrder = useCallback(() => setPrices(selectPrices(store.getState())), [store]);
  useFocusEffect(refreshOrder);

  function sortByColumn(column) {
    setSort(getNextSort(sort, column, DEFAULT_SORTS[category]));
    refreshOrder();
  }

  return { tokens, sort, sortByColumn, refreshOrder };
}
