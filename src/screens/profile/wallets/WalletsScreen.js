import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Routes } from '../../../navigation/routes';
import { selectWallets } from '../../../slices/walletsSlice';
import { WalletRow } from './WalletRow';

export function WalletsScreen({ navigation }) {
  const wallets = useSelector(selectWallets);

  return (
    <Screen
      header={<ScreenHeader title="Wallets" />}
      footer={<Button label="Add wallet" icon={Plus} onPress={() => navigation.navigate(Routes.ADD_WALLET)} />}
    >
      <View>
        {wallets.map(wallet => (
          <WalletRow
            key={wallet.id}
            wallet={wallet}
            accessory={<Icon icon={ChevronRight} size={17} color="textSecondary" />}
            onPress={() => navigation.navigate(Routes.WALLET_DETAIL, { walletId: wallet.id })}
          />
        ))}
      </View>
      <Notice tone="neutral" icon={ShieldCheck}>
        Your keys are only on this phone. They aren’t part of your profile or your phone’s backup.
      </Notice>
    </Screen>
  );
}
