import type { Workout } from '../../services/database/workoutTable';
import type { MatchDetail } from '../../services/match/matchDetail';
import {
  storeSaveResult,
  storeSaveStatus,
  storeWorkoutId,
} from '../../services/match/workoutCommands';
import { containsPlay, toEndedWorkout } from '../../services/workout/workoutLifecycle';
import type { EndedWorkout, WorkoutRecorder } from '../../services/workout/workoutRecorder';
import type { Stores } from '../stores';
import { type LiveWorkout, ignoreFailure } from './liveWorkout';
import { getVersionKey, getWorkoutKey } from './workoutKey';

/** Resolves once the recorder has the request; the save itself continues in the background. */
export type BeginSave = (workout: Workout, match: MatchDetail) => Promise<void>;

/** Each version of a workout gets one attempt per launch. `onSettled` follows each attempt. */
export function createWorkoutSaver(
  recorder: WorkoutRecorder,
  stores: Stores,
  liveWorkout: LiveWorkout,
  onSettled: () => void,
): BeginSave {
  const { runCommand } = stores.matchStore.getState();
  const attemptedVersionKeys = new Set<string>();
  const inFlightWorkoutKeys = new Set<string>();

  /** The id is committed before the save, so that a retry replaces the workout and adds none. */
  async function acquireWorkoutId(workout: Workout, match: MatchDetail): Promise<string | null> {
    const workoutId = await liveWorkout.startRecorder(workout, match.sport);
    if (!workoutId) return null;
    const stored = await runCommand('workoutSaveFailed', (sql) =>
      storeWorkoutId(sql, workout, workoutId),
    );
    return stored && workoutId;
  }

  async function saveWorkout(workout: Workout, endedWorkout: EndedWorkout): Promise<void> {
    try {
      const metrics = await recorder.finish(endedWorkout);
      await runCommand('changeNotSaved', (sql) =>
        storeSaveResult(sql, workout, endedWorkout, metrics),
      );
      await stores.historyStore.getState().refreshHistory();
    } catch (error) {
      console.warn('The workout was not saved', error);
      // A retry at launch fails silently, because the player was told the first time.
      if (workout.saveStatus === 'failed') return;
      stores.messageStore.getState().showMessage('workoutSaveFailed');
      await runCommand('workoutSaveFailed', (sql) => storeSaveStatus(sql, workout, 'failed'));
    }
  }

  return async (workout, match) => {
    const workoutKey = getWorkoutKey(workout);
    const versionKey = getVersionKey(workout);
    // A later version waits for the one in flight, whose result it builds on.
    if (attemptedVersionKeys.has(versionKey) || inFlightWorkoutKeys.has(workoutKey)) return;
    attemptedVersionKeys.add(versionKey);

    if (!containsPlay(workout, match.events)) {
      ignoreFailure(recorder.discard());
      await runCommand('changeNotSaved', (sql) => storeSaveStatus(sql, workout, 'skipped'));
      return;
    }

    const workoutId = workout.workoutId ?? (await acquireWorkoutId(workout, match));
    if (!workoutId) return;
    inFlightWorkoutKeys.add(workoutKey);
    void saveWorkout(workout, toEndedWorkout(workout, workoutId, match.sport)).finally(() => {
      inFlightWorkoutKeys.delete(workoutKey);
      onSettled();
    });
  };
}
