import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, AppState, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { CodeCells } from '../../components/CodeCells';
import { Logo } from '../../components/Logo';
import { useIsModalMounted } from '../../components/ModalQueue';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

// Below this window height the logo would push the message under the number pad.
const MIN_HEIGHT_WITH_LOGO = 700;

/** Asks for six digits. `onSubmit(pin)` resolves to whether the PIN was accepted; a refusal shakes the cells. */
export function PinForm({ title, description, label, error, note, disabled = false, onSubmit, children }) {
  const { haptics } = useServices().platform;
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isModalMounted = useIsModalMounted();
  const cellsRef = useRef(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  useCaptureBlock();
  useAnnouncement(error);

  // A sheet keeps the focus until it has closed.
  useEffect(() => {
    if (!disabled && !isModalMounted) {
      cellsRef.current.focus();
    }
  }, [disabled, isModalMounted]);

  // Android opens no keyboard while another window, such as a closing sheet or the biometric prompt, has the focus.
  useEffect(() => {
    if (Platform.OS !== 'android' || disabled) return undefined;
    const subscription = AppState.addEventListener('focus', () => KeyboardController.setFocusTo('current'));
    return () => subscription.remove();
  }, [disabled]);

  // A new `label` asks for another PIN, so the digits typed for the previous one are discarded.
  useEffect(() => {
    cellsRef.current.clear();
  }, [label]);

  // The cells stay enabled while a PIN is checked, because disabling them would close the number pad.
  async function handleFilled(pin) {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    const isAccepted = await onSubmit(pin);
    setIsSubmitting(false);
    cellsRef.current?.clear();
    if (!isAccepted) {
      haptics.trigger('error');
      cellsRef.current?.shake();
    }
  }

  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_WITH_LOGO && (
        <View style={styles.logo}>
          <Logo height={56} />
        </View>
      )}
      <View style={styles.heading}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {description && (
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        )}
      </View>
      <CodeCells ref={cellsRef} label={label} isSecret disabled={disabled} onFilled={handleFilled} />
      <View style={styles.footer}>
        <View style={styles.status}>
          {isSubmitting && <ActivityIndicator aria-label="Checking" color={colors.textSecondary} />}
          {!isSubmitting && error && (
            <Text role="alert" variant="secondary" color="negative" align="center">
              {error}
            </Text>
          )}
          {!isSubmitting && note && (
            <Text variant="secondary" color="textSecondary" align="center" isTabular>
              {note}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg },
  logo: { marginTop: spacing.md },
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  footer: { alignSelf: 'stretch' },
  status: { minHeight: 36 },
});
