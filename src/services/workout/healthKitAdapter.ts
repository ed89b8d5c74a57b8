import {
  authorizationStatusFor,
  currentAppSource,
  type FilterForSamples,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  requestAuthorization,
  saveWorkoutSample,
} from '@kingstinct/react-native-healthkit';
import { AuthorizationStatus, WorkoutActivityType } from '@kingstinct/react-native-healthkit/types';
import { Linking } from 'react-native';
import type { Sport } from '../../scoring';
import type { HealthAdapter } from './healthAdapter';
import type { TimeInterval, WorkoutPermission } from './workoutRecorder';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const ACTIVE_ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';

// Health access is changed in the Health app, not on the page that `Linking.openSettings` opens.
const HEALTH_APP_URL = 'x-apple-health://';

// HealthKit has no type for padel or beach tennis; its `paddleSports` means canoeing.
const ACTIVITY_TYPES: Record<Sport, WorkoutActivityType> = {
  tennis: WorkoutActivityType.tennis,
  padel: WorkoutActivityType.tennis,
  beachTennis: WorkoutActivityType.tennis,
  badminton: WorkoutActivityType.badminton,
  squash: WorkoutActivityType.squash,
  tableTennis: WorkoutActivityType.tableTennis,
  pickleball: WorkoutActivityType.pickleball,
  racquetball: WorkoutActivityType.racquetball,
};

export const healthKitAdapter: HealthAdapter = {
  destination: 'appleHealth',
  getPermission,

  async requestPermission() {
    if (isHealthDataAvailable()) {
      // The result says only that the prompt completed, not what the player chose.
      await requestAuthorization({
        toShare: [WORKOUT_TYPE],
        toRead: [HEART_RATE_TYPE, ACTIVE_ENERGY_TYPE],
      });
    }
    return getPermission();
  },

  openSettings: () => Linking.openURL(HEALTH_APP_URL),

  async readAverageHeartRate(interval) {
    const statistics = await queryStatisticsForQuantity(HEART_RATE_TYPE, ['discreteAverage'], {
      filter: createSampleFilter(interval),
      unit: 'count/min',
    });
    return statistics.averageQuantity?.quantity ?? null;
  },

  async readActiveCalories(interval) {
    const statistics = await queryStatisticsForQuantity(ACTIVE_ENERGY_TYPE, ['cumulativeSum'], {
      filter: createSampleFilter(interval),
      unit: 'kcal',
    });
    return statistics.sumQuantity?.quantity || null;
  },

  async saveWorkout({ workoutId, sport, interval, syncVersion }, { calories }) {
    // The sample array stays empty: samples in it are written anew and would double the calories.
    await saveWorkoutSample(
      ACTIVITY_TYPES[sport],
      [],
      new Date(interval.start),
      new Date(interval.end),
      calories === null ? undefined : { energyBurned: calories },
      {
        // The library passes keys on unchanged, and these are the values of HealthKit's constants.
        HKMetadataKeySyncIdentifier: workoutId,
        HKMetadataKeySyncVersion: syncVersion,
        RallydotSport: sport,
      },
    );
  },
};

async function getPermission(): Promise<WorkoutPermission> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const status = authorizationStatusFor(WORKOUT_TYPE);
  return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
}

/**
 * `strictStartDate` counts a sample that spans a pause in one interval only. Leaving out this
 * app's source keeps the energy total of an earlier save out of the next one.
 */
function createSampleFilter({ start, end }: TimeInterval): FilterForSamples {
  return {
    date: { startDate: new Date(start), endDate: new Date(end), strictStartDate: true },
    NOT: [{ sources: [currentAppSource()] }],
  };
}
