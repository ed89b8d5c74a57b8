import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export interface Haptics {
  playPoint(): void;
  playUndo(): void;
}

function playImpact(style: ImpactFeedbackStyle): void {
  // A device without a haptic engine rejects; scoring continues without the feedback.
  impactAsync(style).catch(() => {});
}

export const deviceHaptics: Haptics = {
  playPoint: () => playImpact(ImpactFeedbackStyle.Light),
  playUndo: () => playImpact(ImpactFeedbackStyle.Heavy),
};
