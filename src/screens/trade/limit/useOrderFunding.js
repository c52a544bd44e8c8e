import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ETHER, WETH } from '../../../ethereum/catalog';
import { calculateRemainder } from '../../../ethereum/fees';
import { useAllowance } from '../../../hooks/useAllowance';
import { useServices } from '../../../hooks/useServices';
import { selectSpendableBalance } from '../../../slices/balancesSlice';
import { selectCommittedAmount } from '../../../slices/ordersSlice';
import { selectPendingTransactions } from '../../../slices/transactionsSlice';
import { selectActiveWallet } from '../../../slices/walletsSlice';

/** Returns the active wallet's `OrderFunding` for `srcToken`. `isChanging` while a wrap or an approval is pending. */
export function useOrderFunding(srcToken) {
  const spender = useServices().config.settlementAddress;
  const soldToken = srcToken === ETHER ? WETH : srcToken;
  const approval = useAllowance(soldToken, spender);
  const balance = useSelector(state => selectSpendableBalance(state, srcToken.address));
  const wethBalance = useSelector(state => selectSpendableBalance(state, WETH.address) ?? 0n);
  const isWrapping = useSelector(state => selectPendingTransactions(state).some(({ kind }) => kind === 'wrap'));
  const committedAmount = useSelector(state =>
    selectCommittedAmount(state, selectActiveWallet(state)?.address, soldToken.address),
  );

  // A fill lowers the allowance too. With the old value, the next order would skip an approval that it needs.
  const [previousCommittedAmount, setPreviousCommittedAmount] = useState(committedAmount);
  if (committedAmount !== previousCommittedAmount) {
    setPreviousCommittedAmount(committedAmount);
    approval.refresh();
  }

  const unusedWeth = srcToken === ETHER ? calculateRemainder(wethBalance, committedAmount) : 0n;
  return {
    ...approval,
    srcToken,
    spender,
    committedAmount,
    unusedWeth,
    sellableAmount: balance === null ? null : balance + unusedWeth,
    isChanging: approval.isChanging || (soldToken === WETH && isWrapping),
  };
}
