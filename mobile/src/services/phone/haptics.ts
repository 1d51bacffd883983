import HapticFeedback, { HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticKind } from '../types';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  press: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export function playHaptic(kind: HapticKind): void {
  HapticFeedback.trigger(FEEDBACK_TYPES[kind]);
}
