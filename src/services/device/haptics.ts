import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../haptics';

const PLAYERS_BY_FEEDBACK: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createDeviceHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      PLAYERS_BY_FEEDBACK[feedback]().catch(() => undefined);
    },
  };
}
