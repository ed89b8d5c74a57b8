import { Mutex } from 'async-mutex';
import { type StoreApi, createStore } from 'zustand/vanilla';
import type { WorkoutPermission, WorkoutRecorder } from '../services/workout/workoutRecorder';
import type { MessageStore } from './messageStore';
import type { SettingsStore } from './settingsStore';

export const ACCESS_MESSAGE_CODES = {
  granted: null,
  denied: 'workoutDenied',
  unavailable: 'workoutUnavailable',
} as const;

export interface HealthAccessState {
  /** The last answer of the recorder; `null` before the first. */
  readonly permission: WorkoutPermission | null;
  /** Whether `permission` has turned the workout toggle off since `resetRefusal`. */
  readonly wasRecordingRefused: boolean;
  /** Reads the permission without a prompt. */
  checkPermission(): Promise<WorkoutPermission>;
  requestPermission(): Promise<WorkoutPermission>;
  setRecordWorkout(recordWorkout: boolean): Promise<void>;
  resetRefusal(): void;
  openSystemSettings(): Promise<void>;
}

export type HealthAccessStore = StoreApi<HealthAccessState>;

export function createHealthAccessStore(
  recorder: WorkoutRecorder,
  messageStore: MessageStore,
  settingsStore: SettingsStore,
): HealthAccessStore {
  const { changeSettings } = settingsStore.getState();
  // A check waits for an open prompt, whose answer it would otherwise read as a refusal.
  const mutex = new Mutex();

  async function queryRecorder(canPrompt: boolean): Promise<WorkoutPermission> {
    try {
      const permission = await recorder.getPermission();
      return permission === 'denied' && canPrompt ? await recorder.requestPermission() : permission;
    } catch (error) {
      console.warn('The workout permission could not be read', error);
      return 'unavailable';
    }
  }

  return createStore<HealthAccessState>((set, get) => {
    async function resolvePermission(canPrompt: boolean): Promise<WorkoutPermission> {
      const permission = await queryRecorder(canPrompt);
      const { healthPermission, recordWorkout } = settingsStore.getState().settings;
      const isRefused = recordWorkout && permission !== 'granted';
      // The recorder also reports a permission that was never requested as denied.
      const isNeverRequested =
        permission === 'denied' && healthPermission === 'unknown' && !canPrompt;

      if (isRefused) await changeSettings({ recordWorkout: false });
      if (permission !== 'unavailable' && permission !== healthPermission && !isNeverRequested) {
        await changeSettings({ healthPermission: permission });
      }
      set({ permission, wasRecordingRefused: isRefused || get().wasRecordingRefused });
      return permission;
    }

    return {
      permission: null,
      wasRecordingRefused: false,
      checkPermission: () => mutex.runExclusive(() => resolvePermission(false)),
      requestPermission: () => mutex.runExclusive(() => resolvePermission(true)),
      resetRefusal: () => set({ wasRecordingRefused: false }),

      // Exclusive as a whole, so that no check turns the toggle off again before the prompt.
      setRecordWorkout: (recordWorkout) =>
        mutex.runExclusive(async () => {
          get().resetRefusal();
          await changeSettings({ recordWorkout });
          if (recordWorkout) await resolvePermission(true);
        }),

      async openSystemSettings() {
        await messageStore.getState().reportFailure('settingsNotOpened', recorder.openSettings());
      },
    };
  });
}
