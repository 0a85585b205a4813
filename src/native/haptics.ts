import {type HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticEffect, Haptics} from '@core/platform';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export const haptics: Haptics = {
  trigger: effect => trigger(FEEDBACK_TYPES[effect]),
};
