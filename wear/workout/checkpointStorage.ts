import type { Checkpoint } from './checkpoint';

const STORAGE_KEY = 'workoutCheckpoints';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Health Services stores nothing, so these keep the metrics on disk. */
export interface Checkpoints {
  /** Belongs to the unfinished exercise, and so to the native module's totals. */
  readonly current: Checkpoint | null;
  /** Oldest first. They outlast `finish`, so that a repeated call returns the same metrics. */
  readonly earlier: readonly Checkpoint[];
}

export async function loadCheckpoints(storage: KeyValueStorage): Promise<Checkpoints> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? { current: null, earlier: [] } : JSON.parse(json);
}

export function saveCheckpoints(storage: KeyValueStorage, checkpoints: Checkpoints): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(checkpoints));
}

/** Returns the checkpoints of the workout that started last, whose save can still be retried. */
export function listLatestCheckpoints({ current, earlier }: Checkpoints): Checkpoint[] {
  const checkpoints = current ? [...earlier, current] : earlier;
  const latestWorkoutId = checkpoints.at(-1)?.workoutId;
  return checkpoints.filter(({ workoutId }) => workoutId === latestWorkoutId);
}
