import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountCard } from '../../components/AmountCard';
import { Button } from '../../components/Button';
import { FieldLabel } from '../../components/FieldLabel';
import { FooterNote } from '../../components/FooterNote';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TokenPickerSheet } from '../../components/TokenPickerSheet';
import { Routes } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { DiscardDialog } from './DiscardDialog';
import { EstimateError } from './EstimateError';
import { FeeSpeedPicker } from './FeeSpeedPicker';
import { RecentRecipients } from './RecentRecipients';
import { RecipientField } from './RecipientField';
import { RecipientWarning } from './RecipientWarning';
import { useSendFields } from './useSendFields';
import { useSendValidation } from './useSendValidation';

export function SendScreen({ navigation, route }) {
  const fields = useSendFields(route.params);
  const validation = useSendValidation(fields);
  const [isTokenPickerVisible, setIsTokenPickerVisible] = useState(false);
  const { token, isMax, speed } = fields;
  const { recipient, amount, disabledReason } = validation;

  function openReview() {
    navigation.navigate(Routes.SEND_REVIEW, {
      tokenAddress: token.address,
      recipient,
      amount: amount.toString(),
      isMax,
      speed,
    });
  }

  const footer = (
    <>
      {validation.estimateError ? (
        <EstimateError error={validation.estimateError} onRetry={validation.reloadEstimate} />
      ) : (
        disabledReason && <FooterNote>{disabledReason}</FooterNote>
      )}
      <Button label="Review" disabled={disabledReason !== null} onPress={openReview} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Send" />} footer={footer}>
      <OfflineBanner />
      {fields.paymentError && <Notice tone="negative">{fields.paymentError}</Notice>}
      {validation.balance === 0n && (
        <Notice tone="neutral" action={{ label: 'Receive', onPress: () => navigation.navigate(Routes.RECEIVE) }}>
          You have no {token.symbol} to send.
        </Notice>
      )}
      <RecipientField
        value={fields.recipientText}
        recipient={recipient}
        error={validation.recipientError}
        onChangeText={fields.setRecipientText}
      />
      {recipient && <RecipientWarning recipient={recipient} recipientType={validation.recipientType} />}

      <View style={styles.section}>
        <FieldLabel>Amount</FieldLabel>
        <AmountCard
          label="You send"
          token={token}
          value={isMax ? validation.maxAmountText : fields.amountText}
          error={validation.amountError}
          onChangeText={fields.setAmountText}
          onMaxPress={fields.selectMax}
          onTokenPress={() => setIsTokenPickerVisible(true)}
        />
      </View>

      <View style={styles.section}>
        <FieldLabel>Network fee</FieldLabel>
        <FeeSpeedPicker
          estimate={validation.feeEstimate}
          isLoading={validation.isFeeLoading}
          value={speed}
          onChange={fields.setSpeed}
        />
      </View>

      <RecentRecipients onSelect={fields.setRecipientText} />

      <TokenPickerSheet
        isVisible={isTokenPickerVisible}
        selectedAddress={token.address}
        onSelect={fields.setToken}
        onClose={() => setIsTokenPickerVisible(false)}
      />
      <DiscardDialog hasInput={fields.recipientText !== '' || fields.amountText !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
