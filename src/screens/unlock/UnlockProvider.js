import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSuspendModals } from '../../components/ModalQueue';
import { PrivacyOverlay } from '../../components/PrivacyOverlay';
import { useIsForeground } from '../../hooks/useIsForeground';
import { UnlockContext } from '../../hooks/useUnlock';
import { appUnlocked, selectIsLocked } from '../../slices/lockSlice';
import { selectHasPin } from '../../slices/walletsSlice';
import { UnlockOverlay } from './UnlockOverlay';
import { useAutoLock } from './useAutoLock';
import { VaultLoader } from './VaultLoader';

/**
 * Owns the lock screen, the PIN prompt and the privacy overlay. They are views above `children`, which stay mounted,
 * so a half-filled form survives a lock.
 */
export function UnlockProvider({ children }) {
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  const hasPin = useSelector(selectHasPin);
  const isForeground = useIsForeground();
  const [prompt, setPrompt] = useState(null);
  const resolvePromptRef = useRef(null);
  const isCovered = isLocked || prompt !== null;
  useSuspendModals(isCovered);
  useAutoLock();

  // A second request, such as a double tap, is cancelled: one PIN entry approves one action.
  const requestDataKey = useCallback(async ({ reason } = {}) => {
    if (resolvePromptRef.current) {
      return null;
    }
    setPrompt({ reason });
    return new Promise(resolve => {
      resolvePromptRef.current = resolve;
    });
  }, []);

  const closePrompt = useCallback(dataKey => {
    resolvePromptRef.current?.(dataKey);
    resolvePromptRef.current = null;
    setPrompt(null);
  }, []);

  const cancelPrompt = useCallback(() => closePrompt(null), [closePrompt]);

  useEffect(() => {
    if (isLocked || !hasPin) {
      cancelPrompt();
    }
  }, [isLocked, hasPin, cancelPrompt]);

  return (
    <VaultLoader isForeground={isForeground}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        <UnlockContext value={requestDataKey}>{children}</UnlockContext>
      </View>
      {prompt && !isLocked && (
        <UnlockOverlay
          reason={prompt.reason}
          isForeground={isForeground}
          onUnlock={closePrompt}
          onCancel={cancelPrompt}
        />
      )}
      {isLocked && <UnlockOverlay isForeground={isForeground} onUnlock={() => dispatch(appUnlocked())} />}
      <PrivacyOverlay />
    </VaultLoader>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
