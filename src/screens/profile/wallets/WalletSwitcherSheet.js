import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SelectedMark } from '../../../components/SelectedMark';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../hooks/useServices';
import { Routes } from '../../../navigation/routes';
import { selectActiveWallet, selectWallets, walletSelected } from '../../../slices/walletsSlice';
import { WalletRow } from './WalletRow';

export function WalletSwitcherSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const wallets = useSelector(selectWallets);
  const activeWallet = useSelector(selectActiveWallet);

  function handleSelect(wallet) {
    haptics.trigger('selection');
    dispatch(walletSelected(wallet.id));
    onClose();
  }

  function openRoute(route) {
    onClose();
    navigation.navigate(route);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Your wallets"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Manage" onPress={() => openRoute(Routes.WALLETS)} />
          <Button label="Add wallet" onPress={() => openRoute(Routes.ADD_WALLET)} />
        </ButtonRow>
      }
    >
      <View role="radiogroup">
        {wallets.map(wallet => (
          <WalletRow
            key={wallet.id}
            role="radio"
            aria-checked={wallet === activeWallet}
            wallet={wallet}
            accessory={wallet === activeWallet && <SelectedMark />}
            onPress={() => handleSelect(wallet)}
          />
        ))}
      </View>
    </Sheet>
  );
}
