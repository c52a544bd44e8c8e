import { useSelector } from 'react-redux';
import { selectOpenOrders } from '../slices/ordersSlice';
import { Notice } from './Notice';

/** Warns that the profile's open orders, or only those of `walletAddress`, outlive a sign-out or a wallet's removal. */
export function OpenOrdersWarning({ walletAddress }) {
  const openOrders = useSelector(selectOpenOrders);
  const orderCount = openOrders.filter(order => !walletAddress || order.maker === walletAddress).length;

  if (orderCount === 0) {
    return null;
  }
  return orderCount === 1 ? (
    <Notice title="Your open limit order can still fill.">To stop it, cancel it in Trade first.</Notice>
  ) : (
    <Notice title={`Your ${orderCount} open limit orders can still fill.`}>
      To stop them, cancel them in Trade first.
    </Notice>
  );
}
