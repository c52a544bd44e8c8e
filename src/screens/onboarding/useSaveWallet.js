import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { enableBiometrics } from '../../actions/lockActions';
import { addWallet } from '../../actions/walletActions';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import { useUnlock } from '../../hooks/useUnlock';
import { navigateToTab, Routes } from '../../navigation/routes';
import { selectHasPin, selectHasWallets } from '../../slices/walletsSlice';
import { deriveWallet } from '../../wallet/phrase';
import { useOnboarding } from './OnboardingContext';

/** The last steps of creating or importing a wallet. */
export function useSaveWallet() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { platform, vault } = useServices();
  const { requestDataKey } = useUnlock();
  const onboarding = useOnboarding();
  const hasPin = useSelector(selectHasPin);
  const hasWallets = useSelector(selectHasWallets);

  async function storeWallet(dataKey, draft) {
    await dispatch(addWallet(dataKey, draft));
    platform.haptics.trigger('success');
    // After the first wallet, the root stack replaces this flow with the tabs by itself.
    if (hasWallets) {
      navigateToTab(navigation, Routes.HOME);
    }
  }

  /** Saves `draft` under the existing PIN, or continues to PIN setup if there is none. */
  async function saveWallet(draft) {
    if (!hasPin) {
      onboarding.setDraft(draft);
      navigation.navigate(Routes.PIN_SETUP);
      return;
    }
    const dataKey = await requestDataKey({ reason: 'Add this wallet to Koban' });
    if (dataKey) {
      await storeWallet(dataKey, draft);
    }
  }

  function saveCreatedWallet({ backedUp }) {
    return saveWallet({ ...deriveWallet(onboarding.newPhrase), source: 'created', backedUp });
  }

  async function completePinSetup(pin, { shouldEnableBiometrics }) {
    const dataKey = await vault.createDataKey(pin);
    await storeWallet(dataKey, onboarding.draft);
    if (shouldEnableBiometrics) {
      await dispatch(enableBiometrics(dataKey)).catch(() =>
        showToast('Biometrics couldn’t be turned on. Try again in Profile.', 'negative'),
      );
    }
  }

  return { saveWallet, saveCreatedWallet, completePinSetup };
}
