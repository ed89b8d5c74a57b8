import type {
  ExerciseOwner,
  ExerciseTotals,
  ExerciseType,
  HealthServices,
} from '../modules/health-services/types';

export const NO_TOTALS: ExerciseTotals = { heartRateAvg: null, calories: null };

/** The state behind the fake. Tests set and read it directly. */
export interface DeviceState {
  hasHealthServices: boolean;
  supportedTypes: ExerciseType[];
  /** The permissions that the player declines in a prompt. */
  declinedPermissions: string[];
  grantedPermissions: string[];
  owner: ExerciseOwner;
  startedTypes: ExerciseType[];
  isPaused: boolean;
  totals: ExerciseTotals;
  /** Replaces `totals` when the exercise ends, as the last update does. */
  finalTotals: ExerciseTotals | null;
  scheduledEndAt: number | null;
  isServiceRunning: boolean;
}

export function createDeviceState(): DeviceState {
  return {
    hasHealthServices: true,
    supportedTypes: ['BADMINTON', 'RACQUETBALL', 'SQUASH', 'TABLE_TENNIS', 'TENNIS', 'WORKOUT'],
    declinedPermissions: [],
    grantedPermissions: [],
    owner: 'none',
    startedTypes: [],
    isPaused: false,
    totals: NO_TOTALS,
    finalTotals: null,
    scheduledEndAt: null,
    isServiceRunning: false,
  };
}

export function createFakeHealthServices(device: DeviceState): HealthServices {
  async function setPaused(isPaused: boolean): Promise<void> {
    if (device.owner !== 'thisApp') throw new Error('This app has no exercise in progress');
    device.isPaused = isPaused;
  }

  return {
    isAvailable: async () => device.hasHealthServices,
    hasPermissions: async (names) =>
      names.every((name) => device.grantedPermissions.includes(name)),
    async requestPermissions(names) {
      device.grantedPermissions = names.filter(
        (name) => !device.declinedPermissions.includes(name),
      );
    },
    getExerciseTypes: async () => device.supportedTypes,
    getExerciseOwner: async () => device.owner,
    async startExercise(type) {
      device.owner = 'thisApp';
      device.startedTypes.push(type);
      device.isPaused = false;
      device.totals = NO_TOTALS;
    },
    pauseExercise: () => setPaused(true),
    resumeExercise: () => setPaused(false),
    async endExercise() {
      if (device.owner === 'thisApp') {
        device.owner = 'none';
        device.totals = device.finalTotals ?? device.totals;
      }
      device.scheduledEndAt = null;
      device.isServiceRunning = false;
    },
    async scheduleExerciseEnd(endAt) {
      device.scheduledEndAt = endAt;
    },
    async startForegroundService() {
      device.isServiceRunning = true;
    },
    getTotals: async () => device.totals,
  };
}
