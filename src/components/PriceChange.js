import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { formatSignedPercent, getChangeColor } from '../utils/format';
import { Text } from './Text';

/** A change in percent, as colored text or as a solid pill. */
export function PriceChange({ change, variant = 'text' }) {
  const { colors } = useTheme();
  const color = getChangeColor(change);
  const text = formatSignedPercent(change);

  if (variant === 'text') {
    return (
      <Text variant="secondary" color={color} isTabular numberOfLines={1}>
        {text}
      </Text>
    );
  }

  const isMissing = !Number.isFinite(change);
  return (
    <View style={[styles.pill, { backgroundColor: colors[isMissing ? 'surface' : color] }]}>
      <Text variant="secondary" weight="semibold" color={isMissing ? color : 'background'} isTabular numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

export const CHANGE_PILL_WIDTH = 74;

const styles = StyleSheet.create({
  pill: {
    minWidth: CHANGE_PILL_WIDTH,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
});
