import { combineMeasurements, getActiveIntervals } from './workoutMetrics';
import type {
  EndedWorkout,
  TimeInterval,
  WorkoutMetrics,
  WorkoutRecorder,
} from './workoutRecorder';

type MetricReader = (interval: TimeInterval) => Promise<number | null>;

/** A phone's fitness store. It measures nothing itself, and holds what a wearable has synced. */
export interface HealthAdapter extends Pick<
  WorkoutRecorder,
  'destination' | 'getPermission' | 'requestPermission' | 'openSettings'
> {
  /** Resolves to beats per minute, or to `null` without samples. */
  readonly readAverageHeartRate: MetricReader;
  /** Resolves to the kilocalories that other apps recorded, or to `null` without samples. */
  readonly readActiveCalories: MetricReader;
  /** Replaces any save of the same `workoutId` with a lower `syncVersion`. Writes no samples. */
  saveWorkout(workout: EndedWorkout, metrics: WorkoutMetrics): Promise<void>;
}

export function createHealthRecorder(adapter: HealthAdapter): WorkoutRecorder {
  // Nothing is measured live: `finish` receives the times and reads the samples afterwards.
  const doNothing = () => Promise.resolve();
  return {
    destination: adapter.destination,
    getPermission: adapter.getPermission,
    requestPermission: adapter.requestPermission,
    openSettings: adapter.openSettings,
    start: (sport, startedAt) => Promise.resolve(`${sport}-${startedAt}`),
    pause: doNothing,
    resume: doNothing,
    reportActivity: doNothing,
    discard: doNothing,
    async finish(workout) {
      const metrics = await readMetrics(adapter, workout);
      await adapter.saveWorkout(workout, metrics);
      return metrics;
    },
  };
}

/**
 * Reads the whole workout each time, so `previousMetrics` is never added to the result. It only
 * supplies a metric that can no longer be read, which the new save would otherwise erase.
 */
async function readMetrics(adapter: HealthAdapter, workout: EndedWorkout): Promise<WorkoutMetrics> {
  const intervals = getActiveIntervals(workout.interval, workout.pauses);
  const [heartRates, calories] = await Promise.all([
    readIntervals(adapter.readAverageHeartRate, intervals),
    readIntervals(adapter.readActiveCalories, intervals),
  ]);
  const metrics = combineMeasurements(
    intervals.map(({ start, end }, index) => ({
      metrics: { heartRateAvg: heartRates[index] ?? null, calories: calories[index] ?? null },
      durationMs: end - start,
    })),
  );
  const { previousMetrics } = workout;
  return {
    heartRateAvg: metrics.heartRateAvg ?? previousMetrics.heartRateAvg,
    calories: metrics.calories ?? previousMetrics.calories,
  };
}

/**
 * Resolves to no values if any read rejects, because a partial total would be wrong. The player
 * can refuse a read and still allow the save, so a rejection must not fail the workout.
 */
function readIntervals(
  readMetric: MetricReader,
  intervals: readonly TimeInterval[],
): Promise<(number | null)[]> {
  return Promise.all(intervals.map((interval) => readMetric(interval))).catch(() => []);
}
