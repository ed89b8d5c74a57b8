import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { AuthorizationStatus } from '@kingstinct/react-native-healthkit/types';

type Library = typeof HealthKit;

interface HealthKitState {
  isAvailable: boolean;
  workoutStatus: AuthorizationStatus;
  /** What the player chooses in the prompt. */
  promptResult: AuthorizationStatus;
  statistics: HealthKit.QueryStatisticsResponse;
  readonly authorizationRequests: Parameters<Library['requestAuthorization']>[0][];
  readonly queries: Parameters<Library['queryStatisticsForQuantity']>[];
  readonly savedWorkouts: Parameters<Library['saveWorkoutSample']>[];
}

const SOURCE = { name: 'Rallydot', bundleIdentifier: 'app.rallydot' };

export const APP_SOURCE: ReturnType<Library['currentAppSource']> = {
  ...SOURCE,
  toJSON: () => SOURCE,
  equals: (other) => other === APP_SOURCE,
  dispose: () => {},
};

function createState(): HealthKitState {
  return {
    isAvailable: true,
    workoutStatus: AuthorizationStatus.notDetermined,
    promptResult: AuthorizationStatus.sharingAuthorized,
    statistics: { sources: [] },
    authorizationRequests: [],
    queries: [],
    savedWorkouts: [],
  };
}

export const healthKitState = createState();

export function resetHealthKit(): void {
  Object.assign(healthKitState, createState());
}

export const isHealthDataAvailable: Library['isHealthDataAvailable'] = () =>
  healthKitState.isAvailable;

export const currentAppSource: Library['currentAppSource'] = () => APP_SOURCE;

export const authorizationStatusFor: Library['authorizationStatusFor'] = (type) =>
  type === 'HKWorkoutTypeIdentifier'
    ? healthKitState.workoutStatus
    : AuthorizationStatus.notDetermined;

/** Resolves to `true` whatever the player chooses, as HealthKit does. */
export const requestAuthorization: Library['requestAuthorization'] = async (request) => {
  healthKitState.authorizationRequests.push(request);
  healthKitState.workoutStatus = healthKitState.promptResult;
  return true;
};

export const queryStatisticsForQuantity: Library['queryStatisticsForQuantity'] = async (
  ...query
) => {
  healthKitState.queries.push(query);
  return healthKitState.statistics;
};

/** Omits the library's result, a native proxy that the adapter does not use. */
export async function saveWorkoutSample(
  ...workout: Parameters<Library['saveWorkoutSample']>
): Promise<void> {
  healthKitState.savedWorkouts.push(workout);
}
