import type { KeepAwakeTag } from '../../src/services/keepAwake';
import type { FormFactor, Services } from '../../src/services/services';
import { type InMemoryDatabase, createInMemoryDatabase } from './inMemoryDatabase';
import {
  type FakeRecorderBehavior,
  type FakeWorkoutRecorder,
  createFakeRecorder,
} from './workoutRecorder';

/** One device: reuse the object to relaunch the app on the same data. */
export interface FakeServices extends Services {
  readonly database: InMemoryDatabase;
  readonly workoutRecorder: FakeWorkoutRecorder;
  readonly playedHaptics: ('point' | 'undo')[];
  readonly heldKeepAwakeTags: Set<KeepAwakeTag>;
}

export interface FakeServicesOptions {
  readonly formFactor?: FormFactor;
  readonly databaseFile?: Uint8Array;
  readonly recorderBehavior?: Partial<FakeRecorderBehavior>;
}

/** The clock is `Date.now`, which Jest's fake timers control. */
export async function createFakeServices({
  formFactor = 'phone',
  databaseFile,
  recorderBehavior,
}: FakeServicesOptions = {}): Promise<FakeServices> {
  const database = await createInMemoryDatabase(databaseFile);
  const playedHaptics: FakeServices['playedHaptics'] = [];
  const heldKeepAwakeTags = new Set<KeepAwakeTag>();
  let idCount = 0;

  return {
    formFactor,
    database,
    playedHaptics,
    heldKeepAwakeTags,
    workoutRecorder: createFakeRecorder(
      recorderBehavior,
      formFactor === 'watch' ? 'history' : 'appleHealth',
    ),
    haptics: {
      playPoint: () => void playedHaptics.push('point'),
      playUndo: () => void playedHaptics.push('undo'),
    },
    keepAwake: {
      acquire: (tag) => void heldKeepAwakeTags.add(tag),
      release: (tag) => void heldKeepAwakeTags.delete(tag),
    },
    clock: { now: () => Date.now() },
    openConnection: database.openConnection,
    generateId: () => `id-${(idCount += 1)}`,
  };
}
