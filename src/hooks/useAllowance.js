import { MaxUint256 } from 'ethers';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ETHER_ADDRESS } from '../ethereum/catalog';
import { selectPendingTransactions } from '../slices/transactionsSlice';
import { selectActiveWallet } from '../slices/walletsSlice';
import { usePolledResource } from './usePolledResource';
import { useServices } from './useServices';

/** Whether a pending transaction of the active wallet is about to set or spend the allowance. */
export function useIsAllowanceChanging(token, spender) {
  return useSelector(state =>
    selectPendingTransactions(state).some(({ fromToken, to }) => fromToken === token.address && to === spender),
  );
}

/** Returns how much of `token` the active wallet lets `spender` take: null while it loads, and while `isChanging`. */
export function useAllowance(token, spender) {
  const { chainApi } = useServices();
  const owner = useSelector(state => selectActiveWallet(state)?.address);
  const isEther = token.address === ETHER_ADDRESS;
  const isChanging = useIsAllowanceChanging(token, spender) && !isEther;

  const loadAllowance = useMemo(() => {
    if (isEther || isChanging) {
      return null;
    }
    return async () => BigInt((await chainApi.fetchAllowances(owner, spender))[token.address]);
  }, [chainApi, owner, spender, token, isEther, isChanging]);
  const { data, error, reload } = usePolledResource(loadAllowance);

  return { allowance: isEther ? MaxUint256 : data, isChanging, error, refresh: reload };
}
