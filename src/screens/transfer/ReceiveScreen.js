import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AddressText } from '../../components/AddressText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { TokenLogo } from '../../components/TokenLogo';
import { ETHER } from '../../ethereum/catalog';
import { useCopy } from '../../hooks/useCopy';
import { useServices } from '../../hooks/useServices';
import { selectActiveWallet } from '../../slices/walletsSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { AddressQrCode } from './AddressQrCode';

export function ReceiveScreen() {
  const styles = useStyles();
  const { share } = useServices().platform;
  const copyText = useCopy();
  const wallet = useSelector(selectActiveWallet);
  if (!wallet) {
    return null;
  }

  function shareAddress() {
    share
      .shareText(wallet.address)
      .catch(() => showToast('Sharing didn’t work. Copy the address instead.', 'negative'));
  }

  const footer = (
    <ButtonRow>
      <Button label="Share" variant="secondary" icon={Share} onPress={shareAddress} />
      <Button label="Copy" icon={Copy} onPress={() => copyText(wallet.address, 'Address copied')} />
    </ButtonRow>
  );

  return (
    <Screen header={<ScreenHeader title="Receive" />} footer={footer}>
      {wallet.needsRestore && (
        <Notice tone="negative" title="This wallet’s key isn’t on this phone.">
          Restore it before you receive anything.
        </Notice>
      )}
      <View style={styles.card}>
        <View style={styles.identity}>
          <Text variant="heading" align="center">
            {wallet.name}
          </Text>
          <View style={styles.network}>
            <TokenLogo token={ETHER} size={16} />
            <Text variant="secondary" color="textSecondary">
              Ethereum network
            </Text>
          </View>
        </View>
        <AddressQrCode address={wallet.address} />
        <AddressText address={wallet.address} align="center" />
      </View>
      <Notice icon={Info}>Send only ether and Ethereum tokens to this address. Other networks won’t show here.</Notice>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  identity: { alignItems: 'center', gap: spacing.xs },
  network: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
