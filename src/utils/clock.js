/** Returns the time between two clock readings. A clock that was set back counts too, so it cannot stall a timeout. */
export function getElapsedMs(startMs, nowMs) {
  return Math.abs(nowMs - startMs);
}
