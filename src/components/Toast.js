import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_TONES = {
  neutral: { icon: CircleCheck, durationMs: 2500 },
  negative: { icon: CircleAlert, durationMs: 5000 },
};

const TOAST_CONFIG = { message: ({ text1, props }) => <ToastMessage icon={props.icon} message={text1} /> };

export function showToast(message, tone = 'neutral') {
  const { icon, durationMs } = TOAST_TONES[tone];
  Toast.show({ text1: message, visibilityTime: durationMs, props: { icon } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Displays the messages of `showToast`. Mount it once, above every screen. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} />;
}

function ToastMessage({ icon, message }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.toast}>
      <Icon icon={icon} size={18} color="background" />
      <Text weight="medium" color="background" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
