import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of shortcuts that fill in a field. The option that equals `value`, if any, is highlighted. */
export function PresetButtons({ options, value, disabled, onSelect }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {options.map(option => (
        <Touchable
          key={option.label}
          aria-selected={option.value === value}
          disabled={disabled}
          hitSlop={spacing.xs}
          onPress={() => onSelect(option.value)}
          style={[styles.button, option.value === value && styles.selected]}
        >
          <Text variant="secondary" weight="medium" numberOfLines={1}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
