import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { ActionError } from '../../../components/ActionError';
import { WalletArt } from '../../../components/art/WalletArt';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { AddressText } from '../../../components/AddressText';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateView } from '../../../components/StateView';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { navigateToTab, Routes } from '../../../navigation/routes';
import { selectWalletById, walletSelected } from '../../../slices/walletsSlice';
import { spacing } from '../../../theme/metrics';
import { getWalletId } from '../../../wallet/walletRecords';
import { useOnboarding } from '../OnboardingContext';
import { useSaveWallet } from '../useSaveWallet';

function describeImport(listedWallet) {
  if (!listedWallet) {
    return {
      title: 'Is this your wallet?',
      message: 'Check that this is the address you expect.',
      buttonLabel: 'Import this wallet',
    };
  }
  if (listedWallet.needsRestore) {
    return {
      title: 'That’s a match',
      message: `This restores “${listedWallet.name}” on this phone.`,
      buttonLabel: 'Restore this wallet',
    };
  }
  return {
    title: 'You already have this wallet',
    message: `It’s on this phone as “${listedWallet.name}”.`,
    buttonLabel: 'Open this wallet',
  };
}

export function ImportReviewScreen({ navigation }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { draft } = useOnboarding();
  const { saveWallet } = useSaveWallet();
  // Read once, so that saving does not turn the closing screen into the duplicate notice.
  const [listedWallet] = useState(() => selectWalletById(store.getState(), getWalletId(draft.address)));
  const { title, message, buttonLabel } = describeImport(listedWallet);

  const submit = useAsyncAction(async () => {
    if (listedWallet && !listedWallet.needsRestore) {
      dispatch(walletSelected(listedWallet.id));
      navigateToTab(navigation, Routes.HOME);
    } else {
      await saveWallet(draft);
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Import wallet" />}
      footer={
        <>
          <ActionError error={submit.error} />
          <Button label={buttonLabel} isLoading={submit.isRunning} onPress={submit.run} />
        </>
      }
    >
      <StateView art={<WalletArt />} title={title} message={message}>
        <Card variant="filled" style={styles.address}>
          <AddressText address={draft.address} align="center" />
        </Card>
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { marginHorizontal: -spacing.lg, paddingVertical: spacing.lg },
});
