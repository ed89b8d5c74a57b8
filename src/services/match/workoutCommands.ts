import type { Sql } from '../database/connection';
import { type Workout, selectUnsavedMatchIds } from '../database/workoutTable';
import {
  combineWorkoutMetrics,
  endIdleWorkout,
  setWorkoutPaused,
} from '../workout/workoutLifecycle';
import type { EndedWorkout, WorkoutMetrics } from '../workout/workoutRecorder';
import { type MatchDetail, loadMatch, storeMatch } from './matchDetail';

// Each command returns the changed match, or `null` when the match no longer exists.

async function updateWorkouts(
  sql: Sql,
  matchId: string,
  update: (workout: Workout) => Workout,
  matchChanges: Partial<MatchDetail> = {},
): Promise<MatchDetail | null> {
  const previous = await loadMatch(sql, matchId);
  if (!previous) return null;
  const workouts = previous.workouts.map(update);
  if (workouts.every((workout, index) => workout === previous.workouts[index])) return previous;

  const workoutId = workouts.find((workout) => workout.workoutId)?.workoutId ?? null;
  const metrics = combineWorkoutMetrics(workouts);
  return storeMatch(
    sql,
    { ...previous, ...matchChanges, ...metrics, workoutId, workouts },
    previous,
  );
}

/** Applies `update` to the stored row of `target`, which may have changed since it was read. */
function updateWorkout(
  sql: Sql,
  target: Workout,
  update: (stored: Workout) => Workout,
  matchChanges?: Partial<MatchDetail>,
): Promise<MatchDetail | null> {
  const updateTarget = (stored: Workout) => (stored.seq === target.seq ? update(stored) : stored);
  return updateWorkouts(sql, target.matchId, updateTarget, matchChanges);
}

/** An outcome settles the save status only if no undo has reopened the workout since `attempt`. */
function settleAttempt(
  stored: Workout,
  attempt: Workout,
  saveStatus: Workout['saveStatus'],
): Workout {
  const isCurrent = stored.saveStatus !== 'recording' && stored.syncVersion === attempt.syncVersion;
  return isCurrent ? { ...stored, saveStatus } : stored;
}

/** Ends the idle workouts, and returns the matches whose workouts are recording or unsaved. */
export async function collectUnsavedMatches(sql: Sql, now: number): Promise<MatchDetail[]> {
  const matches: MatchDetail[] = [];
  for (const matchId of await selectUnsavedMatchIds(sql)) {
    const match = await updateWorkouts(sql, matchId, (workout) => endIdleWorkout(workout, now));
    if (match) matches.push(match);
  }
  return matches;
}

export function storePaused(
  sql: Sql,
  matchId: string,
  isPaused: boolean,
  now: number,
): Promise<MatchDetail | null> {
  return updateWorkouts(sql, matchId, (workout) =>
    workout.saveStatus === 'recording' ? setWorkoutPaused(workout, isPaused, now) : workout,
  );
}

export function storeWorkoutId(
  sql: Sql,
  workout: Workout,
  workoutId: string,
): Promise<MatchDetail | null> {
  return updateWorkout(sql, workout, (stored) => ({ ...stored, workoutId }));
}

/** The match continues without this or any further workout. */
export function storeStartFailure(sql: Sql, workout: Workout): Promise<MatchDetail | null> {
  return updateWorkout(sql, workout, (stored) => ({ ...stored, saveStatus: 'skipped' }), {
    recordWorkout: false,
  });
}

export function storeSaveResult(
  sql: Sql,
  attempt: Workout,
  saved: EndedWorkout,
  { heartRateAvg, calories }: WorkoutMetrics,
): Promise<MatchDetail | null> {
  return updateWorkout(sql, attempt, (stored) => ({
    ...settleAttempt(stored, attempt, 'saved'),
    workoutId: saved.workoutId,
    measuredUntil: saved.interval.end,
    heartRateAvg: heartRateAvg === null ? null : Math.round(heartRateAvg),
    calories,
  }));
}

export function storeSaveStatus(
  sql: Sql,
  attempt: Workout,
  saveStatus: 'failed' | 'skipped',
): Promise<MatchDetail | null> {
  return updateWorkout(sql, attempt, (stored) => settleAttempt(stored, attempt, saveStatus));
}
