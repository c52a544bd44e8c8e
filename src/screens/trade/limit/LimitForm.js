import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { DetailRow } from '../../../components/DetailRow';
import { FooterNote } from '../../../components/FooterNote';
import { ScreenBody } from '../../../components/ScreenBody';
import { Text } from '../../../components/Text';
import { calculateMinPayout, createOrder, ORDER_FEE_BPS } from '../../../ethereum/order';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import { selectActiveWallet } from '../../../slices/walletsSlice';
import { formatTokenAmount, MISSING_VALUE } from '../../../utils/format';
import { DistanceRow } from '../DistanceRow';
import { PairCards } from '../PairCards';
import { LimitNotices } from './LimitNotices';
import { OrderReviewSheet } from './OrderReviewSheet';
import { TargetPriceCard } from './TargetPriceCard';
import { EXPIRY_OPTIONS, useLimitForm } from './useLimitForm';
import { WorsePriceNotice } from './WorsePriceNotice';

export function LimitForm({ pair, prefill, onChangePair, onPlaced }) {
  const wallet = useSelector(selectActiveWallet);
  const notificationSetting = useNotificationSetting();
  const form = useLimitForm(pair, prefill);
  // A copy of the form, so that the user signs exactly what the review shows.
  const [review, setReview] = useState(null);
  const { amount: srcAmount, price, expiryDays, funding, terms, disabledReason } = form;
  const { targetRate } = price;
  const minPayout = srcAmount && targetRate && calculateMinPayout({ srcAmount, targetRate });

  function openReview() {
    Keyboard.dismiss();
    const order = createOrder({ maker: wallet.address, pair, srcAmount, targetRate, expiryDays }, Date.now());
    setReview({ order, walletId: wallet.id, view: price.view, funding });
  }

  async function handlePlaced() {
    setReview(null);
    form.clearFields();
    onPlaced();
    if (notificationSetting.permission === 'undetermined') await notificationSetting.requestPermission();
  }

  const footer = (
    <>
      {disabledReason ? (
        <FooterNote>{disabledReason}</FooterNote>
      ) : (
        <FooterNote icon={ShieldCheck}>No deposit. Your {pair.srcToken.symbol} stays in your wallet.</FooterNote>
      )}
      <Button label="Review order" disabled={Boolean(disabledReason)} onPress={openReview} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <PairCards
        pair={pair}
        onChangePair={onChangePair}
        srcCard={{
          label: 'You sell',
          value: form.amountText,
          error: form.amountError,
          onChangeText: form.setAmountText,
          onMaxPress: funding.sellableAmount ? form.selectMaxAmount : undefined,
        }}
        dstCard={{
          label: 'You receive at least',
          value: minPayout ? formatTokenAmount(minPayout, pair.dstToken.decimals) : '',
          caption: `After the ${ORDER_FEE_BPS / 100}% fee`,
        }}
      />
      <TargetPriceCard price={price} />
      {price.isWorseThanMarket && <WorsePriceNotice pair={pair} amount={srcAmount} targetRate={targetRate} />}
      <LimitNotices form={form} />
      <View>
        <View style={styles.expiryRow}>
          <Text color="textSecondary">Expires in</Text>
          <ChipGroup options={EXPIRY_OPTIONS} value={expiryDays} onChange={form.setExpiryDays} />
        </View>
        <DistanceRow targetRate={targetRate} view={price.view} />
        <DetailRow label="Minimum order" value={terms ? `$${terms.minValueUsd}` : MISSING_VALUE} />
      </View>
      <OrderReviewSheet review={review} onClose={() => setReview(null)} onPlaced={handlePlaced} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  expiryRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
