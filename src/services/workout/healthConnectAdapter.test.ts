import {
  ExerciseType,
  type Permission,
  RecordingMethod,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { healthConnectState, resetHealthConnect } from '../../../test/fakes/healthConnect';
import { healthConnectAdapter } from './healthConnectAdapter';
import { NO_METRICS } from './workoutMetrics';
import type { EndedWorkout } from './workoutRecorder';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  ...jest.requireActual('../../../test/fakes/healthConnect'),
}));

const TIMES = { startTime: '2027-03-06T10:00:00.000Z', endTime: '2027-03-06T11:15:00.000Z' };
const INTERVAL = { start: Date.parse(TIMES.startTime), end: Date.parse(TIMES.endTime) };
const WORKOUT: EndedWorkout = {
  workoutId: 'squash-1',
  sport: 'squash',
  interval: INTERVAL,
  pauses: [],
  syncVersion: 2,
  previousMetrics: { heartRateAvg: null, calories: null },
};
const WRITE_EXERCISE: Permission = { accessType: 'write', recordType: 'ExerciseSession' };
const READ_PERMISSIONS: Permission[] = [
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
];

function setAggregates({ heartRate, kilocalories }: { heartRate: number; kilocalories: number }) {
  healthConnectState.aggregates = {
    HeartRate: {
      dataOrigins: [],
      BPM_AVG: heartRate,
      BPM_MIN: heartRate * 0.5,
      BPM_MAX: heartRate * 1.25,
      MEASUREMENTS_COUNT: heartRate === 0 ? 0 : 60,
    },
    ActiveCaloriesBurned: {
      dataOrigins: [],
      ACTIVE_CALORIES_TOTAL: {
        inKilocalories: kilocalories,
        inCalories: kilocalories * 1000,
        inKilojoules: kilocalories * 4.184,
        inJoules: kilocalories * 4184,
      },
    },
  };
}

beforeEach(resetHealthConnect);

describe('permission', () => {
  it('requests writing exercise and reading heart rate and active calories', async () => {
    await healthConnectAdapter.requestPermission();

    expect(healthConnectState.permissionRequests).toEqual([[WRITE_EXERCISE, ...READ_PERMISSIONS]]);
  });

  it('is granted when the player allows only the write', async () => {
    healthConnectState.promptResult = [WRITE_EXERCISE];

    expect(await healthConnectAdapter.requestPermission()).toBe('granted');
  });

  it('is denied when the player allows only the reads', async () => {
    healthConnectState.promptResult = READ_PERMISSIONS;

    expect(await healthConnectAdapter.requestPermission()).toBe('denied');
  });

  it('is read without a prompt', async () => {
    healthConnectState.grantedPermissions = [WRITE_EXERCISE];

    expect(await healthConnectAdapter.getPermission()).toBe('granted');
    expect(healthConnectState.permissionRequests).toEqual([]);
  });

  it.each(['SDK_UNAVAILABLE', 'SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'] as const)(
    'is unavailable, without a prompt, when the status is %s',
    async (statusName) => {
      healthConnectState.sdkStatus = SdkAvailabilityStatus[statusName];

      expect(await healthConnectAdapter.requestPermission()).toBe('unavailable');
      expect(healthConnectState.permissionRequests).toEqual([]);
    },
  );

  it('is changed in the Health Connect settings', async () => {
    await healthConnectAdapter.openSettings();

    expect(healthConnectState.openSettingsCount).toBe(1);
  });
});

describe('metrics', () => {
  it('reads the average heart rate of the interval', async () => {
    setAggregates({ heartRate: 142, kilocalories: 612 });

    expect(await healthConnectAdapter.readAverageHeartRate(INTERVAL)).toBe(142);
    expect(healthConnectState.aggregateRequests).toEqual([
      { recordType: 'HeartRate', timeRangeFilter: { operator: 'between', ...TIMES } },
    ]);
  });

  it('reads the active calories of the interval in kilocalories', async () => {
    setAggregates({ heartRate: 142, kilocalories: 612 });

    expect(await healthConnectAdapter.readActiveCalories(INTERVAL)).toBe(612);
    expect(healthConnectState.aggregateRequests).toEqual([
      { recordType: 'ActiveCaloriesBurned', timeRangeFilter: { operator: 'between', ...TIMES } },
    ]);
  });

  it('reads null where the library reports 0', async () => {
    setAggregates({ heartRate: 0, kilocalories: 0 });

    expect(await healthConnectAdapter.readAverageHeartRate(INTERVAL)).toBeNull();
    expect(await healthConnectAdapter.readActiveCalories(INTERVAL)).toBeNull();
  });
});

describe('saveWorkout', () => {
  it('inserts one session with its times and client record id, and no calories', async () => {
    await healthConnectAdapter.saveWorkout(WORKOUT, { heartRateAvg: 142, calories: 612 });

    expect(healthConnectState.insertedRecords).toEqual([
      {
        recordType: 'ExerciseSession',
        exerciseType: ExerciseType.SQUASH,
        ...TIMES,
        metadata: {
          clientRecordId: 'squash-1',
          clientRecordVersion: 2,
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        },
      },
    ]);
  });

  it.each([
    ['tennis', 'TENNIS'],
    ['badminton', 'BADMINTON'],
    ['squash', 'SQUASH'],
    ['tableTennis', 'TABLE_TENNIS'],
    ['racquetball', 'RACQUETBALL'],
  ] as const)('saves %s with the exercise type %s', async (sport, typeName) => {
    await healthConnectAdapter.saveWorkout({ ...WORKOUT, sport }, NO_METRICS);

    expect(healthConnectState.insertedRecords).toMatchObject([
      { exerciseType: ExerciseType[typeName] },
    ]);
  });

  it.each([
    ['padel', 'Padel'],
    ['beachTennis', 'Beach tennis'],
    ['pickleball', 'Pickleball'],
  ] as const)('saves %s as tennis with the title %s', async (sport, title) => {
    await healthConnectAdapter.saveWorkout({ ...WORKOUT, sport }, NO_METRICS);

    expect(healthConnectState.insertedRecords).toMatchObject([
      { exerciseType: ExerciseType.TENNIS, title },
    ]);
  });
});
