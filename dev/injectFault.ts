import type { SqlConnection, SqlValue } from '../src/services/database/connection';
import type { Services } from '../src/services/services';
import type { LaunchOptions } from './launchOptions';

const NEWER_FORMAT_VERSION = 999;

function overrideConnection(
  services: Services,
  getOverrides: (connection: SqlConnection) => Partial<SqlConnection>,
): Services {
  return {
    ...services,
    async openConnection() {
      const connection = await services.openConnection();
      return Object.assign(Object.create(connection), getOverrides(connection));
    },
  };
}

function throwFault(): never {
  throw new Error('Fault injected by the launch URL');
}

/** Returns `services` with one of them broken, to show a failure state. No data is changed. */
export function injectFault(services: Services, fault: LaunchOptions['fault']): Services {
  switch (fault) {
    case undefined:
      return services;
    case 'open':
      return { ...services, openConnection: async () => throwFault() };
    case 'newer':
      return overrideConnection(services, () => ({
        getFirstAsync: async <Row>() => ({ user_version: NEWER_FORMAT_VERSION }) as Row,
      }));
    case 'read':
      return overrideConnection(services, (connection) => ({
        getAllAsync: async <Row>(source: string, params: SqlValue[]) =>
          source.includes('ORDER BY ordinal DESC')
            ? throwFault()
            : connection.getAllAsync<Row>(source, params),
      }));
    case 'write':
      return overrideConnection(services, () => ({ runAsync: async () => throwFault() }));
    case 'render':
      // Match Setup and Settings read this property while they render.
      Object.defineProperty(services.workoutRecorder, 'destination', { get: throwFault });
      return services;
  }
}
