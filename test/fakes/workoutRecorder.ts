import { NO_METRICS } from '../../src/services/workout/workoutMetrics';
import {
  type EndedWorkout,
  RecorderBusyError,
  type WorkoutDestination,
  type WorkoutMetrics,
  type WorkoutPermission,
  type WorkoutRecorder,
} from '../../src/services/workout/workoutRecorder';

type RecorderMethod = Exclude<keyof WorkoutRecorder, 'destination'>;

export interface FakeRecorderBehavior {
  /** `undetermined` reads as denied until a request, which the player answers with `promptAnswer`. */
  permission: WorkoutPermission | 'undetermined';
  promptAnswer: 'granted' | 'denied';
  isBusy: boolean;
  failingMethods: readonly RecorderMethod[];
  delaysMs: Partial<Record<RecorderMethod, number>>;
  metrics: WorkoutMetrics;
}

export interface FakeWorkoutRecorder extends WorkoutRecorder {
  /** Mutable, so that a test can change the device between two calls. */
  readonly behavior: FakeRecorderBehavior;
  readonly calls: RecorderMethod[];
  /** The fitness record, by workoutId. */
  readonly savedWorkouts: Map<string, EndedWorkout>;
}

export const RECORDER_MODES = {
  grant: {},
  deny: { promptAnswer: 'denied' },
  unavailable: { permission: 'unavailable' },
  busy: { isBusy: true },
  failStart: { failingMethods: ['start'] },
  failSave: { failingMethods: ['finish'] },
  slow: { delaysMs: { finish: 3_000 } },
  timeout: { delaysMs: { finish: 8_000 } },
  nulls: { metrics: NO_METRICS },
} as const satisfies Record<string, Partial<FakeRecorderBehavior>>;

export function createFakeRecorder(
  overrides: Partial<FakeRecorderBehavior> = {},
  destination: WorkoutDestination = 'appleHealth',
): FakeWorkoutRecorder {
  const behavior: FakeRecorderBehavior = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isBusy: false,
    failingMethods: [],
    delaysMs: {},
    metrics: { heartRateAvg: 142, calories: 364 },
    ...overrides,
  };
  const calls: RecorderMethod[] = [];
  const savedWorkouts = new Map<string, EndedWorkout>();

  async function simulateCall(method: RecorderMethod): Promise<void> {
    calls.push(method);
    const delayMs = behavior.delaysMs[method];
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (behavior.failingMethods.includes(method)) throw new Error(`Injected failure of ${method}`);
  }

  return {
    destination,
    behavior,
    calls,
    savedWorkouts,
    async getPermission() {
      await simulateCall('getPermission');
      return behavior.permission === 'undetermined' ? 'denied' : behavior.permission;
    },
    async requestPermission() {
      await simulateCall('requestPermission');
      if (behavior.permission === 'undetermined') behavior.permission = behavior.promptAnswer;
      return behavior.permission;
    },
    async start(sport, startedAt) {
      await simulateCall('start');
      if (behavior.isBusy) throw new RecorderBusyError();
      return `${sport}-${startedAt}-${calls.length}`;
    },
    async finish(workout) {
      const { metrics } = behavior;
      await simulateCall('finish');
      savedWorkouts.set(workout.workoutId, workout);
      return metrics;
    },
    openSettings: () => simulateCall('openSettings'),
    pause: () => simulateCall('pause'),
    resume: () => simulateCall('resume'),
    reportActivity: () => simulateCall('reportActivity'),
    discard: () => simulateCall('discard'),
  };
}
