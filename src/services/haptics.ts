import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

export interface Haptics {
  playPoint(): void;
  playUndo(): void;
}

// A device without a haptic engine rejects; scoring continues without the feedback.
export const deviceHaptics: Haptics = {
  playPoint: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
  // A pattern of pulses, which differs from a point even without amplitude control.
  playUndo: () => void notificationAsync(NotificationFeedbackType.Warning).catch(() => {}),
};
