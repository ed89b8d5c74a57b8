import type { EndedWorkout } from '../../src/services/workout/workoutRecorder';
import type { FakeServices } from '../fakes/services';
import { repeatRally } from '../rallies';
import { tapRallies } from './gestures';
import { type LaunchOptions, MINUTE_MS, advanceTime, launchApp } from './launchApp';
import { pressButton, selectOption, toggleSwitch } from './player';

export const RECORD_WORKOUT = 'Record workout';

/** Launches the app, and starts a recorded single game to 11 at `LAUNCH_TIME`. */
export async function launchWithWorkout(options?: LaunchOptions): Promise<FakeServices> {
  const services = await launchApp(options);
  await pressButton('Table tennis');
  await selectOption('Single game');
  await toggleSwitch(RECORD_WORKOUT);
  await pressButton('Start');
  return services;
}

/** Lets `minuteCount` minutes pass, and then wins `rallyCount` rallies. */
export async function winRalliesAfter(minuteCount: number, rallyCount: number): Promise<void> {
  await advanceTime(minuteCount * MINUTE_MS);
  await tapRallies(repeatRally('me', rallyCount));
}

export function listSavedWorkouts(services: FakeServices): EndedWorkout[] {
  return [...services.workoutRecorder.savedWorkouts.values()];
}
