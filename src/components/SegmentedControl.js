import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={3}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} size={17} color={color} />}
            <Text weight="semibold" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: { flexDirection: 'row', padding: 3, borderRadius: radius.card, backgroundColor: colors.surface },
  segment: {
    flex: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.card - 3,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.border, backgroundColor: colors.background },
}));
