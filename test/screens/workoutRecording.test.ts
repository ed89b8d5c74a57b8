import { screen } from '@testing-library/react-native';
import { CONFIRM_DELAY_MS } from '../../src/hooks/screens/useConfirmations';
import { silenceWarnings } from '../app/faults';
import { tapRallies } from '../app/gestures';
import {
  DAY_MS,
  FORM_FACTORS,
  LAUNCH_TIME,
  MINUTE_MS,
  advanceTime,
  relaunchApp,
} from '../app/launchApp';
import {
  chooseMenuAction,
  endMatch,
  pressButton,
  resumeMatch,
  waitForSummaryButtons,
} from '../app/player';
import { getHeading, getPoints } from '../app/queries';
import { launchWithWorkout, listSavedWorkouts, winRalliesAfter } from '../app/workouts';
import type { FakeServices } from '../fakes/services';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

/** Both arguments count minutes from the start of the match. */
function createInterval(startMinute: number, endMinute: number) {
  return { start: LAUNCH_TIME + startMinute * MINUTE_MS, end: LAUNCH_TIME + endMinute * MINUTE_MS };
}

function queryWorkoutMark() {
  return screen.queryByRole('img', { name: /^Workout/ });
}

/** Pauses the workout from minute 2 to minute 5 of the match. */
async function pauseForThreeMinutes(): Promise<void> {
  await winRalliesAfter(2, 1);
  await chooseMenuAction('Pause workout');
  await advanceTime(3 * MINUTE_MS);
  await chooseMenuAction('Resume workout');
}

describe.each(FORM_FACTORS)('the workout mark on the %s', (formFactor) => {
  it('follows Pause and Resume in the menu, as the recorder does', async () => {
    const { workoutRecorder } = await launchWithWorkout({ formFactor });
    expect(queryWorkoutMark()).toHaveAccessibleName('Workout recording');

    await chooseMenuAction('Pause workout');
    expect(queryWorkoutMark()).toHaveAccessibleName('Workout paused');
    expect(workoutRecorder.calls.at(-1)).toBe('pause');

    await chooseMenuAction('Resume workout');
    expect(queryWorkoutMark()).toHaveAccessibleName('Workout recording');
    expect(workoutRecorder.calls.at(-1)).toBe('resume');
  });
});

describe('a recorded match', () => {
  it('is scored while the recorder is still starting', async () => {
    await launchWithWorkout({ recorderBehavior: { delaysMs: { start: MINUTE_MS } } });

    await tapRallies('mo');

    expect(getPoints()).toBe('1-1');
  });

  it('runs to a Summary without fitness data when the recorder fails to start', async () => {
    silenceWarnings();
    await launchWithWorkout({ recorderBehavior: { failingMethods: ['start'] } });
    expect(screen.getByText('Workout didn’t start – scoring still works')).toBeOnTheScreen();

    await winRalliesAfter(1, 11);

    expect(getHeading('You won')).toBeOnTheScreen();
    expect(screen.queryByText(/bpm|calories/)).toBeNull();
  });

  it('ignores a failure of the recorder to pause or resume', async () => {
    silenceWarnings();
    await launchWithWorkout({ recorderBehavior: { failingMethods: ['pause', 'resume'] } });

    await pauseForThreeMinutes();

    expect(queryWorkoutMark()).toHaveAccessibleName('Workout recording');
    expect(screen.queryByText(/not saved/)).toBeNull();
  });

  it('gives the recorder the paused time to leave out', async () => {
    const services = await launchWithWorkout();

    await pauseForThreeMinutes();
    await winRalliesAfter(4, 10);

    expect(listSavedWorkouts(services)).toMatchObject([
      { sport: 'tableTennis', interval: createInterval(0, 9), pauses: [createInterval(2, 5)] },
    ]);
  });

  it('is one workout, from its original start and with its pauses, after a force-quit', async () => {
    const services = await launchWithWorkout();
    await pauseForThreeMinutes();

    await relaunchApp(services, MINUTE_MS);
    await resumeMatch();
    await winRalliesAfter(1, 10);

    expect(listSavedWorkouts(services)).toMatchObject([
      { interval: createInterval(0, 7), pauses: [createInterval(2, 5)] },
    ]);
  });

  it('is one workout when it is won, undone and won again', async () => {
    const services = await launchWithWorkout();
    await winRalliesAfter(1, 11);
    await advanceTime(MINUTE_MS);

    await pressButton('Undo last point');
    await winRalliesAfter(1, 1);

    expect(listSavedWorkouts(services)).toMatchObject([{ interval: createInterval(0, 3) }]);
  });

  it('is saved when it is abandoned after some play', async () => {
    const services = await launchWithWorkout();
    await winRalliesAfter(2, 3);

    await endMatch();

    const { start, end } = createInterval(0, 2);
    expect(listSavedWorkouts(services)).toMatchObject([
      { interval: { start, end: end + CONFIRM_DELAY_MS } },
    ]);
    expect(screen.getByText('142')).toBeOnTheScreen();
  });

  it('is not saved when it is abandoned without a rally', async () => {
    const services = await launchWithWorkout();
    await advanceTime(MINUTE_MS);

    await endMatch();

    expect(listSavedWorkouts(services)).toEqual([]);
    expect(screen.queryByText(/bpm|calories/)).toBeNull();
  });

  it('ends at its last event when it is abandoned the next day', async () => {
    const services = await launchWithWorkout();
    await winRalliesAfter(2, 3);

    await relaunchApp(services, DAY_MS);
    await resumeMatch();
    await endMatch();

    expect(listSavedWorkouts(services)).toMatchObject([{ interval: createInterval(0, 2) }]);
  });

  it('is two workouts, combined on the Summary, when it is finished the next day', async () => {
    const services = await launchWithWorkout();
    await winRalliesAfter(2, 3);
    await relaunchApp(services, DAY_MS);
    services.workoutRecorder.behavior.metrics = { heartRateAvg: 120, calories: 100 };

    await resumeMatch();
    await tapRallies('m');
    await winRalliesAfter(2, 7);

    expect(listSavedWorkouts(services)).toMatchObject([
      { interval: createInterval(0, 2) },
      { interval: createInterval(MINUTES_PER_DAY + 2, MINUTES_PER_DAY + 4) },
    ]);
    expect(screen.getByText('131')).toBeOnTheScreen();
    expect(screen.getByText('464')).toBeOnTheScreen();
  });
});

describe('keep-awake during a workout, with the setting off', () => {
  let services: FakeServices;
  const isScreenKeptOn = () => services.heldKeepAwakeTags.size > 0;

  beforeEach(async () => {
    services = await launchWithWorkout({
      seed: ({ stores }) => stores.settingsStore.getState().changeSettings({ keepScreenOn: false }),
    });
  });

  it.each([
    ['the match is won', () => winRalliesAfter(1, 11)],
    ['the match is abandoned', endMatch],
    ['30 minutes have passed without an event', () => advanceTime(31 * MINUTE_MS)],
  ])('is held until %s', async (_name, endRecording) => {
    expect(isScreenKeptOn()).toBe(true);

    await endRecording();

    expect(isScreenKeptOn()).toBe(false);
  });

  it('is held again after the win is undone', async () => {
    await winRalliesAfter(1, 11);
    await waitForSummaryButtons();

    await pressButton('Undo last point');

    expect(isScreenKeptOn()).toBe(true);
  });
});
