const GESTURE_GAP_MS = 150;
const MIN_STEP_INTERVAL_MS = 300;
const STEP_DISTANCE = 30;
const ACCELERATION_FACTOR = 3;
// A mouse wheel reports about 100 px per notch.
const NOTCH_DISTANCE = 100;

/**
 * Turns wheel events into one step per gesture: -1, 1, or 0 for none. A trackpad sends decaying
 * deltas for a second after the fingers lift, so a new gesture shows as a gap or a renewed rise.
 */
export function createWheelStepper(): (
  delta: number,
  timeMs: number,
) => number {
  let previous = { delta: 0, timeMs: -Infinity };
  let gesture = { distance: 0, peak: 0, trough: 0, stepTimeMs: Infinity };

  return (delta, timeMs) => {
    const magnitude = Math.abs(delta);
    const hasRisenAgain =
      gesture.trough < gesture.peak / ACCELERATION_FACTOR &&
      magnitude >
        Math.max(gesture.trough * ACCELERATION_FACTOR, STEP_DISTANCE / 2);
    const isWheelTurning =
      magnitude >= NOTCH_DISTANCE &&
      magnitude === gesture.peak &&
      delta === previous.delta;
    const hasReversed = delta * previous.delta < 0;
    if (
      timeMs - previous.timeMs > GESTURE_GAP_MS ||
      (timeMs - gesture.stepTimeMs > MIN_STEP_INTERVAL_MS &&
        (hasRisenAgain || isWheelTurning || hasReversed))
    ) {
      gesture = { distance: 0, peak: 0, trough: 0, stepTimeMs: Infinity };
    }
    previous = { delta, timeMs };

    gesture.distance += delta;
    gesture.trough =
      magnitude > gesture.peak
        ? magnitude
        : Math.min(gesture.trough, magnitude);
    gesture.peak = Math.max(gesture.peak, magnitude);
    const hasStepped = gesture.stepTimeMs <= timeMs;
    if (hasStepped || Math.abs(gesture.distance) < STEP_DISTANCE) return 0;
    gesture.stepTimeMs = timeMs;
    return Math.sign(gesture.distance);
  };
}
