import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useModalQueue } from './ModalQueue';
import { PrivacyOverlay } from './PrivacyOverlay';
import { ToastHost } from './Toast';

/** The base of sheets and dialogs. `onClose` asks the owner to close it; `onHide` runs after it has closed. */
export function QueuedModal({ isVisible, onClose, onHide, layoutStyle, children, ...modalProps }) {
  const { colors } = useTheme();
  const { isPresented, releaseModal } = useModalQueue(Boolean(isVisible));
  // A duration of 0 selects the library's default of one second.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;

  // The last content stays during the closing animation, even if the owner has already cleared its data.
  const [lastChildren, setLastChildren] = useState(children);
  if (isVisible && lastChildren !== children) setLastChildren(children);

  function handleModalHide() {
    releaseModal();
    if (!isVisible) onHide?.();
  }

  return (
    <Modal
      isVisible={isPresented}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={handleModalHide}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
      {...modalProps}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layout, layoutStyle]}>
        {lastChildren}
      </KeyboardAvoidingView>
      {isPresented && <ToastHost />}
      <PrivacyOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  layout: { flex: 1, pointerEvents: 'box-none' },
});
