import type { SqlConnection } from './database/connection';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { WorkoutRecorder } from './workout/workoutRecorder';

export type FormFactor = 'phone' | 'watch';

/** Everything that an entry point hands to `createApp`. */
export interface Services {
  readonly formFactor: FormFactor;
  readonly workoutRecorder: WorkoutRecorder;
  readonly haptics: Haptics;
  readonly keepAwake: KeepAwake;
  /** `now` returns a Unix time in milliseconds. */
  readonly clock: { now(): number };
  openConnection(): Promise<SqlConnection>;
  generateId(): string;
}
