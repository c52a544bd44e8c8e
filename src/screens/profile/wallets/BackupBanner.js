import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { Routes } from '../../../navigation/routes';
import { selectActiveWallet } from '../../../slices/walletsSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/metrics';

function getPendingStep(wallet) {
  if (wallet.needsRestore) {
    return {
      title: 'Restore this wallet',
      message: 'Its key isn’t on this phone. Import it again.',
      route: Routes.ADD_WALLET,
      params: { screen: Routes.IMPORT_WALLET },
    };
  }
  if (!wallet.backedUp) {
    return {
      title: 'Back up your wallet',
      message: 'Without the phrase, it can’t be restored.',
      route: Routes.BACKUP,
      params: { walletId: wallet.id },
    };
  }
  return null;
}

/** Asks for the backup or restore that `wallet` (by default the active one) still needs, if any. */
export function BackupBanner({ wallet }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const targetWallet = useSelector(state => wallet ?? selectActiveWallet(state));
  const step = targetWallet && getPendingStep(targetWallet);

  if (!step) {
    return null;
  }

  return (
    <Touchable onPress={() => navigation.navigate(step.route, step.params)} style={styles.banner}>
      <IconCircle icon={ShieldAlert} size={40} color="ink" background="accent" />
      <View style={styles.lines}>
        <Text variant="rowTitle">{step.title}</Text>
        <Text variant="secondary" color="textSecondary">
          {step.message}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.accentSurface,
  },
  lines: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
}));
