import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { tones } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { color, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
