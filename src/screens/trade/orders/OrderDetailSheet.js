import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DetailRow } from '../../../components/DetailRow';
import { FooterNote } from '../../../components/FooterNote';
import { Sheet } from '../../../components/Sheet';
import { calculateMinPayout, getOrderPair, isSignatureLive } from '../../../ethereum/order';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { selectActiveWallet } from '../../../slices/walletsSlice';
import { formatExactAmount } from '../../../utils/format';
import { describeOrder, describeOrderStatus, formatOrderAmount, formatOrderTime } from '../../../utils/orderText';
import { OrderFigures } from './OrderFigures';
import { OrderNotice } from './OrderNotice';

export function OrderDetailSheet({ order, isVisible, onEdit, onCancel, onCancelOnChain, onPlaceAgain, onClose }) {
  const isOffline = useSelector(selectIsOffline);
  // The form and the on-chain cancel sign with the active wallet.
  const isActiveWallet = useSelector(state => selectActiveWallet(state)?.address === order.maker);
  const { srcToken, dstToken } = getOrderPair(order);
  const isOpen = order.status === 'open';

  const footer = (
    <>
      {isOpen && isOffline && <FooterNote>Changing an order needs a connection</FooterNote>}
      {isOpen && (
        <ButtonRow>
          {isActiveWallet && (
            <Button label="Edit" variant="secondary" icon={Pencil} disabled={isOffline} onPress={onEdit} />
          )}
          <Button label="Cancel order" variant="danger" disabled={isOffline} onPress={onCancel} />
        </ButtonRow>
      )}
      {!isOpen && isActiveWallet && <Button label="Place again" variant="secondary" onPress={onPlaceAgain} />}
      {isActiveWallet && !isOffline && isSignatureLive(order, Date.now()) && (
        <Button label="Cancel on chain" variant="text" onPress={onCancelOnChain} />
      )}
    </>
  );

  return (
    <Sheet isVisible={isVisible} title={describeOrder(order)} footer={footer} onClose={onClose}>
      <OrderNotice order={order} />
      <View>
        <DetailRow
          label="Amount"
          value={`${formatExactAmount(order.srcAmount, srcToken.decimals)} ${srcToken.symbol}`}
        />
        {isOpen && (
          <DetailRow label="You receive at least" value={formatOrderAmount(calculateMinPayout(order), dstToken)} />
        )}
        <OrderFigures order={order} onNavigate={onClose} />
        <DetailRow label="Placed" value={formatOrderTime(order.createdAt)} />
        {isOpen ? (
          <DetailRow label="Expires" value={formatOrderTime(order.expiresAt)} />
        ) : (
          <DetailRow label="Status" value={describeOrderStatus(order, Date.now())} />
        )}
      </View>
    </Sheet>
  );
}
