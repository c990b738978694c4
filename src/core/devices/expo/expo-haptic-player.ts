import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticPlayer } from '@/core/devices/feedback';

import { callNativeBestEffort } from './native-call';
import { ALERT_VIBRATION_PATTERN } from './notification-channels';

export const expoHapticPlayer: HapticPlayer = {
  playSelection: () => void callNativeBestEffort(Haptics.selectionAsync),
  // Haptic feedback is too faint for a phone in a pocket on a train.
  playAlert: () => Vibration.vibrate(ALERT_VIBRATION_PATTERN),
};
