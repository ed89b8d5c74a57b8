import { AuthorizationStatus, WorkoutActivityType } from '@kingstinct/react-native-healthkit/types';
import { Linking } from 'react-native';
import { APP_SOURCE, healthKitState, resetHealthKit } from '../../../test/fakes/healthKit';
import { healthKitAdapter } from './healthKitAdapter';
import { NO_METRICS } from './workoutMetrics';
import type { EndedWorkout } from './workoutRecorder';

jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('../../../test/fakes/healthKit'),
);

const START_DATE = new Date('2027-03-06T10:00:00Z');
const END_DATE = new Date('2027-03-06T11:15:00Z');
const INTERVAL = { start: START_DATE.getTime(), end: END_DATE.getTime() };
const WORKOUT: EndedWorkout = {
  workoutId: 'padel-1',
  sport: 'padel',
  interval: INTERVAL,
  pauses: [],
  syncVersion: 2,
  previousMetrics: { heartRateAvg: null, calories: null },
};
const EXPECTED_FILTER = {
  date: { startDate: START_DATE, endDate: END_DATE, strictStartDate: true },
  NOT: [{ sources: [APP_SOURCE] }],
};

beforeEach(resetHealthKit);

describe('permission', () => {
  it('requests writing workouts and reading heart rate and active energy', async () => {
    await healthKitAdapter.requestPermission();

    expect(healthKitState.authorizationRequests).toEqual([
      {
        toShare: ['HKWorkoutTypeIdentifier'],
        toRead: ['HKQuantityTypeIdentifierHeartRate', 'HKQuantityTypeIdentifierActiveEnergyBurned'],
      },
    ]);
  });

  it('is granted when the player allows writing workouts', async () => {
    expect(await healthKitAdapter.requestPermission()).toBe('granted');
  });

  it('is denied when the player refuses, although the request succeeds', async () => {
    healthKitState.promptResult = AuthorizationStatus.sharingDenied;

    expect(await healthKitAdapter.requestPermission()).toBe('denied');
  });

  it('is read without a prompt', async () => {
    expect(await healthKitAdapter.getPermission()).toBe('denied');
    expect(healthKitState.authorizationRequests).toEqual([]);
  });

  it('is unavailable, without a prompt, on a device that has no HealthKit', async () => {
    healthKitState.isAvailable = false;

    expect(await healthKitAdapter.requestPermission()).toBe('unavailable');
    expect(healthKitState.authorizationRequests).toEqual([]);
  });

  it('is changed in the Health app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL');

    await healthKitAdapter.openSettings();

    expect(openUrl).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('metrics', () => {
  it('reads the average heart rate in beats per minute', async () => {
    healthKitState.statistics = {
      sources: [],
      averageQuantity: { unit: 'count/min', quantity: 142.4 },
    };

    expect(await healthKitAdapter.readAverageHeartRate(INTERVAL)).toBe(142.4);
    expect(healthKitState.queries).toEqual([
      [
        'HKQuantityTypeIdentifierHeartRate',
        ['discreteAverage'],
        { filter: EXPECTED_FILTER, unit: 'count/min' },
      ],
    ]);
  });

  it('reads the active energy of other sources in kilocalories', async () => {
    healthKitState.statistics = { sources: [], sumQuantity: { unit: 'kcal', quantity: 612 } };

    expect(await healthKitAdapter.readActiveCalories(INTERVAL)).toBe(612);
    expect(healthKitState.queries).toEqual([
      [
        'HKQuantityTypeIdentifierActiveEnergyBurned',
        ['cumulativeSum'],
        { filter: EXPECTED_FILTER, unit: 'kcal' },
      ],
    ]);
  });

  it('reads null without samples', async () => {
    expect(await healthKitAdapter.readAverageHeartRate(INTERVAL)).toBeNull();
    expect(await healthKitAdapter.readActiveCalories(INTERVAL)).toBeNull();
  });
});

describe('saveWorkout', () => {
  it('sends the times, the energy total and the sync identifier, and no samples', async () => {
    await healthKitAdapter.saveWorkout(WORKOUT, { heartRateAvg: 142, calories: 612 });

    expect(healthKitState.savedWorkouts).toEqual([
      [
        WorkoutActivityType.tennis,
        [],
        START_DATE,
        END_DATE,
        { energyBurned: 612 },
        {
          HKMetadataKeySyncIdentifier: 'padel-1',
          HKMetadataKeySyncVersion: 2,
          RallydotSport: 'padel',
        },
      ],
    ]);
  });

  it('sends no energy total when no calories were measured', async () => {
    await healthKitAdapter.saveWorkout(WORKOUT, NO_METRICS);

    expect(healthKitState.savedWorkouts.map(([, , , , totals]) => totals)).toEqual([undefined]);
  });

  it.each([
    ['tennis', 'tennis'],
    ['padel', 'tennis'],
    ['beachTennis', 'tennis'],
    ['badminton', 'badminton'],
    ['squash', 'squash'],
    ['tableTennis', 'tableTennis'],
    ['pickleball', 'pickleball'],
    ['racquetball', 'racquetball'],
  ] as const)('saves %s with the activity type %s', async (sport, typeName) => {
    await healthKitAdapter.saveWorkout({ ...WORKOUT, sport }, NO_METRICS);

    expect(healthKitState.savedWorkouts.map(([activityType]) => activityType)).toEqual([
      WorkoutActivityType[typeName],
    ]);
  });
});
