import type { WorkoutPermission } from '../../src/services/workout/workoutRecorder';
import type { HealthServices } from '../modules/health-services/types';

const READ_HEART_RATE_API_LEVEL = 36;
/** The ongoing activity needs this permission, but measuring does not. */
const NOTIFICATION_PERMISSION = 'android.permission.POST_NOTIFICATIONS';

export async function getSensorPermission(
  healthServices: HealthServices,
  apiLevel: number,
): Promise<WorkoutPermission> {
  if (!(await healthServices.isAvailable())) return 'unavailable';
  const isGranted = await healthServices.hasPermissions(getPermissionNames(apiLevel));
  return isGranted ? 'granted' : 'denied';
}

export async function requestSensorPermission(
  healthServices: HealthServices,
  apiLevel: number,
): Promise<WorkoutPermission> {
  if (!(await healthServices.isAvailable())) return 'unavailable';
  await healthServices.requestPermissions([
    ...getPermissionNames(apiLevel),
    NOTIFICATION_PERMISSION,
  ]);
  return getSensorPermission(healthServices, apiLevel);
}

function getPermissionNames(apiLevel: number): string[] {
  const heartRatePermission =
    apiLevel >= READ_HEART_RATE_API_LEVEL
      ? 'android.permission.health.READ_HEART_RATE'
      : 'android.permission.BODY_SENSORS';
  return [heartRatePermission, 'android.permission.ACTIVITY_RECOGNITION'];
}
