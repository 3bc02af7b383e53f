import HapticFeedback from 'react-native-haptic-feedback';

import type { HapticService } from '@app/services';

const FEEDBACK_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const hapticService: HapticService = {
  trigger: feedback => HapticFeedback.trigger(FEEDBACK_TYPES[feedback]),
};
