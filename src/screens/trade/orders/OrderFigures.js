import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useSelector } from 'react-redux';
import { DetailRow } from '../../../components/DetailRow';
import { calculateExecutionRate, getOrderPair } from '../../../ethereum/order';
import { createPriceView } from '../../../ethereum/orderPrice';
import { Routes } from '../../../navigation/routes';
import { selectActiveWallet, selectWallets } from '../../../slices/walletsSlice';
import { shortenHex } from '../../../utils/format';
import { formatOrderAmount, formatOrderPrice } from '../../../utils/orderText';
import { DistanceRow } from '../DistanceRow';

/** The rows that matter for the order's status. `onNavigate` runs before another screen opens. */
export function OrderFigures({ order, onNavigate }) {
  const makerWallet = useSelector(state => selectWallets(state).find(wallet => wallet.address === order.maker));
  const isActiveWallet = useSelector(state => selectActiveWallet(state)?.address === order.maker);
  const view = createPriceView(getOrderPair(order));

  return (
    <>
      {!isActiveWallet && <DetailRow label="Wallet" value={makerWallet?.name ?? shortenHex(order.maker)} />}
      <DetailRow label="Target price" value={formatOrderPrice(order.targetRate, view)} />
      {order.status === 'open' && <DistanceRow targetRate={order.targetRate} view={view} />}
      {order.status === 'filled' && <FillRows order={order} view={view} onNavigate={onNavigate} />}
    </>
  );
}

function FillRows({ order, view, onNavigate }) {
  const navigation = useNavigation();

  function openExplorer() {
    onNavigate?.();
    navigation.navigate(Routes.EXPLORER, { hash: order.fillTx });
  }

  return (
    <>
      <DetailRow label="Execution price" value={formatOrderPrice(calculateExecutionRate(order), view)} />
      <DetailRow label="Received" value={formatOrderAmount(order.dstAmount, view.dstToken)} valueColor="positive" />
      <DetailRow label={`Fee (${order.feeBps / 100}%)`} value={formatOrderAmount(order.feeAmount, view.dstToken)} />
      <DetailRow label="Transaction" value={shortenHex(order.fillTx)} icon={ChevronRight} onPress={openExplorer} />
    </>
  );
}
