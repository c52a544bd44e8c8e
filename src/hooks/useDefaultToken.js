import { useSelector } from 'react-redux';
import { ETHER } from '../ethereum/catalog';
import { selectHoldings } from '../slices/portfolioSelectors';

function selectTokensByValue(state) {
  return selectHoldings(state)
    .filter(holding => holding.value > 0)
    .map(holding => holding.token);
}

function haveSameTokens(left, right) {
  return left.length === right.length && left.every(token => right.includes(token));
}

/** Returns the token of the largest holding, or ether. A price tick alone never changes the result. */
export function useDefaultToken() {
  return useSelector(selectTokensByValue, haveSameTokens)[0] ?? ETHER;
}
