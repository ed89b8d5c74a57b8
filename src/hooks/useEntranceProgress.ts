import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../constants/theme';

/** Runs from 0 to 1 on mount. With Reduce Motion on, Reanimated skips to 1. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);
  return progress;
}
