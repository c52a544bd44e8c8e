import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { Button } from './Button';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled = false,
  isLoading = false,
  onConfirm,
  onClose,
  onHide,
  children,
}) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);

  // The keyboard shortens the dialog, whose field is at the end.
  function revealField() {
    if (KeyboardController.isVisible()) scrollViewRef.current.scrollToEnd({ animated: false });
  }

  return (
    <QueuedModal
      isVisible={isVisible}
      onClose={onClose}
      onHide={onHide}
      animationIn="fadeIn"
      animationOut="fadeOut"
      layoutStyle={styles.layout}
    >
      <View style={styles.dialog}>
        <ScrollView
          ref={scrollViewRef}
          onLayout={revealField}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {Boolean(message) && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
          {children}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          disabled={isConfirmDisabled}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={onClose} />
      </View>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  layout: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    maxHeight: '85%',
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radius.dialog,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
}));
