import { Platform } from 'react-native';
import { createHealthRecorder } from './healthAdapter';
import { healthConnectAdapter } from './healthConnectAdapter';
import { healthKitAdapter } from './healthKitAdapter';
import type { WorkoutRecorder } from './workoutRecorder';

/** Each health library can be imported on the other platform, where it loads no native module. */
export function createPhoneRecorder(): WorkoutRecorder {
  return createHealthRecorder(Platform.OS === 'ios' ? healthKitAdapter : healthConnectAdapter);
}
