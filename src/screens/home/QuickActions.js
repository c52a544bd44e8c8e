import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Gift from 'lucide-react-native/icons/gift';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Routes } from '../../navigation/routes';
import { selectIsOffline } from '../../slices/connectionSlice';

export function QuickActions() {
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  return (
    <View style={styles.row}>
      <QuickAction icon={ArrowUp} label="Send" disabled={isOffline} onPress={() => navigation.navigate(Routes.SEND)} />
      <QuickAction icon={ArrowDown} label="Receive" onPress={() => navigation.navigate(Routes.RECEIVE)} />
      <QuickAction
        icon={ArrowLeftRight}
        label="Swap"
        isPrimary
        disabled={isOffline}
        onPress={() => navigation.navigate(Routes.TRADE, { tab: 'swap' })}
      />
      <QuickAction icon={Gift} label="Redeem" disabled={isOffline} onPress={() => navigation.navigate(Routes.REDEEM)} />
    </View>
  );
}

function QuickAction({ icon, label, isPrimary = false, disabled, onPress }) {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.action}>
      <IconCircle
        icon={icon}
        size={52}
        color={isPrimary ? 'onPrimary' : 'text'}
        background={isPrimary ? 'primary' : 'surface'}
      />
      <Text variant="secondary" weight="medium" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  action: { minWidth: 72, alignItems: 'center', gap: 7 },
});
