import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import { ExplorerScreen } from '../screens/activity/ExplorerScreen';
import { TransactionDetailScreen } from '../screens/activity/TransactionDetailScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { PairChartScreen } from '../screens/markets/PairChartScreen';
import { TokenDetailScreen } from '../screens/markets/TokenDetailScreen';
import { OnboardingNavigator } from '../screens/onboarding/OnboardingNavigator';
import { AccountScreen } from '../screens/profile/account/AccountScreen';
import { SignInScreen } from '../screens/profile/account/SignInScreen';
import { AddressBookScreen } from '../screens/profile/addressBook/AddressBookScreen';
import { ApprovalsScreen } from '../screens/profile/approvals/ApprovalsScreen';
import { ChangePinScreen } from '../screens/profile/security/ChangePinScreen';
import { BackupScreen } from '../screens/profile/wallets/BackupScreen';
import { RevealSecretScreen } from '../screens/profile/wallets/RevealSecretScreen';
import { WalletDetailScreen } from '../screens/profile/wallets/WalletDetailScreen';
import { WalletsScreen } from '../screens/profile/wallets/WalletsScreen';
import { RedeemScreen } from '../screens/redeem/RedeemScreen';
import { ReceiveScreen } from '../screens/transfer/ReceiveScreen';
import { ScannerScreen } from '../screens/transfer/ScannerScreen';
import { SendReviewScreen } from '../screens/transfer/SendReviewScreen';
import { SendScreen } from '../screens/transfer/SendScreen';
import { selectHasWallets } from '../slices/walletsSlice';
import { MainTabs } from './MainTabs';
import { useNavigationTheme } from './navigationTheme';
import { Routes } from './routes';
import { useStackOptions } from './stackOptions';

const Stack = createStackNavigator();

export function RootNavigator() {
  const hasWallets = useSelector(selectHasWallets);
  const theme = useNavigationTheme();
  const screenOptions = useStackOptions();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        {hasWallets ? (
          <>
            <Stack.Screen name={Routes.TABS} component={MainTabs} />
            <Stack.Screen name={Routes.SEND} component={SendScreen} />
            <Stack.Screen name={Routes.SEND_REVIEW} component={SendReviewScreen} />
            <Stack.Screen name={Routes.RECEIVE} component={ReceiveScreen} />
            <Stack.Screen name={Routes.SCANNER} component={ScannerScreen} />
            <Stack.Screen name={Routes.TRANSACTION_DETAIL} component={TransactionDetailScreen} />
            <Stack.Screen name={Routes.EXPLORER} component={ExplorerScreen} />
            <Stack.Screen name={Routes.TOKEN_DETAIL} component={TokenDetailScreen} />
            <Stack.Screen name={Routes.PAIR_CHART} component={PairChartScreen} />
            <Stack.Screen name={Routes.ALERTS} component={AlertsScreen} />
            <Stack.Screen name={Routes.REDEEM} component={RedeemScreen} />
            <Stack.Screen name={Routes.SIGN_IN} component={SignInScreen} />
            <Stack.Screen name={Routes.ACCOUNT} component={AccountScreen} />
            <Stack.Screen name={Routes.WALLETS} component={WalletsScreen} />
            <Stack.Screen name={Routes.WALLET_DETAIL} component={WalletDetailScreen} />
            <Stack.Screen name={Routes.BACKUP} component={BackupScreen} />
            <Stack.Screen name={Routes.REVEAL_SECRET} component={RevealSecretScreen} />
            <Stack.Screen name={Routes.CHANGE_PIN} component={ChangePinScreen} />
            <Stack.Screen name={Routes.ADDRESS_BOOK} component={AddressBookScreen} />
            <Stack.Screen name={Routes.APPROVALS} component={ApprovalsScreen} />
            <Stack.Screen name={Routes.ADD_WALLET} component={OnboardingNavigator} />
          </>
        ) : (
          <Stack.Screen name={Routes.ONBOARDING} component={OnboardingNavigator} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
