import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppProviders } from '../../src/AppProviders';
import type { FormFactor } from '../../src/services/services';
import type { FakeServices, FakeServicesOptions } from '../fakes/services';
import { StoreDriver } from '../storeDriver';

export const FORM_FACTORS: readonly FormFactor[] = ['phone', 'watch'];
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Wednesday 10 June 2026, 10:00 local time. */
export const LAUNCH_TIME = new Date(2026, 5, 10, 10).getTime();

export interface LaunchOptions extends FakeServicesOptions {
  readonly now?: Date;
  readonly url?: string;
  /** Prepares the device before the launch, without rendering. */
  seed?(driver: StoreDriver): unknown;
}

afterEach(() => jest.restoreAllMocks());

/** Runs the timers due within `durationMs`, and the transactions and renders that follow. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Performs `input`, and waits for the transactions and renders that it causes. */
export async function performInput(input: () => void): Promise<void> {
  await act(async () => void input());
  await advanceTime();
}

async function renderApp(services: FakeServices, url = '/'): Promise<void> {
  function Providers({ children }: { children: ReactNode }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }
  renderRouter('./src/app', { initialUrl: url, wrapper: Providers });
  await advanceTime();
}

/** Launches the app on a new device, and returns that device. */
export async function launchApp(options: LaunchOptions = {}): Promise<FakeServices> {
  const { now = LAUNCH_TIME, url, seed, ...deviceOptions } = options;
  jest.useFakeTimers({ now });
  const driver = await StoreDriver.launch(deviceOptions);
  await seed?.(driver);
  await renderApp(driver.services, url);
  return driver.services;
}

/** Force-quits the app, and launches it again `afterMs` later. */
export async function relaunchApp(services: FakeServices, afterMs = 0): Promise<void> {
  screen.unmount();
  // A new fake clock drops the timers of the killed process.
  jest.useFakeTimers({ now: Date.now() + afterMs });
  await renderApp(services);
}
