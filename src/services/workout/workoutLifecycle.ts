import type { Sport } from '../../scoring';
import type { PointEvent } from '../database/eventTable';
import type { Match } from '../database/matchTable';
import type { Workout } from '../database/workoutTable';
import { exceedsIdleTimeout } from '../idleTimeout';
import { combineMeasurements, getActiveDurationMs } from './workoutMetrics';
import type { EndedWorkout, TimeInterval, WorkoutMetrics } from './workoutRecorder';

export function createWorkout(matchId: string, seq: number, startedAt: number): Workout {
  return {
    matchId,
    seq,
    workoutId: null,
    startedAt,
    lastActivityAt: startedAt,
    pauses: [],
    pausedAt: null,
    saveStatus: 'recording',
    syncVersion: 0,
    measuredUntil: null,
    heartRateAvg: null,
    calories: null,
  };
}

export function findRecordingWorkout(workouts: readonly Workout[]): Workout | undefined {
  return workouts.find((workout) => workout.saveStatus === 'recording');
}

export type RecordingStatus = 'recording' | 'paused';

export function getRecordingStatus(workouts: readonly Workout[]): RecordingStatus | null {
  const workout = findRecordingWorkout(workouts);
  if (!workout) return null;
  return workout.pausedAt === null ? 'recording' : 'paused';
}

function endWorkout(workout: Workout): Workout {
  return { ...workout, saveStatus: 'pending', syncVersion: workout.syncVersion + 1 };
}

export function endIdleWorkout(workout: Workout, now: number): Workout {
  const isIdle =
    workout.saveStatus === 'recording' && exceedsIdleTimeout(workout.lastActivityAt, now);
  return isIdle ? endWorkout(workout) : workout;
}

/** Returns the workouts of `match` after an event, an undo or an abandon at `now`. */
export function applyActivity(
  workouts: readonly Workout[],
  match: Pick<Match, 'id' | 'status' | 'recordWorkout'>,
  now: number,
): readonly Workout[] {
  const latest = workouts.at(-1);
  // A failed start clears `recordWorkout`, but a later workout may be recording by then.
  if (!latest || (!match.recordWorkout && latest.saveStatus !== 'recording')) return workouts;
  const earlierWorkouts = workouts.slice(0, -1);
  const isActive = match.status === 'active';

  if (exceedsIdleTimeout(latest.lastActivityAt, now)) {
    const furtherWorkouts = isActive ? [createWorkout(match.id, latest.seq + 1, now)] : [];
    return [...earlierWorkouts, endIdleWorkout(latest, now), ...furtherWorkouts];
  }

  // Setting the status also reopens the workout that an undone win had ended.
  const lastActivityAt = Math.max(latest.lastActivityAt, now);
  const extended: Workout = { ...latest, lastActivityAt, saveStatus: 'recording' };
  return [...earlierWorkouts, isActive ? extended : endWorkout(extended)];
}

export function setWorkoutPaused(workout: Workout, isPaused: boolean, now: number): Workout {
  const { pauses, pausedAt } = workout;
  if (isPaused === (pausedAt !== null)) return workout;
  // The lower bounds keep the pauses ascending when the clock is set backwards.
  if (pausedAt === null) {
    return { ...workout, pausedAt: Math.max(now, pauses.at(-1)?.end ?? workout.startedAt) };
  }
  const pause = { start: pausedAt, end: Math.max(now, pausedAt) };
  return { ...workout, pauses: [...pauses, pause], pausedAt: null };
}

/** A workout without a duration or without a rally is not saved. */
export function containsPlay(workout: Workout, events: readonly PointEvent[]): boolean {
  const { startedAt, lastActivityAt } = workout;
  return (
    startedAt < lastActivityAt &&
    events.some(({ kind, at }) => kind === 'point' && at >= startedAt && at <= lastActivityAt)
  );
}

function getPausesUntil({ pauses, pausedAt }: Workout, end: number): TimeInterval[] {
  const openPauses = pausedAt === null ? [] : [{ start: pausedAt, end }];
  return [...pauses, ...openPauses]
    .map((pause) => ({ start: pause.start, end: Math.min(pause.end, end) }))
    .filter((pause) => pause.start < pause.end);
}

export function toEndedWorkout(workout: Workout, workoutId: string, sport: Sport): EndedWorkout {
  const { startedAt, lastActivityAt, syncVersion, heartRateAvg, calories } = workout;
  return {
    workoutId,
    sport,
    interval: { start: startedAt, end: lastActivityAt },
    pauses: getPausesUntil(workout, lastActivityAt),
    syncVersion,
    previousMetrics: { heartRateAvg, calories },
  };
}

export function combineWorkoutMetrics(workouts: readonly Workout[]): WorkoutMetrics {
  return combineMeasurements(
    workouts.map((workout) => {
      const end = workout.measuredUntil ?? workout.startedAt;
      const interval = { start: workout.startedAt, end };
      return {
        metrics: workout,
        durationMs: getActiveDurationMs(interval, getPausesUntil(workout, end)),
      };
    }),
  );
}
