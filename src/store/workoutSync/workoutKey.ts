import type { Workout } from '../../services/database/workoutTable';

export function getWorkoutKey({ matchId, seq }: Workout): string {
  return `${matchId}/${seq}`;
}

/** Also differs each time the same workout is ended and reopened. */
export function getVersionKey(workout: Workout): string {
  return `${getWorkoutKey(workout)}/${workout.syncVersion}`;
}
