import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing } from '../theme/metrics';
import { tones } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

const TONE_ICONS = {
  neutral: Info,
  accent: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  negative: CircleAlert,
};

/** A tinted message. `children` is text; a negative notice is announced. */
export function Notice({ tone = 'warning', icon = TONE_ICONS[tone], title, action, style, children }) {
  const { colors } = useTheme();
  const { color, background } = tones[tone];
  useAnnouncement(tone === 'negative' && (title ?? children));

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={18} color={color} />
      <Text role={tone === 'negative' ? 'alert' : undefined} variant="secondary" color={color} style={styles.message}>
        {Boolean(title) && (
          <Text variant="secondary" weight="semibold" color={color}>
            {title}{' '}
          </Text>
        )}
        {children}
      </Text>
      {action && <TextLink label={action.label} color="text" onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  message: { flex: 1 },
});
