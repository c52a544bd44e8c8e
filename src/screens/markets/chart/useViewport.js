import { useState } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_MS } from '../../../theme/metrics';
import { createXScale } from './scales';
import { useMirroredValue } from './useMirroredValue';

/**
 * Holds the visible slots on the UI thread. `xScale` follows every frame of a gesture; `labelXScale` follows in whole
 * slots on the JavaScript thread, where it only chooses the axis labels.
 */
export function useViewport({ slotCount: totalSlotCount, defaultSlotCount }, plotWidth) {
  const [initialSlotCount] = useState(defaultSlotCount);
  const slotCount = useSharedValue(initialSlotCount);
  const endOffset = useSharedValue(0);
  const xScale = useDerivedValue(() =>
    createXScale({ slotCount: slotCount.get(), endOffset: endOffset.get() }, totalSlotCount, plotWidth),
  );

  const wholeSlotCount = useDerivedValue(() => Math.round(slotCount.get()));
  const wholeEndOffset = useDerivedValue(() => Math.round(endOffset.get()));
  const labelViewport = {
    slotCount: useMirroredValue(wholeSlotCount, initialSlotCount),
    endOffset: useMirroredValue(wholeEndOffset, 0),
  };

  function resetViewport() {
    slotCount.set(withTiming(initialSlotCount, { duration: ANIMATION_MS }));
    endOffset.set(withTiming(0, { duration: ANIMATION_MS }));
  }

  return {
    slotCount,
    endOffset,
    xScale,
    labelXScale: createXScale(labelViewport, totalSlotCount, plotWidth),
    isMoved: labelViewport.slotCount !== initialSlotCount || labelViewport.endOffset !== 0,
    reset: resetViewport,
  };
}
