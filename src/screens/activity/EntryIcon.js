import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import LockOpen from 'lucide-react-native/icons/lock-open';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TokenLogo } from '../../components/TokenLogo';
import { getToken } from '../../ethereum/catalog';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/metrics';

const KIND_ICONS = {
  send: ArrowUp,
  receive: ArrowDown,
  swap: ArrowLeftRight,
  wrap: ArrowLeftRight,
  unwrap: ArrowLeftRight,
  approve: LockOpen,
  cancelOrder: X,
  fill: Check,
  redeem: Gift,
};

/** The entry's token, with a small mark for its kind. */
export function EntryIcon({ entry }) {
  const styles = useStyles();
  return (
    <View>
      <TokenLogo token={getToken(entry.amountOut === null ? entry.fromToken : entry.toToken)} />
      <View style={styles.mark}>
        <Icon icon={KIND_ICONS[entry.kind]} size={10} color="background" strokeWidth={3} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
