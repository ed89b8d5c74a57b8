import type { FakeServices } from '../fakes/services';

/** The app logs each failure that it handles. */
export function silenceWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}

export function failStatements(services: FakeServices, pattern: RegExp): void {
  silenceWarnings();
  services.database.setFailure((source) => pattern.test(source));
}

export function failWrites(services: FakeServices): void {
  failStatements(services, /^\s*(INSERT|UPDATE|DELETE)/);
}

export function clearFailures(services: FakeServices): void {
  services.database.setFailure(null);
}
