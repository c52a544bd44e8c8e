// These functions run on the UI thread during a gesture. d3's scales are not worklets, so they cannot.

import { clamp } from 'react-native-reanimated';

export const MIN_VISIBLE_SLOT_COUNT = 12;

/** A viewport shows `slotCount` slots and ends `endOffset` slots before the latest. Both may be fractional. */
function clampViewport({ slotCount, endOffset }, totalSlotCount) {
  'worklet';
  const visibleSlotCount = clamp(slotCount, MIN_VISIBLE_SLOT_COUNT, totalSlotCount);
  return { slotCount: visibleSlotCount, endOffset: clamp(endOffset, 0, totalSlotCount - visibleSlotCount) };
}

/** Magnifies by `scale`, keeping in place the slot at `focalRatio`, which is 0 at the left edge and 1 at the right. */
export function zoomViewport(viewport, scale, focalRatio, totalSlotCount) {
  'worklet';
  const { slotCount } = clampViewport({ slotCount: viewport.slotCount / scale, endOffset: 0 }, totalSlotCount);
  const endOffset = viewport.endOffset + (viewport.slotCount - slotCount) * (1 - focalRatio);
  return clampViewport({ slotCount, endOffset }, totalSlotCount);
}

export function createXScale(viewport, totalSlotCount, width) {
  'worklet';
  const { slotCount, endOffset } = clampViewport(viewport, totalSlotCount);
  const endSlot = totalSlotCount - endOffset;
  const startSlot = Math.max(0, endSlot - slotCount);
  return {
    startSlot,
    slotWidth: width / slotCount,
    firstIndex: Math.floor(startSlot),
    lastIndex: Math.ceil(endSlot) - 1,
  };
}

/** Returns the horizontal center of the slot at `index`. */
export function getX(xScale, index) {
  'worklet';
  return (index + 0.5 - xScale.startSlot) * xScale.slotWidth;
}

export function getSlotIndex(xScale, x) {
  'worklet';
  return clamp(Math.floor(xScale.startSlot + x / xScale.slotWidth), xScale.firstIndex, xScale.lastIndex);
}

function findExtent(layers, firstIndex, lastIndex) {
  'worklet';
  let min = Infinity;
  let max = -Infinity;
  for (const { values, baseValues = values } of layers) {
    for (let index = firstIndex; index <= Math.min(lastIndex, values.length - 1); index++) {
      if (values[index] !== null) {
        min = Math.min(min, values[index], baseValues[index]);
        max = Math.max(max, values[index], baseValues[index]);
      }
    }
  }
  return min <= max ? [min, max] : null;
}

/** Fits the pane's visible values, and those of `levelPrices` that lie within the values' span of them. */
export function createYScale(pane, xScale, levelPrices) {
  'worklet';
  const visibleExtent = pane.domain ?? findExtent(pane.layers, xScale.firstIndex, xScale.lastIndex);
  const [low, high] = visibleExtent ?? findExtent(pane.layers, 0, Infinity) ?? [0, 0];
  const span = Math.max(high - low, pane.minSpan);
  const nearPrices = levelPrices.filter(price => price >= low - span && price <= high + span);
  const min = Math.min((low + high - span) / 2, ...nearPrices);
  const max = Math.max((low + high + span) / 2, ...nearPrices);
  const pixelsPerUnit = (pane.height - pane.paddingTop - pane.paddingBottom) / (max - min);
  return { topValue: max + pane.paddingTop / pixelsPerUnit, pixelsPerUnit, height: pane.height };
}

export function getY(yScale, value) {
  'worklet';
  return (yScale.topValue - value) * yScale.pixelsPerUnit;
}

export function getValue(yScale, y) {
  'worklet';
  return yScale.topValue - y / yScale.pixelsPerUnit;
}
