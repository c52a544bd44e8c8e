import Signature from 'lucide-react-native/icons/signature';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { DetailRow } from '../../../components/DetailRow';
import { NetworkFeeRow } from '../../../components/NetworkFeeRow';
import { OrderFundingWarning } from '../../../components/OrderFundingWarning';
import { QueueNotice } from '../../../components/QueueNotice';
import { Sheet } from '../../../components/Sheet';
import { StepList } from '../../../components/StepList';
import { calculateMinPayout, getOrderPair, ORDER_FEE_BPS } from '../../../ethereum/order';
import { getPriceTokens } from '../../../ethereum/orderPrice';
import { formatTokenAmount } from '../../../utils/format';
import { formatExactPrice, formatOrderTime } from '../../../utils/orderText';
import { ReviewAmount } from '../ReviewAmount';
import { SigningWalletRow } from '../SigningWalletRow';
import { OrderReviewFooter } from './OrderReviewFooter';
import { useOrderReview } from './useOrderReview';

const SIGN_STEP = { title: 'Sign order', icon: Signature };

/** Visible while `review`, `{ order, walletId, view, funding }`, is not null. */
export function OrderReviewSheet({ review, onClose, onPlaced }) {
  const { steps, flow, placement, isUnlimited, canChangeApproval, setIsUnlimited, resetReview } = useOrderReview(
    review,
    onPlaced,
  );

  return (
    <Sheet
      isVisible={review !== null}
      title="Review order"
      footer={review && <OrderReviewFooter flow={flow} placement={placement} />}
      onClose={onClose}
      onHide={resetReview}
    >
      {review && <ReviewFigures review={review} flow={flow} />}
      {steps.length > 0 && !flow.hasStarted && <QueueNotice />}
      {steps.length > 0 && (
        <StepList steps={[...steps, SIGN_STEP]} statuses={[...flow.statuses, flow.nextStep ? 'upcoming' : 'current']} />
      )}
      {canChangeApproval && (
        <Checkbox
          label="Approve later orders too, so they skip this step"
          isChecked={isUnlimited}
          onChange={setIsUnlimited}
        />
      )}
    </Sheet>
  );
}

function ReviewFigures({ review: { order, walletId, view }, flow }) {
  const { srcToken, dstToken } = getOrderPair(order);
  const { baseToken, quoteToken } = getPriceTokens(view);
  const srcAmount = BigInt(order.srcAmount);
  const minPayout = calculateMinPayout(order);

  return (
    <>
      <ReviewAmount label="You sell" token={srcToken} amount={srcAmount} />
      <ReviewAmount
        label="You receive at least"
        token={dstToken}
        amount={minPayout}
        text={formatTokenAmount(minPayout, dstToken.decimals)}
      />
      <OrderFundingWarning tokenAddress={view.srcToken.address} spentAmount={srcAmount} />
      <View>
        <SigningWalletRow walletId={walletId} />
        <DetailRow
          label="Target price"
          value={`1 ${baseToken.symbol} = ${formatExactPrice(order.targetRate, view)} ${quoteToken.symbol}`}
        />
        <DetailRow label="Expires" value={formatOrderTime(order.expiresAt)} />
        <DetailRow label="Koban fee" value={`${ORDER_FEE_BPS / 100}%, only if it fills`} />
        {flow.nextStep ? (
          <NetworkFeeRow label="Fee for this step" feeWei={flow.request?.feeWei} />
        ) : (
          <DetailRow label="Network fee" value="Paid by Koban" />
        )}
      </View>
    </>
  );
}
