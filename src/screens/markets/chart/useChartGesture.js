import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, withDecay } from 'react-native-reanimated';
import { zoomViewport } from './scales';

const SCRUB_DELAY_MS = 220;
const PAN_ACTIVATION_DISTANCE = 8;
const SCROLL_ACTIVATION_DISTANCE = 14;

/**
 * Drag pans, pinch zooms, a tap toggles the crosshair and a long press moves it. A vertical drag is left to the
 * enclosing scroll view. `pointer` holds the crosshair's `{ x, y }` or null. Every handler runs on the UI thread.
 */
export function useChartGesture({ slotCount, endOffset }, pointer, totalSlotCount, plotWidth) {
  return useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
      .onBegin(() => cancelAnimation(endOffset))
      .onStart(() => pointer.set(null))
      .onChange(({ changeX }) => {
        const offset = endOffset.get() + (changeX / plotWidth) * slotCount.get();
        endOffset.set(clamp(offset, 0, totalSlotCount - slotCount.get()));
      })
      .onEnd(({ velocityX }) => {
        const maxOffset = totalSlotCount - slotCount.get();
        const velocity = (velocityX / plotWidth) * slotCount.get();
        if (maxOffset > 0) endOffset.set(withDecay({ velocity, clamp: [0, maxOffset] }));
      });

    const pinch = Gesture.Pinch()
      .onStart(() => pointer.set(null))
      .onChange(({ scaleChange, focalX }) => {
        const viewport = { slotCount: slotCount.get(), endOffset: endOffset.get() };
        const zoomedViewport = zoomViewport(viewport, scaleChange, clamp(focalX / plotWidth, 0, 1), totalSlotCount);
        slotCount.set(zoomedViewport.slotCount);
        endOffset.set(zoomedViewport.endOffset);
      });

    const scrub = Gesture.Pan()
      .maxPointers(1)
      .activateAfterLongPress(SCRUB_DELAY_MS)
      .onStart(({ x, y }) => pointer.set({ x, y }))
      .onUpdate(({ x, y }) => pointer.set({ x, y }));

    const tap = Gesture.Tap()
      .maxDistance(PAN_ACTIVATION_DISTANCE)
      .onStart(({ x, y }) => pointer.set(pointer.get() ? null : { x, y }));

    return Gesture.Race(scrub, Gesture.Simultaneous(pan, pinch), tap);
  }, [slotCount, endOffset, pointer, totalSlotCount, plotWidth]);
}
