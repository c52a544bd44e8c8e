import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_MS, radius, spacing, TAB_BAR_HEIGHT } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_TONES = {
  neutral: { icon: CircleCheck, durationMs: 2500 },
  negative: { icon: CircleAlert, durationMs: 5000 },
};
// A footer with one button.
const FOOTER_HEIGHT = 74;

const listeners = new Set();

export function showToast(message, tone = 'neutral') {
  listeners.forEach(listener => listener({ message, ...TOAST_TONES[tone] }));
  AccessibilityInfo.announceForAccessibility(message);
}

/** Displays the messages of `showToast`. A native modal covers the root's host, so each modal mounts its own. */
export function ToastHost() {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    listeners.add(setToast);
    return () => listeners.delete(setToast);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && <ToastMessage icon={toast.icon} message={toast.message} />;
}

/** Floats above the tab bar, the keyboard and the primary button, and lets touches through. */
function ToastMessage({ icon, message }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  const bottom = Math.max(keyboardHeight, insets.bottom + TAB_BAR_HEIGHT) + FOOTER_HEIGHT;

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_MS)}
      exiting={FadeOut.duration(ANIMATION_MS)}
      style={[styles.container, { bottom }]}
    >
      <View style={styles.toast}>
        <Icon icon={icon} size={18} color="background" />
        <Text weight="medium" color="background" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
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
