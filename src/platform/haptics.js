import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
};

export const haptics = {
  trigger: kind => trigger(FEEDBACK_TYPES[kind]),
};
