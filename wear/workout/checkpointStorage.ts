import type { Checkpoint } from './checkpoint';

const STORAGE_KEY = 'workoutCheckpoints';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Health Services stores nothing, so these keep the metrics of unfinished workouts on disk. */
export interface Checkpoints {
  /** Belongs to the exercise that started last, and so to the native module's totals. */
  readonly current: Checkpoint | null;
  readonly earlier: readonly Checkpoint[];
}

export async function loadCheckpoints(storage: KeyValueStorage): Promise<Checkpoints> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? { current: null, earlier: [] } : JSON.parse(json);
}

export function saveCheckpoints(storage: KeyValueStorage, checkpoints: Checkpoints): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(checkpoints));
}

export function listCheckpoints({ current, earlier }: Checkpoints): readonly Checkpoint[] {
  return current ? [...earlier, current] : earlier;
}

export function removeWorkout({ current, earlier }: Checkpoints, workoutId: string): Checkpoints {
  return {
    current: current?.workoutId === workoutId ? null : current,
    earlier: earlier.filter((checkpoint) => checkpoint.workoutId !== workoutId),
  };
}
