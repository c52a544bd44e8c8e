import { createXScale, getX, zoomViewport } from './scales';

const TOTAL_SLOT_COUNT = 100;
const VIEWPORT = { slotCount: 40, endOffset: 10 };

test('zooming keeps the slot under the fingers in place', () => {
  const getSlotX = viewport => getX(createXScale(viewport, TOTAL_SLOT_COUNT, 1), 60);

  const zoomedViewport = zoomViewport(VIEWPORT, 2, getSlotX(VIEWPORT), TOTAL_SLOT_COUNT);

  expect(getSlotX(zoomedViewport)).toBeCloseTo(getSlotX(VIEWPORT));
});

test('zooming out stops at the whole history', () => {
  expect(zoomViewport(VIEWPORT, 0.01, 0.5, TOTAL_SLOT_COUNT)).toEqual({ slotCount: TOTAL_SLOT_COUNT, endOffset: 0 });
});
