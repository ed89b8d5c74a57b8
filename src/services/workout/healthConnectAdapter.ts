import {
  type AggregateResult,
  type AggregateResultRecordType,
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  type Permission,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { Sport } from '../../scoring';
import type { HealthAdapter } from './healthAdapter';
import type { TimeInterval, WorkoutPermission } from './workoutRecorder';

const PERMISSIONS: Permission[] = [
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
];

// A sport that Health Connect has no type for is saved as tennis, with its own name as the title.
const EXERCISES: Record<Sport, { exerciseType: number; title?: string }> = {
  tennis: { exerciseType: ExerciseType.TENNIS },
  padel: { exerciseType: ExerciseType.TENNIS, title: 'Padel' },
  beachTennis: { exerciseType: ExerciseType.TENNIS, title: 'Beach tennis' },
  badminton: { exerciseType: ExerciseType.BADMINTON },
  squash: { exerciseType: ExerciseType.SQUASH },
  tableTennis: { exerciseType: ExerciseType.TABLE_TENNIS },
  pickleball: { exerciseType: ExerciseType.TENNIS, title: 'Pickleball' },
  racquetball: { exerciseType: ExerciseType.RACQUETBALL },
};

// Any operation can be the first of a process, so each calls `initialize`, which may be repeated.
export const healthConnectAdapter: HealthAdapter = {
  destination: 'healthConnect',
  getPermission: () => resolvePermission(getGrantedPermissions),
  requestPermission: () => resolvePermission(() => requestPermission(PERMISSIONS)),
  openSettings: async () => openHealthConnectSettings(),

  // The library reports an aggregate without samples as 0.
  async readAverageHeartRate(interval) {
    const aggregate = await readAggregate('HeartRate', interval);
    return aggregate.BPM_AVG || null;
  },

  async readActiveCalories(interval) {
    const aggregate = await readAggregate('ActiveCaloriesBurned', interval);
    return aggregate.ACTIVE_CALORIES_TOTAL.inKilocalories || null;
  },

  async saveWorkout({ workoutId, sport, interval, syncVersion }) {
    await initialize();
    await insertRecords([
      {
        recordType: 'ExerciseSession',
        ...EXERCISES[sport],
        ...formatInterval(interval),
        metadata: {
          clientRecordId: workoutId,
          clientRecordVersion: syncVersion,
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        },
      },
    ]);
  },
};

/** Only the write permission decides the result: a workout can be saved without its metrics. */
async function resolvePermission(
  loadGrantedPermissions: () => ReturnType<typeof requestPermission>,
): Promise<WorkoutPermission> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return 'unavailable';
  }
  await initialize();
  const canWrite = (await loadGrantedPermissions()).some(
    ({ accessType, recordType }) => accessType === 'write' && recordType === 'ExerciseSession',
  );
  return canWrite ? 'granted' : 'denied';
}

async function readAggregate<RecordType extends AggregateResultRecordType>(
  recordType: RecordType,
  interval: TimeInterval,
): Promise<AggregateResult<RecordType>> {
  await initialize();
  return aggregateRecord({
    recordType,
    timeRangeFilter: { operator: 'between', ...formatInterval(interval) },
  });
}

function formatInterval({ start, end }: TimeInterval) {
  return { startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString() };
}
