import { useEffect } from 'react';
import { useServices } from './useServices';

// Secret screens overlap in a stack, so the block ends only when the last one unmounts.
let mountedCount = 0;

/** Blocks screenshots and screen recording while the calling component is mounted. */
export function useCaptureBlock() {
  const { screenProtection } = useServices().platform;

  useEffect(() => {
    mountedCount += 1;
    if (mountedCount === 1) {
      screenProtection.setCaptureBlocked(true);
    }
    return () => {
      mountedCount -= 1;
      if (mountedCount === 0) {
        screenProtection.setCaptureBlocked(false);
      }
    };
  }, [screenProtection]);
}
