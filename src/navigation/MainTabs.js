import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import { useNotificationNavigation } from '../hooks/useNotificationNavigation';
import { usePaymentLinks } from '../hooks/usePaymentLinks';
import { useTransactionToasts } from '../hooks/useTransactionToasts';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TradeScreen } from '../screens/trade/TradeScreen';
import { Routes } from './routes';
import { TabBar } from './TabBar';

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  usePaymentLinks();
  useTransactionToasts();
  useNotificationNavigation();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen name={Routes.HOME} component={HomeScreen} options={{ icon: House }} />
      <Tabs.Screen name={Routes.MARKETS} component={MarketsScreen} options={{ icon: ChartCandlestick }} />
      <Tabs.Screen name={Routes.TRADE} component={TradeScreen} options={{ icon: ArrowLeftRight }} />
      <Tabs.Screen name={Routes.ACTIVITY} component={ActivityScreen} options={{ icon: Clock }} />
      <Tabs.Screen name={Routes.PROFILE} component={ProfileScreen} options={{ icon: CircleUserRound }} />
    </Tabs.Navigator>
  );
}
