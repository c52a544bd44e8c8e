import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useHasOpenModal } from '../components/ModalQueue';
import { selectIsLocked } from '../slices/lockSlice';

/**
 * Returns a function that takes a `target`, and calls `openTarget(navigation, target)` once the app is unlocked and no
 * modal is open. A modal would stay over the new screen, and its owner may be frozen and unable to close it.
 */
export function useDeferredNavigation(openTarget) {
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsLocked);
  const hasOpenModal = useHasOpenModal();
  const [target, setTarget] = useState(null);

  useEffect(() => {
    if (target && !isLocked && !hasOpenModal) {
      openTarget(navigation, target);
      setTarget(null);
    }
  }, [hasOpenModal, isLocked, navigation, openTarget, target]);

  return setTarget;
}
