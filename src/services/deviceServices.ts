import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceHaptics } from './haptics';
import { deviceKeepAwake } from './keepAwake';
import type { Services } from './services';

const DATABASE_NAME = 'rallydot.db';

/** The services that are the same on a phone and on a watch. */
export const deviceServices: Omit<Services, 'formFactor' | 'workoutRecorder'> = {
  haptics: deviceHaptics,
  keepAwake: deviceKeepAwake,
  clock: { now: () => Date.now() },
  openConnection: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
  generateId: randomUUID,
};
