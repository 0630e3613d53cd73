import {Vibration} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from './haptics';

const CUE_DURATION_MS = 500;

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const phoneHaptics: Haptics = {
  playHaptic(kind) {
    if (kind === 'cue') {
      // Haptic feedback needs a visible app, and iOS plays a vibration pattern from JS timers.
      Vibration.vibrate(CUE_DURATION_MS);
    } else {
      trigger(FEEDBACK_TYPES[kind]);
    }
  },
};
