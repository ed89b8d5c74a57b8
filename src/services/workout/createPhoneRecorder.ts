import { Platform } from 'react-native';
import { healthConnectStore } from './healthConnectStore';
import { healthKitStore } from './healthKitStore';
import { createHealthStoreRecorder } from './healthStore';
import type { WorkoutRecorder } from './workoutRecorder';

/** Each health library can be imported on the other platform, where it loads no native module. */
export function createPhoneRecorder(): WorkoutRecorder {
  return createHealthStoreRecorder(Platform.OS === 'ios' ? healthKitStore : healthConnectStore);
}
