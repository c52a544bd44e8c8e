import { View } from 'react-native';
import { NetworkFeeRow } from '../../../components/NetworkFeeRow';
import { OrderFundingWarning } from '../../../components/OrderFundingWarning';
import { QueueNotice } from '../../../components/QueueNotice';
import { Sheet } from '../../../components/Sheet';
import { StepList } from '../../../components/StepList';
import { getToken } from '../../../ethereum/catalog';
import { getQuoteKind } from '../../../ethereum/swapIntent';
import { formatTokenAmount } from '../../../utils/format';
import { ReviewAmount } from '../ReviewAmount';
import { SigningWalletRow } from '../SigningWalletRow';
import { MinReceivedRow } from './MinReceivedRow';
import { PriceImpactNotice } from './PriceImpactNotice';
import { SwapReviewFooter } from './SwapReviewFooter';
import { useSwapReview } from './useSwapReview';
import { WrapNotice } from './WrapNotice';

/** Visible while `review`, `{ walletId, quote, slippageBps, approvalSteps, fees }`, is not null. */
export function SwapReviewSheet({ review, onChange, onClose, onSubmitted }) {
  const { steps, flow, refresh, remainingFeeWei, remainingStepCount } = useSwapReview(review, onChange);

  return (
    <Sheet
      isVisible={review !== null}
      title={review && `Review ${getQuoteKind(review.quote)}`}
      footer={
        flow.nextStep && (
          <SwapReviewFooter
            key={review.quote.requestedAt}
            quote={review.quote}
            flow={flow}
            refresh={refresh}
            onSubmitted={onSubmitted}
          />
        )
      }
      onClose={onClose}
      onHide={refresh.clearError}
    >
      {review && <ReviewFigures review={review} feeWei={remainingFeeWei} stepCount={remainingStepCount} />}
      {!flow.hasStarted && <QueueNotice />}
      {steps.length > 1 && <StepList steps={steps} statuses={flow.statuses} />}
    </Sheet>
  );
}

function ReviewFigures({ review: { walletId, quote, slippageBps }, feeWei, stepCount }) {
  const dstToken = getToken(quote.dstToken);
  const srcAmount = BigInt(quote.srcAmount);
  const dstAmount = BigInt(quote.dstAmount);
  const isSwap = getQuoteKind(quote) === 'swap';

  return (
    <>
      <ReviewAmount label="You pay" token={getToken(quote.srcToken)} amount={srcAmount} />
      {isSwap ? (
        <ReviewAmount
          label="You receive about"
          token={dstToken}
          amount={dstAmount}
          text={formatTokenAmount(dstAmount, dstToken.decimals)}
        />
      ) : (
        <ReviewAmount label="You receive" token={dstToken} amount={dstAmount} />
      )}
      <PriceImpactNotice quote={quote} />
      <WrapNotice quote={quote} />
      <OrderFundingWarning tokenAddress={quote.srcToken} spentAmount={srcAmount} />
      <View>
        <SigningWalletRow walletId={walletId} />
        {isSwap && <MinReceivedRow quote={quote} slippageBps={slippageBps} />}
        <NetworkFeeRow label={stepCount > 1 ? `Fee for ${stepCount} steps` : 'Network fee'} feeWei={feeWei} />
      </View>
    </>
  );
}
