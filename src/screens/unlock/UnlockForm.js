import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { selectBiometryType, selectIsBiometricsEnabled } from '../../slices/lockSlice';
import { spacing } from '../../theme/metrics';
import { getErrorMessage } from '../../utils/errors';
import { LOCKOUT_FAILURE_COUNT, WIPE_OFFER_FAILURE_COUNT } from '../../wallet/pinLockout';
import { BIOMETRY } from './biometry';
import { PinForm } from './PinForm';
import { useVaultUnlock } from './useVaultUnlock';

function describeFailures({ failureCount, remainingMs }, hasSubmittedPin) {
  const remainingCount = LOCKOUT_FAILURE_COUNT - failureCount;
  if (remainingMs > 0) {
    return 'Too many wrong PINs.';
  }
  if (hasSubmittedPin && failureCount > 0 && remainingCount > 0) {
    return `Wrong PIN. ${remainingCount} ${remainingCount === 1 ? 'try' : 'tries'} left before a 60-second wait.`;
  }
  return null;
}

function describeCountdown(remainingMs) {
  const seconds = Math.ceil(remainingMs / 1000);
  return `Try again in ${seconds} ${seconds === 1 ? 'second' : 'seconds'}.`;
}

/** Asks for the PIN or biometrics, and calls `onUnlock(dataKey)`. */
export function UnlockForm({ reason, isForeground, onUnlock, onForgotPin }) {
  const biometry = BIOMETRY[useSelector(selectBiometryType)];
  const isBiometricsEnabled = useSelector(selectIsBiometricsEnabled);
  const { lockout, error, submitPin, submitBiometrics } = useVaultUnlock(onUnlock);
  const [hasSubmittedPin, setHasSubmittedPin] = useState(false);
  const hasPromptedRef = useRef(false);
  const isLockedOut = lockout.remainingMs > 0;

  function promptBiometrics() {
    hasPromptedRef.current = true;
    submitBiometrics(reason ?? 'Unlock Koban');
  }

  // Once only: the system prompt itself takes the app out of the foreground and back.
  const handleForeground = useEffectEvent(() => {
    if (isBiometricsEnabled && !hasPromptedRef.current) {
      promptBiometrics();
    }
  });

  useEffect(() => {
    if (isForeground) {
      handleForeground();
    }
  }, [isForeground]);

  function handleSubmit(pin) {
    setHasSubmittedPin(true);
    return submitPin(pin);
  }

  return (
    <PinForm
      title="Enter your PIN"
      description={reason}
      label="PIN"
      error={error ? getErrorMessage(error) : describeFailures(lockout, hasSubmittedPin)}
      note={isLockedOut ? describeCountdown(lockout.remainingMs) : null}
      disabled={isLockedOut}
      onSubmit={handleSubmit}
    >
      {isBiometricsEnabled && !isLockedOut && (
        <Button variant="text" icon={biometry.icon} label={`Use ${biometry.name}`} onPress={promptBiometrics} />
      )}
      {lockout.failureCount >= WIPE_OFFER_FAILURE_COUNT ? (
        <View style={styles.wipeOffer}>
          <Notice title="Can’t get in?">You can start over with your recovery phrase.</Notice>
          <Button variant="danger" label="Erase and restore" onPress={onForgotPin} />
        </View>
      ) : (
        <Button variant="text" label="Forgot PIN?" onPress={onForgotPin} />
      )}
    </PinForm>
  );
}

const styles = StyleSheet.create({
  wipeOffer: { gap: spacing.md, marginTop: spacing.xl },
});
