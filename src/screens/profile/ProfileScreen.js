import BookUser from 'lucide-react-native/icons/book-user';
import Gift from 'lucide-react-native/icons/gift';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FooterNote } from '../../components/FooterNote';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { TabHeader } from '../../components/TabHeader';
import { useServices } from '../../hooks/useServices';
import { Routes } from '../../navigation/routes';
import { selectWallets } from '../../slices/walletsSlice';
import { AccountCard } from './account/AccountCard';
import { NotificationsRow } from './account/NotificationsRow';
import { SignOutRow } from './account/SignOutRow';
import { useApprovals } from './approvals/useApprovals';
import { AppearanceRow, CurrencyRow } from './PreferenceRows';
import { SecurityRows } from './security/SecurityRows';

export function ProfileScreen({ navigation }) {
  const { device } = useServices().platform;
  const walletCount = useSelector(selectWallets).length;
  const approvalCount = useApprovals().groups?.flatMap(group => group.approvals).length;

  return (
    <Screen header={<TabHeader title="Profile" />} hasTabBar>
      <AccountCard />
      <View>
        <SectionTitle>Wallet</SectionTitle>
        <SettingsRow
          icon={Wallet}
          label="Wallets"
          value={walletCount}
          onPress={() => navigation.navigate(Routes.WALLETS)}
        />
        <SettingsRow icon={BookUser} label="Address book" onPress={() => navigation.navigate(Routes.ADDRESS_BOOK)} />
        <SettingsRow
          icon={LockOpen}
          label="Token approvals"
          value={approvalCount}
          onPress={() => navigation.navigate(Routes.APPROVALS)}
        />
        <SettingsRow icon={Gift} label="Redeem a code" onPress={() => navigation.navigate(Routes.REDEEM)} />
      </View>
      <View>
        <SectionTitle>Security</SectionTitle>
        <SecurityRows />
      </View>
      <View>
        <SectionTitle>Preferences</SectionTitle>
        <CurrencyRow />
        <NotificationsRow />
        <AppearanceRow />
        <SignOutRow />
      </View>
      <FooterNote>Koban {device.getInfo().appVersion} · No ads, no tracking</FooterNote>
    </Screen>
  );
}
