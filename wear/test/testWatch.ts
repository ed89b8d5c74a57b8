import type { EndedWorkout, WorkoutRecorder } from '../../src/services/workout/workoutRecorder';
import type { ExerciseTotals } from '../modules/health-services/types';
import { createWatchRecorder } from '../workout/watchRecorder';
import { createDeviceState, createFakeHealthServices, NO_TOTALS } from './fakeHealthServices';

const ORIGIN_TIME = Date.UTC(2026, 5, 1);

/** Returns the Unix time in milliseconds that is `minute` minutes into a test. */
export function toTime(minute: number): number {
  return ORIGIN_TIME + minute * 60_000;
}

export function createEndedWorkout(
  workoutId: string,
  endMinute: number,
  overrides: Partial<EndedWorkout> = {},
): EndedWorkout {
  return {
    workoutId,
    sport: 'tennis',
    interval: { start: toTime(0), end: toTime(endMinute) },
    pauses: [],
    syncVersion: 1,
    previousMetrics: { heartRateAvg: null, calories: null },
    ...overrides,
  };
}

/** The real recorder on a fake device, with a clock and a storage that survive a relaunch. */
export class TestWatch {
  readonly device = createDeviceState();
  readonly healthServices = createFakeHealthServices(this.device);
  readonly storedValues = new Map<string, string>();
  recorder: WorkoutRecorder;
  private now = toTime(0);

  constructor(private readonly apiLevel = 34) {
    this.recorder = this.createRecorder();
  }

  setMinute(minute: number): void {
    this.now = toTime(minute);
  }

  /** Reports an event at `minute`, by which time the sensors have measured `totals`. */
  async reportEvent(minute: number, totals: ExerciseTotals): Promise<void> {
    this.setMinute(minute);
    this.device.totals = totals;
    await this.recorder.reportActivity(this.now);
  }

  /** Discards what process death discards. The exercise belongs to the system and continues. */
  relaunchApp(minute: number): void {
    this.setMinute(minute);
    this.device.totals = NO_TOTALS;
    this.device.scheduledEndAt = null;
    this.device.isServiceRunning = false;
    this.recorder = this.createRecorder();
  }

  private createRecorder(): WorkoutRecorder {
    return createWatchRecorder({
      healthServices: this.healthServices,
      storage: {
        getItem: async (key) => this.storedValues.get(key) ?? null,
        setItem: async (key, value) => void this.storedValues.set(key, value),
      },
      clock: { now: () => this.now },
      apiLevel: this.apiLevel,
    });
  }
}
