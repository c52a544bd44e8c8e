import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

/** A row that opens something with `onPress`, or a switch with `isOn` and `onToggle`. */
export function SettingsRow({ icon, label, value, isDestructive = false, disabled, isOn, onToggle, onPress }) {
  const color = isDestructive ? 'negative' : 'text';
  const controlProps = onToggle
    ? { role: 'switch', 'aria-checked': isOn, onPress: () => onToggle(!isOn) }
    : { onPress };

  return (
    <Touchable disabled={disabled} style={styles.row} {...controlProps}>
      <Icon icon={icon} size={21} color={color} />
      <Text variant="rowTitle" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
      {value != null && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {onToggle ? <Toggle isOn={isOn} /> : <Icon icon={ChevronRight} size={17} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1, marginLeft: spacing.sm },
  value: { maxWidth: '45%' },
});
