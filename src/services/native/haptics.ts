import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, HapticsService } from '../haptics';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export function createHapticsService(): HapticsService {
  return { playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]) };
}
