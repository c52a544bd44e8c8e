import EyeOff from 'lucide-react-native/icons/eye-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import {
  balanceVisibilityToggled,
  selectAreBalancesHidden,
  selectAreSmallBalancesHidden,
  selectCurrency,
  smallBalanceVisibilityToggled,
} from '../../slices/settingsSlice';
import { spacing } from '../../theme/metrics';
import { formatFiat } from '../../utils/format';

/** In units of the display currency. */
export const SMALL_BALANCE_VALUE = 1;

export function HoldingsHeader() {
  const dispatch = useDispatch();
  const currency = useSelector(selectCurrency);
  const areBalancesHidden = useSelector(selectAreBalancesHidden);
  const areSmallBalancesHidden = useSelector(selectAreSmallBalancesHidden);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="lead" weight="semibold" style={styles.title}>
        Tokens
      </Text>
      <IconButton
        icon={SlidersHorizontal}
        size={19}
        color="textSecondary"
        label="Token list options"
        onPress={() => setAreOptionsVisible(true)}
      />
      <Sheet isVisible={areOptionsVisible} title="Token list" onClose={() => setAreOptionsVisible(false)}>
        <View>
          <SettingsRow
            icon={EyeOff}
            label="Hide all amounts"
            isOn={areBalancesHidden}
            onToggle={() => dispatch(balanceVisibilityToggled())}
          />
          <SettingsRow
            icon={ListFilter}
            label={`Hide balances under ${formatFiat(SMALL_BALANCE_VALUE, currency)}`}
            isOn={areSmallBalancesHidden}
            onToggle={() => dispatch(smallBalanceVisibilityToggled())}
          />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
});
