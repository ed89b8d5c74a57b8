import { Mutex } from 'async-mutex';
import { Linking } from 'react-native';
import type { Sport } from '../../src/scoring';
import { exceedsIdleTimeout, IDLE_TIMEOUT_MS } from '../../src/services/idleTimeout';
import type { Services } from '../../src/services/services';
import { NO_METRICS } from '../../src/services/workout/workoutMetrics';
import {
  type EndedWorkout,
  RecorderBusyError,
  type WorkoutMetrics,
  type WorkoutRecorder,
} from '../../src/services/workout/workoutRecorder';
import type { HealthServices } from '../modules/health-services/types';
import { advanceCheckpoint, type Checkpoint, getWorkoutMetrics } from './checkpoint';
import {
  type KeyValueStorage,
  listLatestCheckpoints,
  loadCheckpoints,
  saveCheckpoints,
} from './checkpointStorage';
import { selectExerciseType } from './exerciseType';
import { getSensorPermission, requestSensorPermission } from './sensorPermission';

/** When `finish` comes later than this after a workout's end, the totals include idle time. */
const FINISH_DELAY_TOLERANCE_MS = 10_000;

interface WatchRecorderDependencies {
  readonly healthServices: HealthServices;
  readonly storage: KeyValueStorage;
  readonly clock: Services['clock'];
  readonly apiLevel: number;
}

/** Measures each workout as one or more Health Services exercises. */
export function createWatchRecorder({
  healthServices,
  storage,
  clock,
  apiLevel,
}: WatchRecorderDependencies): WorkoutRecorder {
  const mutex = new Mutex();

  async function startOrAdoptExercise(sport: Sport, workoutId: string): Promise<void> {
    const checkpoints = await loadCheckpoints(storage);
    const exerciseTypes = await healthServices.getExerciseTypes();
    const owner = await healthServices.getExerciseOwner();
    if (owner === 'otherApp') throw new RecorderBusyError();
    if (owner === 'thisApp' && checkpoints.current?.workoutId === workoutId) return;

    // An earlier workout's exercise must deliver its final totals before they are reset.
    await healthServices.endExercise();
    await healthServices.startExercise(selectExerciseType(sport, exerciseTypes));
    const now = clock.now();
    await saveCheckpoints(storage, {
      current: { workoutId, start: now, end: now, metrics: NO_METRICS },
      earlier: listLatestCheckpoints(checkpoints),
    });
  }

  async function startWorkout(sport: Sport, startedAt: number): Promise<string> {
    const workoutId = `watch-${startedAt}`;
    try {
      await startOrAdoptExercise(sport, workoutId);
      await healthServices.scheduleExerciseEnd(clock.now() + IDLE_TIMEOUT_MS);
      await healthServices.startForegroundService();
      return workoutId;
    } catch (error) {
      // No `finish` need follow a rejected `start`, so the sensors would stay on.
      await healthServices.endExercise();
      throw error;
    }
  }

  async function setPaused(isPaused: boolean): Promise<void> {
    if ((await healthServices.getExerciseOwner()) !== 'thisApp') return;
    await (isPaused ? healthServices.pauseExercise() : healthServices.resumeExercise());
  }

  async function recordActivity(activityAt: number): Promise<void> {
    const { current, earlier } = await loadCheckpoints(storage);
    if (current === null || exceedsIdleTimeout(current.end, activityAt)) return;

    await healthServices.scheduleExerciseEnd(activityAt + IDLE_TIMEOUT_MS);
    // A relaunch repeats the time of an old event, which the present totals do not describe.
    if (activityAt <= current.end) return;

    const totals = await healthServices.getTotals();
    await saveCheckpoints(storage, {
      current: advanceCheckpoint(current, totals, activityAt),
      earlier,
    });
  }

  async function endExercise(checkpoint: Checkpoint, workoutEnd: number): Promise<Checkpoint> {
    const hasIdleTime = clock.now() - workoutEnd > FINISH_DELAY_TOLERANCE_MS;
    await healthServices.endExercise();
    if (hasIdleTime) return checkpoint;
    return advanceCheckpoint(checkpoint, await healthServices.getTotals(), workoutEnd);
  }

  async function finishWorkout(workout: EndedWorkout): Promise<WorkoutMetrics> {
    const { current, earlier } = await loadCheckpoints(storage);
    if (current?.workoutId !== workout.workoutId) return getWorkoutMetrics(workout, earlier);

    const checkpoints = [...earlier, await endExercise(current, workout.interval.end)];
    await saveCheckpoints(storage, { current: null, earlier: checkpoints });
    return getWorkoutMetrics(workout, checkpoints);
  }

  async function discardWorkout(): Promise<void> {
    const { current, earlier } = await loadCheckpoints(storage);
    if (current === null) return;
    await healthServices.endExercise();
    await saveCheckpoints(storage, { current: null, earlier });
  }

  return {
    destination: 'history',
    getPermission: () => getSensorPermission(healthServices, apiLevel),
    requestPermission: () => requestSensorPermission(healthServices, apiLevel),
    openSettings: () => Linking.openSettings(),
    start: (sport, startedAt) => mutex.runExclusive(() => startWorkout(sport, startedAt)),
    pause: () => mutex.runExclusive(() => setPaused(true)),
    resume: () => mutex.runExclusive(() => setPaused(false)),
    reportActivity: (activityAt) => mutex.runExclusive(() => recordActivity(activityAt)),
    finish: (workout) => mutex.runExclusive(() => finishWorkout(workout)),
    discard: () => mutex.runExclusive(discardWorkout),
  };
}
