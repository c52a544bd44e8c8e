import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { PresetButtons } from '../../../components/PresetButtons';
import { ScreenBody } from '../../../components/ScreenBody';
import { Routes } from '../../../navigation/routes';
import { selectActiveWallet } from '../../../slices/walletsSlice';
import { formatTokenAmount } from '../../../utils/format';
import { PairCards } from '../PairCards';
import { QuoteDetails } from './QuoteDetails';
import { SwapFooter } from './SwapFooter';
import { SwapNotices } from './SwapNotices';
import { SwapReviewSheet } from './SwapReviewSheet';
import { useSwapForm } from './useSwapForm';

const PERCENT_OPTIONS = [
  { value: 25, label: '25%' },
  { value: 50, label: '50%' },
  { value: 75, label: '75%' },
  { value: 100, label: 'Max' },
];

export function SwapPanel({ pair, prefill, slippageBps, onChangePair, onEditSlippage }) {
  const navigation = useNavigation();
  const wallet = useSelector(selectActiveWallet);
  const form = useSwapForm(pair, prefill);
  // A copy of what the user confirmed. Only their own Refresh in the review changes it.
  const [review, setReview] = useState(null);
  const { input, quote, plan } = form;
  const outputText = quote ? formatTokenAmount(quote.dstAmount, pair.dstToken.decimals) : '';

  function handleConfirm() {
    Keyboard.dismiss();
    setReview({ walletId: wallet.id, quote, slippageBps, approvalSteps: plan.approvalSteps, fees: form.fees });
  }

  function handleSubmitted(transactionId) {
    setReview(null);
    input.setText('');
    navigation.navigate(Routes.TRANSACTION_DETAIL, { id: transactionId });
  }

  const footer = (
    <SwapFooter
      quote={quote}
      disabledReason={form.disabledReason}
      onConfirm={handleConfirm}
      onRefresh={form.refreshQuote}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <PairCards
        pair={pair}
        onChangePair={onChangePair}
        srcCard={{ label: 'You pay', value: input.text, error: input.error, onChangeText: input.setText }}
        dstCard={{
          label: 'You receive',
          value: outputText,
          amount: quote && BigInt(quote.dstAmount),
          isLoading: form.isQuoteLoading,
        }}
      />
      <PresetButtons options={PERCENT_OPTIONS} disabled={!input.balance} onSelect={input.selectPercent} />
      <SwapNotices form={form} srcToken={pair.srcToken} />
      <QuoteDetails
        quote={quote}
        isLoading={form.isQuoteLoading}
        feeWei={plan?.feeWei}
        slippageBps={slippageBps}
        onEditSlippage={onEditSlippage}
      />
      <SwapReviewSheet
        review={review}
        onChange={setReview}
        onClose={() => setReview(null)}
        onSubmitted={handleSubmitted}
      />
    </ScreenBody>
  );
}
