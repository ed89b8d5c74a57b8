import type { Sport } from '../../scoring';

/** `unavailable` means that the device has no health store or sensor service. */
export type WorkoutPermission = 'granted' | 'denied' | 'unavailable';

/** `history` is the app's own History, for a device without a fitness store. */
export type WorkoutDestination = 'appleHealth' | 'healthConnect' | 'history';

/** Unix times in milliseconds. */
export interface TimeInterval {
  readonly start: number;
  readonly end: number;
}

/** A value is `null` when nothing measured it; it is never 0 or an estimate. */
export interface WorkoutMetrics {
  readonly heartRateAvg: number | null;
  readonly calories: number | null;
}

export interface EndedWorkout {
  readonly workoutId: string;
  readonly sport: Sport;
  /** `start` is before `end`. */
  readonly interval: TimeInterval;
  /** Ascending, disjoint and inside `interval`. */
  readonly pauses: readonly TimeInterval[];
  /** Starts at 1 and rises each time the workout ends again. A retry repeats the value. */
  readonly syncVersion: number;
  /** What the last successful `finish` of this workout returned, if there was one. */
  readonly previousMetrics: WorkoutMetrics;
}

/** `start` rejects with this when measuring would end the workout of another app. */
export class RecorderBusyError extends Error {
  constructor() {
    super('Another app is recording a workout');
  }
}

/** The device's fitness record. The database, not the recorder, holds a workout's state. */
export interface WorkoutRecorder {
  readonly destination: WorkoutDestination;
  /** Reads the permission without a prompt. */
  getPermission(): Promise<WorkoutPermission>;
  requestPermission(): Promise<WorkoutPermission>;
  /** Opens the system screen where the player can change the permission. */
  openSettings(): Promise<void>;
  /**
   * Starts measuring and returns a workoutId. After a relaunch or an undone win it is called again
   * with the same arguments, and the caller keeps the first workoutId.
   */
  start(sport: Sport, startedAt: number): Promise<string>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /**
   * Reports the time of the latest event, so that a live measurement can end itself after
   * `IDLE_TIMEOUT_MS` while JavaScript timers are suspended.
   */
  reportActivity(activityAt: number): Promise<void>;
  /**
   * Stops measuring, saves `workout` in place of any earlier save with its workoutId, and returns
   * the metrics of its whole interval, pauses left out.
   */
  finish(workout: EndedWorkout): Promise<WorkoutMetrics>;
  /** Stops measuring and saves nothing. */
  discard(): Promise<void>;
}
