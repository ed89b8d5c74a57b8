import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { silenceWarnings } from '../app/faults';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, launchApp, performInput, relaunchApp } from '../app/launchApp';
import { endMatch, pressButton, pressSystemBack, toggleSwitch } from '../app/player';
import { getButton, getPoints, getSwitch, queryButton } from '../app/queries';
import {
  RECORD_WORKOUT,
  launchWithWorkout,
  listSavedWorkouts,
  winRalliesAfter,
} from '../app/workouts';
import type { FakeServices } from '../fakes/services';

const DENIED = 'Workout not saved – allow access in Settings';
const UNAVAILABLE = 'Workout not saved – no health service found';

function countCalls({ workoutRecorder }: FakeServices, method: string): number {
  return workoutRecorder.calls.filter((call) => call === method).length;
}

/** Notifies the listener of the screen that mounted last. */
function returnToForeground(): Promise<void> {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  return performInput(() => listener?.('active'));
}

describe('the Record workout toggle', () => {
  it('starts off, and asks for nothing', async () => {
    const services = await launchApp({ url: '/setup/tennis' });

    expect(getSwitch(RECORD_WORKOUT)).not.toBeChecked();
    expect(countCalls(services, 'requestPermission')).toBe(0);
    expect(screen.queryByText(DENIED)).toBeNull();
  });

  it('asks for the permission the first time only', async () => {
    const services = await launchApp({ url: '/setup/tennis' });

    for (let index = 0; index < 3; index += 1) await toggleSwitch(RECORD_WORKOUT);

    expect(getSwitch(RECORD_WORKOUT)).toBeChecked();
    expect(countCalls(services, 'requestPermission')).toBe(1);
  });

  it('remembers its position after a relaunch, for any sport', async () => {
    const services = await launchApp({ url: '/setup/tennis' });
    await toggleSwitch(RECORD_WORKOUT);

    await relaunchApp(services);
    await pressButton('Squash');

    expect(getSwitch(RECORD_WORKOUT)).toBeChecked();
  });

  it('does not repeat an old warning in the next Setup', async () => {
    await launchApp({ url: '/setup/tennis', recorderBehavior: { promptAnswer: 'denied' } });
    await toggleSwitch(RECORD_WORKOUT);
    await pressSystemBack();

    await pressButton('Squash');

    expect(screen.queryByText(DENIED)).toBeNull();
  });

  it.each([
    ['phone', /Apple Health\. Heart rate and calories need a wearable/],
    ['watch', /^Keeps heart rate and calories in Rallydot’s History\.$/],
  ] as const)('says what the %s does with a workout', async (formFactor, description) => {
    await launchApp({ formFactor, url: '/setup/tennis' });

    expect(screen.getByText(description)).toBeOnTheScreen();
  });
});

describe.each(FORM_FACTORS)('a workout that cannot be recorded on the %s', (formFactor) => {
  it.each([
    { permission: 'denied', warning: DENIED },
    { permission: 'unavailable', warning: UNAVAILABLE },
  ] as const)('warns in Setup and on the Scoreboard when access is $permission', async (state) => {
    const recorderBehavior = { permission: state.permission };
    await launchApp({ formFactor, recorderBehavior, url: '/setup/tennis' });

    await toggleSwitch(RECORD_WORKOUT);
    expect(getSwitch(RECORD_WORKOUT)).not.toBeChecked();
    expect(screen.getByText(/^Workout not saved/)).toHaveTextContent(state.warning);

    await pressButton('Start');
    await tapRallies('m');
    expect(screen.getByText(/^Workout not saved/)).toHaveTextContent(state.warning);
    expect(getPoints()).toBe('15-0');
  });

  it('turns the toggle off and warns when access was revoked since the last match', async () => {
    const services = await launchWithWorkout({ formFactor });
    await endMatch();
    services.workoutRecorder.behavior.permission = 'denied';

    await pressButton('Rematch');
    expect(getSwitch(RECORD_WORKOUT)).not.toBeChecked();
    expect(screen.getByText(DENIED)).toBeOnTheScreen();

    await pressButton('Start');
    expect(screen.getByText(DENIED)).toBeOnTheScreen();
  });

  it("records again once access is granted in the system's settings", async () => {
    const recorderBehavior = { promptAnswer: 'denied' } as const;
    const services = await launchApp({ formFactor, recorderBehavior, url: '/setup/pickleball' });
    await toggleSwitch(RECORD_WORKOUT);
    services.workoutRecorder.behavior.permission = 'granted';

    await returnToForeground();
    expect(screen.queryByText(DENIED)).toBeNull();

    await toggleSwitch(RECORD_WORKOUT);
    await pressButton('Start');
    await winRalliesAfter(1, 11);
    expect(listSavedWorkouts(services)).toHaveLength(1);
  });
});

describe('a workout of another app on the watch', () => {
  it('leaves the match to run without one, and says so', async () => {
    silenceWarnings();
    await launchWithWorkout({ formFactor: 'watch', recorderBehavior: { isBusy: true } });

    await tapRallies('m');

    expect(screen.getByText('Workout not saved – another app is recording')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'Workout recording' })).toBeNull();
    expect(getPoints()).toBe('1-0');
  });
});

describe.each(FORM_FACTORS)('health access in Settings on the %s', (formFactor) => {
  it('asks for the permission when it was never requested', async () => {
    await launchApp({ formFactor, url: '/settings' });

    await pressButton('Not set up. Tap to allow');

    expect(getButton('Health access')).toHaveTextContent(/Allowed/);
  });

  it("leads to the system's settings after a refusal, and shows what changed there", async () => {
    const recorderBehavior = { promptAnswer: 'denied' } as const;
    const services = await launchApp({ formFactor, recorderBehavior, url: '/settings' });
    await pressButton('Health access');

    await pressButton('Not allowed. Tap to change');
    expect(countCalls(services, 'openSettings')).toBe(1);

    services.workoutRecorder.behavior.permission = 'granted';
    await returnToForeground();
    expect(getButton('Health access')).toHaveTextContent(/Allowed/);
  });

  it('is not a button on a device without a health service', async () => {
    const recorderBehavior = { permission: 'unavailable' } as const;
    await launchApp({ formFactor, recorderBehavior, url: '/settings' });

    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
    expect(queryButton('Health access')).toBeNull();
  });
});
