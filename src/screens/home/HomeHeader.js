import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCopy } from '../../hooks/useCopy';
import { Routes } from '../../navigation/routes';
import { selectActiveWallet } from '../../slices/walletsSlice';
import { spacing } from '../../theme/metrics';
import { shortenHex } from '../../utils/format';
import { WalletSwitcherSheet } from '../profile/wallets/WalletSwitcherSheet';

export function HomeHeader() {
  const navigation = useNavigation();
  const wallet = useSelector(selectActiveWallet);
  return (
    <TabHeader
      title={wallet && <WalletIdentity wallet={wallet} />}
      right={
        <>
          <IconButton icon={ScanLine} label="Scan a QR code" onPress={() => navigation.navigate(Routes.SCANNER)} />
          <IconButton icon={Bell} label="Price alerts" onPress={() => navigation.navigate(Routes.ALERTS)} />
        </>
      }
    />
  );
}

function WalletIdentity({ wallet }) {
  const copyText = useCopy();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  return (
    <View style={styles.identity}>
      <Logo />
      <View style={styles.lines}>
        <Touchable
          aria-label={`Switch wallet: ${wallet.name}`}
          hitSlop={{ top: 18, left: 40 }}
          onPress={() => setIsSwitcherVisible(true)}
          style={[styles.line, styles.name]}
        >
          <Text variant="rowTitle" numberOfLines={1} style={styles.nameText}>
            {wallet.name}
          </Text>
          <Icon icon={ChevronDown} size={17} />
        </Touchable>
        <Touchable
          aria-label="Copy address"
          hitSlop={{ bottom: 22 }}
          onPress={() => copyText(wallet.address, 'Address copied')}
          style={[styles.line, styles.address]}
        >
          <Text variant="caption" color="textSecondary">
            {shortenHex(wallet.address)}
          </Text>
          <Icon icon={Copy} size={12} color="textSecondary" />
        </Touchable>
      </View>
      <WalletSwitcherSheet isVisible={isSwitcherVisible} onClose={() => setIsSwitcherVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  lines: { flexShrink: 1, marginLeft: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { paddingTop: 7 },
  nameText: { flexShrink: 1 },
  address: { paddingBottom: 7 },
});
