import type { HapticService } from '@app/services';

const VIBRATION_PATTERNS_MS = {
  selection: 5,
  success: 15,
  error: [20, 60, 20],
};

export const hapticService: HapticService = {
  trigger(feedback) {
    // Safari has no vibration, and Chromium logs an error before the first user gesture.
    if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) {
      navigator.vibrate(VIBRATION_PATTERNS_MS[feedback]);
    }
  },
};
