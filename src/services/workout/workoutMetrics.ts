import type { TimeInterval, WorkoutMetrics } from './workoutRecorder';

export const NO_METRICS: WorkoutMetrics = { heartRateAvg: null, calories: null };

export interface Measurement {
  readonly metrics: WorkoutMetrics;
  readonly durationMs: number;
}

/** Returns the non-empty parts of `interval` that lie outside the ascending `pauses`. */
export function getActiveIntervals(
  interval: TimeInterval,
  pauses: readonly TimeInterval[],
): TimeInterval[] {
  const starts = [interval.start, ...pauses.map((pause) => pause.end)];
  return starts
    .map((start, index) => ({
      start: Math.max(start, interval.start),
      end: Math.min(pauses[index]?.start ?? interval.end, interval.end),
    }))
    .filter(({ start, end }) => start < end);
}

export function getActiveDurationMs(
  interval: TimeInterval,
  pauses: readonly TimeInterval[],
): number {
  return sumValues(getActiveIntervals(interval, pauses).map(({ start, end }) => end - start));
}

/** Weights heart rate by duration and adds calories, ignoring what was not measured. */
export function combineMeasurements(measurements: readonly Measurement[]): WorkoutMetrics {
  const heartRates = measurements.flatMap(({ metrics: { heartRateAvg }, durationMs }) =>
    heartRateAvg === null ? [] : [{ heartRateAvg, durationMs }],
  );
  const heartRateDurationMs = sumValues(heartRates.map((entry) => entry.durationMs));
  const weightedSum = sumValues(heartRates.map((entry) => entry.heartRateAvg * entry.durationMs));
  const calories = measurements.flatMap(({ metrics }) => metrics.calories ?? []);
  return {
    heartRateAvg: heartRateDurationMs > 0 ? Math.round(weightedSum / heartRateDurationMs) : null,
    calories: calories.length > 0 ? sumValues(calories) : null,
  };
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
