import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-selected={isSelected} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="secondary"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'text' : 'textSecondary'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radius.chip },
  selected: { backgroundColor: colors.surfaceStrong },
}));
