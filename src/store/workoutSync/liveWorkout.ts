import type { Sport } from '../../scoring';
import type { Workout } from '../../services/database/workoutTable';
import { storeStartFailure, storeWorkoutId } from '../../services/match/workoutCommands';
import { RecorderBusyError, type WorkoutRecorder } from '../../services/workout/workoutRecorder';
import { ACCESS_MESSAGE_CODES } from '../healthAccessStore';
import type { MessageCode } from '../messageStore';
import type { Stores } from '../stores';
import { getVersionKey } from './workoutKey';

export interface LiveWorkout {
  /** Starts the recorder and returns the workoutId, or tells the player and returns `null`. */
  startRecorder(workout: Workout, sport: Sport): Promise<string | null>;
  /** Makes the recorder measure `workout`, paused or running as stored. */
  mirrorWorkout(workout: Workout, sport: Sport): Promise<void>;
  reportActivity(workout: Workout): void;
}

/** For recorder calls whose failure the stored state makes harmless. */
export function ignoreFailure(recorderCall: Promise<void>): void {
  recorderCall.catch((error: unknown) => console.warn('A recorder call failed', error));
}

export function createLiveWorkout(recorder: WorkoutRecorder, stores: Stores): LiveWorkout {
  const { runCommand } = stores.matchStore.getState();
  const { showMessage } = stores.messageStore.getState();
  const { checkPermission } = stores.healthAccessStore.getState();
  let mirrored: { versionKey: string; isPaused: boolean } | null = null;

  async function handleStartFailure(workout: Workout, code: MessageCode): Promise<null> {
    showMessage(code);
    // A workout that started before a relaunch or an undo keeps its chance of being saved.
    if (!workout.workoutId) await runCommand(code, (sql) => storeStartFailure(sql, workout));
    return null;
  }

  async function startRecorder(workout: Workout, sport: Sport): Promise<string | null> {
    const accessMessageCode = ACCESS_MESSAGE_CODES[await checkPermission()];
    if (accessMessageCode) return handleStartFailure(workout, accessMessageCode);
    try {
      return await recorder.start(sport, workout.startedAt);
    } catch (error) {
      console.warn('The workout did not start', error);
      const isBusy = error instanceof RecorderBusyError;
      return handleStartFailure(workout, isBusy ? 'workoutBusy' : 'workoutNotStarted');
    }
  }

  function reportActivity(workout: Workout): void {
    if (mirrored?.versionKey !== getVersionKey(workout)) return;
    ignoreFailure(recorder.reportActivity(workout.lastActivityAt));
  }

  async function mirrorWorkout(workout: Workout, sport: Sport): Promise<void> {
    const versionKey = getVersionKey(workout);
    const isPaused = workout.pausedAt !== null;

    if (mirrored?.versionKey !== versionKey) {
      // An adopted measurement may be paused, so a workout with earlier pauses is resumed once.
      mirrored = { versionKey, isPaused: !isPaused && workout.pauses.length > 0 };
      const workoutId = await startRecorder(workout, sport);
      if (!workoutId) return;
      reportActivity(workout);
      if (!workout.workoutId) {
        await runCommand('changeNotSaved', (sql) => storeWorkoutId(sql, workout, workoutId));
      }
    }

    if (mirrored.isPaused !== isPaused) {
      mirrored.isPaused = isPaused;
      ignoreFailure(isPaused ? recorder.pause() : recorder.resume());
    }
  }

  return { startRecorder, mirrorWorkout, reportActivity };
}
