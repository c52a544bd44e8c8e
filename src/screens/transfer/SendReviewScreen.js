import { CommonActions } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionError } from '../../components/ActionError';
import { AddressText } from '../../components/AddressText';
import { AmountHeadline } from '../../components/AmountHeadline';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { FooterNote } from '../../components/FooterNote';
import { NetworkFeeRow } from '../../components/NetworkFeeRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { OrderFundingWarning } from '../../components/OrderFundingWarning';
import { QueueNotice } from '../../components/QueueNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { Text } from '../../components/Text';
import { TokenLogo } from '../../components/TokenLogo';
import { ETHER, getToken } from '../../ethereum/catalog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFiatValue } from '../../hooks/useFiatValue';
import { useSubmitTransaction } from '../../hooks/useSubmitTransaction';
import { Routes } from '../../navigation/routes';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectAddressNames } from '../../slices/recipientSelectors';
import { selectActiveWallet } from '../../slices/walletsSlice';
import { spacing } from '../../theme/metrics';
import { textVariants } from '../../theme/typography';
import { formatExactAmountWithSymbol } from '../../utils/transactionText';
import { EstimateError } from './EstimateError';
import { FEE_SPEEDS } from './feeSpeeds';
import { RecipientWarning } from './RecipientWarning';
import { useSendEstimate } from './useSendEstimate';

const SEND_ROUTES = [Routes.SEND, Routes.SEND_REVIEW];

export function SendReviewScreen({ navigation, route }) {
  const { tokenAddress, recipient, amount, isMax, speed } = route.params;
  const token = getToken(tokenAddress);
  const walletName = useSelector(state => selectActiveWallet(state)?.name);
  const recipientName = useSelector(state => selectAddressNames(state).get(recipient));
  const isOffline = useSelector(selectIsOffline);
  const submitRequest = useSubmitTransaction();
  const submission = useAsyncAction(sendTransfer);
  const { request, error, recipientType, reload } = useSendEstimate(
    { token, recipient, amount: BigInt(amount), isMax, speed },
    { isPaused: submission.isRunning },
  );

  const dependsOnFee = isMax && token === ETHER;
  const sentAmount = dependsOnFee ? request?.intent.amountIn : amount;
  const fiatValue = useFiatValue(token, sentAmount);

  async function sendTransfer() {
    const id = await submitRequest(request);
    if (id) {
      navigation.dispatch(state => replaceSendRoutes(state, { name: Routes.TRANSACTION_DETAIL, params: { id } }));
    }
  }

  function renderFooterMessage() {
    if (isOffline) return <FooterNote>Reconnect to send</FooterNote>;
    if (error) return <EstimateError error={error} onRetry={reload} />;
    if (submission.error) return <ActionError error={submission.error} />;
    return (
      <FooterNote>{request ? 'A transfer can’t be undone once it confirms' : 'Estimating the network fee…'}</FooterNote>
    );
  }

  const footer = (
    <>
      {renderFooterMessage()}
      <Button
        label="Send now"
        icon={LockKeyhole}
        disabled={!request || isOffline}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Review" />} footer={footer}>
      <OfflineBanner />
      <View style={styles.summary}>
        <TokenLogo token={token} size={52} />
        {sentAmount || error || isOffline ? (
          <AmountHeadline>{formatExactAmountWithSymbol(sentAmount, tokenAddress)}</AmountHeadline>
        ) : (
          <SkeletonBlock width={180} height={textVariants.amount.lineHeight} />
        )}
        <Text color="textSecondary">{fiatValue}</Text>
      </View>

      <Card variant="filled" style={styles.recipient}>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {recipientName ? `To ${recipientName}` : 'To'}
        </Text>
        <AddressText address={recipient} />
      </Card>
      <RecipientWarning recipient={recipient} recipientType={recipientType} />
      <OrderFundingWarning tokenAddress={tokenAddress} spentAmount={BigInt(amount)} />
      <QueueNotice />

      <Card>
        <DetailRow label="From" value={walletName} />
        <DetailRow label="Speed" value={`${FEE_SPEEDS[speed].label}, ${FEE_SPEEDS[speed].duration}`} />
        <NetworkFeeRow feeWei={request?.feeWei} />
        <NetworkFeeRow label="Fee at most" feeWei={request?.maxFeeWei} />
      </Card>
      {dependsOnFee && (
        <Notice tone="neutral">
          Max sets aside the highest possible fee. Whatever the network doesn’t charge stays in your wallet.
        </Notice>
      )}
    </Screen>
  );
}

/** Removes the form and the review from the stack, so that going back cannot repeat the transfer. */
function replaceSendRoutes(state, nextRoute) {
  const routes = [...state.routes.filter(route => !SEND_ROUTES.includes(route.name)), nextRoute];
  return CommonActions.reset({ index: routes.length - 1, routes });
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6, paddingVertical: spacing.md },
  recipient: { gap: spacing.xs, paddingVertical: spacing.md },
});
