import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { renameWallet } from '../../../actions/walletActions';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SettingsRow } from '../../../components/SettingsRow';
import { navigateToTab, Routes } from '../../../navigation/routes';
import { selectActiveWallet, selectWalletById, walletSelected } from '../../../slices/walletsSlice';
import { NameSheet } from '../NameSheet';
import { BackupBanner } from './BackupBanner';
import { RemoveWalletDialog } from './RemoveWalletDialog';
import { WalletCard } from './WalletCard';

export function WalletDetailScreen({ navigation, route }) {
  const { walletId } = route.params;
  const dispatch = useDispatch();
  const wallet = useSelector(state => selectWalletById(state, walletId));
  const isActive = useSelector(selectActiveWallet) === wallet;
  const [visibleModal, setVisibleModal] = useState(null);

  // The screen stays mounted for its closing animation after the wallet is removed.
  if (!wallet) {
    return <Screen />;
  }

  const hasKey = !wallet.needsRestore;
  const hasPhrase = hasKey && ['created', 'phrase'].includes(wallet.source);
  const closeModal = () => setVisibleModal(null);
  const revealSecret = secretType => navigation.navigate(Routes.REVEAL_SECRET, { walletId, secretType });

  function handleSwitch() {
    dispatch(walletSelected(walletId));
    navigateToTab(navigation, Routes.HOME);
  }

  return (
    <Screen header={<ScreenHeader title="Wallet" />}>
      <WalletCard wallet={wallet} />
      <BackupBanner wallet={wallet} />
      <View>
        {!isActive && <SettingsRow icon={ArrowLeftRight} label="Switch to this wallet" onPress={handleSwitch} />}
        <SettingsRow icon={Pencil} label="Rename" onPress={() => setVisibleModal('rename')} />
        {hasPhrase && (
          <SettingsRow icon={FileText} label="Show recovery phrase" onPress={() => revealSecret('phrase')} />
        )}
        {hasKey && <SettingsRow icon={KeyRound} label="Show private key" onPress={() => revealSecret('privateKey')} />}
        <SettingsRow icon={Trash} label="Remove wallet" isDestructive onPress={() => setVisibleModal('remove')} />
      </View>
      <NameSheet
        isVisible={visibleModal === 'rename'}
        title="Rename wallet"
        label="Wallet name"
        name={wallet.name}
        onSave={text => dispatch(renameWallet(walletId, text))}
        onClose={closeModal}
      />
      <RemoveWalletDialog wallet={wallet} isVisible={visibleModal === 'remove'} onClose={closeModal} />
    </Screen>
  );
}
