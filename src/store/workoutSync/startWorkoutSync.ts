import { Mutex } from 'async-mutex';
import { IDLE_TIMEOUT_MS, exceedsIdleTimeout } from '../../services/idleTimeout';
import type { MatchDetail } from '../../services/match/matchDetail';
import { collectUnsavedMatches } from '../../services/match/workoutCommands';
import type { Services } from '../../services/services';
import { findRecordingWorkout } from '../../services/workout/workoutLifecycle';
import type { Stores } from '../stores';
import { createLiveWorkout } from './liveWorkout';
import { getVersionKey } from './workoutKey';
import { createWorkoutSaver } from './workoutSaver';

/** Changes when the recorder has something to do, and so not with an ordinary rally. */
function getSyncSignature(match: MatchDetail | null): string {
  const workouts = match?.workouts ?? [];
  return workouts
    .map((workout) => `${getVersionKey(workout)} ${workout.saveStatus} ${workout.pausedAt}`)
    .join();
}

/**
 * Drives the recorder to match the workouts in the database, now and after each change. Scoring
 * only writes rows, so it never waits for the recorder. Returns a function that stops the sync.
 */
export function startWorkoutSync(services: Services, stores: Stores): () => void {
  const { workoutRecorder, keepAwake, clock } = services;
  const { database, matchStore, messageStore } = stores;
  const liveWorkout = createLiveWorkout(workoutRecorder, stores);
  const beginSave = createWorkoutSaver(workoutRecorder, stores, liveWorkout, requestSync);
  const mutex = new Mutex();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isRecording = false;
  let isStopped = false;
  let hasSyncFailed = false;

  async function syncWorkouts(): Promise<void> {
    if (isStopped) return;
    const commit = database.transact((sql) => collectUnsavedMatches(sql, clock.now()));
    const matches = await messageStore.getState().reportFailure('changeNotSaved', commit);
    hasSyncFailed = matches === null;
    if (!matches) return;
    for (const match of matches) matchStore.getState().publishMatch(match);

    for (const match of matches) {
      for (const workout of match.workouts) {
        const { saveStatus } = workout;
        if (saveStatus === 'pending' || saveStatus === 'failed') await beginSave(workout, match);
        if (saveStatus === 'recording') await liveWorkout.mirrorWorkout(workout, match.sport);
      }
    }
  }

  function requestSync(): void {
    void mutex.runExclusive(syncWorkouts);
  }

  /** Keeps the screen on and the idle timer running for as long as a workout records. */
  function trackRecording(match: MatchDetail | null): void {
    const workout = findRecordingWorkout(match?.workouts ?? []);
    const now = clock.now();
    const wasRecording = isRecording;
    isRecording = workout !== undefined && !exceedsIdleTimeout(workout.lastActivityAt, now);
    if (isRecording && !wasRecording) keepAwake.acquire('workout');
    if (!isRecording && wasRecording) keepAwake.release('workout');

    clearTimeout(idleTimer);
    if (workout && isRecording) {
      // After the clock is set backwards, an unbounded delay could overflow and fire at once.
      const idleDurationMs = Math.max(now - workout.lastActivityAt, 0);
      idleTimer = setTimeout(handleIdleTimer, IDLE_TIMEOUT_MS - idleDurationMs + 1);
    }
  }

  function handleIdleTimer(): void {
    trackRecording(matchStore.getState().currentMatch);
    requestSync();
  }

  const unsubscribe = matchStore.subscribe(({ currentMatch }, previousState) => {
    trackRecording(currentMatch);
    const workout = findRecordingWorkout(currentMatch?.workouts ?? []);
    const previousWorkout = findRecordingWorkout(previousState.currentMatch?.workouts ?? []);
    if (workout && workout.lastActivityAt !== previousWorkout?.lastActivityAt) {
      liveWorkout.reportActivity(workout);
    }
    const previousSignature = getSyncSignature(previousState.currentMatch);
    if (hasSyncFailed || getSyncSignature(currentMatch) !== previousSignature) requestSync();
  });
  trackRecording(matchStore.getState().currentMatch);
  requestSync();

  return () => {
    isStopped = true;
    unsubscribe();
    trackRecording(null);
  };
}
