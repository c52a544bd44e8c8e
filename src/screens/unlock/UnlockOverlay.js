import { useCallback, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { HEADER_HEIGHT } from '../../theme/metrics';
import { ForgotPinScreen } from './ForgotPinScreen';
import { UnlockForm } from './UnlockForm';
import { useBackButton } from './useBackButton';

/** Covers the app until the vault is unlocked. With `onCancel` it is the PIN prompt; without, the lock screen. */
export function UnlockOverlay({ reason, isForeground, onUnlock, onCancel }) {
  const styles = useStyles();
  const [isForgotPinVisible, setIsForgotPinVisible] = useState(false);
  const hideForgotPin = useCallback(() => setIsForgotPinVisible(false), []);
  useBackButton(isForgotPinVisible ? hideForgotPin : (onCancel ?? BackHandler.exitApp));

  return (
    <View aria-modal style={styles.overlay}>
      {isForgotPinVisible ? (
        <ForgotPinScreen onBack={hideForgotPin} />
      ) : (
        <Screen header={onCancel ? <ScreenHeader onBack={onCancel} /> : <View style={styles.emptyHeader} />}>
          <UnlockForm
            reason={reason}
            isForeground={isForeground}
            onUnlock={onUnlock}
            onForgotPin={() => setIsForgotPinVisible(true)}
          />
        </Screen>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  emptyHeader: { height: HEADER_HEIGHT },
}));
