import {
  combineMeasurements,
  getActiveDurationMs,
} from '../../src/services/workout/workoutMetrics';
import type {
  EndedWorkout,
  TimeInterval,
  WorkoutMetrics,
} from '../../src/services/workout/workoutRecorder';
import type { ExerciseTotals } from '../modules/health-services/types';

/** The totals of one exercise from its `start` to `end`. A workout can span several exercises. */
export interface Checkpoint extends TimeInterval {
  readonly workoutId: string;
  readonly metrics: WorkoutMetrics;
}

/** Moves `checkpoint` to `end`. A total that is missing or 0 keeps its earlier value. */
export function advanceCheckpoint(
  checkpoint: Checkpoint,
  totals: ExerciseTotals,
  end: number,
): Checkpoint {
  const metrics = {
    heartRateAvg: roundReading(totals.heartRateAvg) ?? checkpoint.metrics.heartRateAvg,
    calories: roundReading(totals.calories) ?? checkpoint.metrics.calories,
  };
  return { ...checkpoint, end, metrics };
}

/** Combines every exercise of the workout, including those from before an undone win. */
export function getWorkoutMetrics(
  { workoutId, pauses }: EndedWorkout,
  checkpoints: readonly Checkpoint[],
): WorkoutMetrics {
  return combineMeasurements(
    checkpoints
      .filter((checkpoint) => checkpoint.workoutId === workoutId)
      .map((checkpoint) => ({
        metrics: checkpoint.metrics,
        durationMs: getActiveDurationMs(checkpoint, pauses),
      })),
  );
}

function roundReading(value: number | null): number | null {
  const rounded = Math.round(value ?? 0);
  return rounded > 0 ? rounded : null;
}
