import { useSelector } from 'react-redux';
import { getToken } from '../ethereum/catalog';
import { selectSpendableBalance } from '../slices/balancesSlice';
import { selectCommittedAmount } from '../slices/ordersSlice';
import { selectActiveWallet } from '../slices/walletsSlice';
import { formatOrderAmount } from '../utils/orderText';
import { Notice } from './Notice';

/** Warns if spending `spentAmount` of a token, or revoking its approval, underfunds the active wallet's open orders. */
export function OrderFundingWarning({ tokenAddress, spentAmount, isRevoking = false }) {
  const balance = useSelector(state => selectSpendableBalance(state, tokenAddress));
  const committedAmount = useSelector(state =>
    selectCommittedAmount(state, selectActiveWallet(state)?.address, tokenAddress),
  );

  const isOverspent = Boolean(spentAmount) && balance !== null && balance - spentAmount < committedAmount;
  if (committedAmount === 0n || !(isRevoking || isOverspent)) {
    return null;
  }

  const amountText = formatOrderAmount(committedAmount, getToken(tokenAddress));
  const cause = isRevoking ? 'Without this approval,' : 'This leaves too little, so';
  return (
    <Notice title={`Your open limit orders need ${amountText}.`}>
      {cause} an order may be cancelled when it reaches its price.
    </Notice>
  );
}
