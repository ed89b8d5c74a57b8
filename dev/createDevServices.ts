import { Platform } from 'react-native';
import { deviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { RECORDER_MODES, createFakeRecorder } from '../test/fakes/workoutRecorder';
import { injectFault } from './injectFault';
import type { LaunchOptions } from './launchOptions';
import { seedDatabase } from './seedDatabase';

function createDevRecorder({ watch, recorder = 'grant' }: LaunchOptions) {
  const phoneDestination = Platform.OS === 'android' ? 'healthConnect' : 'appleHealth';
  // The fake forgets its answer on a reload, so it starts out with the one it would give.
  const permission = recorder === 'deny' ? 'denied' : 'granted';
  return createFakeRecorder(
    { permission, ...RECORDER_MODES[recorder] },
    watch ? 'history' : phoneDestination,
  );
}

/** The device's own services, with the fake workout recorder and whatever `options` ask for. */
export function createDevServices(options: LaunchOptions): Services {
  const clockOffsetMs = options.date ? new Date(options.date).getTime() - Date.now() : 0;
  const clock = { now: () => Date.now() + clockOffsetMs };

  const services: Services = {
    ...deviceServices,
    formFactor: options.watch ? 'watch' : 'phone',
    workoutRecorder: createDevRecorder(options),
    clock,
    async openConnection() {
      const connection = await deviceServices.openConnection();
      await seedDatabase(services, connection, options);
      return connection;
    },
  };
  return injectFault(services, options.fault);
}
