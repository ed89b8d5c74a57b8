import { screen } from '@testing-library/react-native';
import { FINISH_TIMEOUT_MS } from '../../src/hooks/screens/useMatchSummary';
import { silenceWarnings } from '../app/faults';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, MINUTE_MS, advanceTime, relaunchApp } from '../app/launchApp';
import { pressButton, toggleSwitch, waitForSummaryButtons } from '../app/player';
import { getButton, getHeading, queryHistoryRows } from '../app/queries';
import {
  RECORD_WORKOUT,
  launchWithWorkout,
  listSavedWorkouts,
  winRalliesAfter,
} from '../app/workouts';
import type { FakeServices } from '../fakes/services';
import { type FakeRecorderBehavior, RECORDER_MODES } from '../fakes/workoutRecorder';
import { repeatRally } from '../rallies';

const ROW_WITH_METRICS = /Won 11-0\. 142 bpm · 364 cal$/;
const SAVING = /Saving workout…/;

/** The phone labels a spinner, and the watch shows a text. */
function isSaving(): boolean {
  return [...screen.queryAllByLabelText(SAVING), ...screen.queryAllByText(SAVING)].length > 0;
}

async function openHistory(): Promise<void> {
  await waitForSummaryButtons();
  await pressButton('Done');
  await pressButton('History');
}

describe.each(FORM_FACTORS)('saving a workout on the %s', (formFactor) => {
  async function winRecordedMatch(
    recorderBehavior?: Partial<FakeRecorderBehavior>,
  ): Promise<FakeServices> {
    const services = await launchWithWorkout({ formFactor, recorderBehavior });
    await winRalliesAfter(1, 11);
    return services;
  }

  function expectMetrics(): void {
    expect(screen.getByText(/\b142\b/)).toBeOnTheScreen();
    expect(screen.getByText(/\b364\b/)).toBeOnTheScreen();
  }

  function expectNoMetrics(): void {
    expect(isSaving()).toBe(false);
    expect(screen.queryByText(/bpm|\bcal/)).toBeNull();
  }

  it('shows heart rate and calories on the Summary', async () => {
    await winRecordedMatch();

    expectMetrics();
  });

  it('shows them in the History row and its Summary', async () => {
    await winRecordedMatch();
    await openHistory();
    expect(getButton(ROW_WITH_METRICS)).toHaveTextContent(/142 bpm · 364 cal/);

    await pressButton(ROW_WITH_METRICS);

    expectMetrics();
  });

  it('opens the Summary at once, and fills it in when a slow save ends', async () => {
    await winRecordedMatch(RECORDER_MODES.slow);
    expect(getHeading('You won')).toBeOnTheScreen();
    expect(isSaving()).toBe(true);

    await advanceTime(RECORDER_MODES.slow.delaysMs.finish);

    expectMetrics();
  });

  it('leaves the metrics empty after the timeout', async () => {
    await winRecordedMatch(RECORDER_MODES.timeout);

    await advanceTime(FINISH_TIMEOUT_MS - 1);
    expect(isSaving()).toBe(true);

    await advanceTime(1);
    expectNoMetrics();
  });

  it('completes the save after the timeout, and updates an open History', async () => {
    await winRecordedMatch(RECORDER_MODES.timeout);
    await advanceTime(FINISH_TIMEOUT_MS);
    await openHistory();

    await advanceTime(MINUTE_MS);

    expect(getButton(ROW_WITH_METRICS)).toBeOnTheScreen();
  });

  it('does not apply a late result to the next match', async () => {
    await winRecordedMatch(RECORDER_MODES.timeout);
    await waitForSummaryButtons();
    await pressButton('Rematch');
    await toggleSwitch(RECORD_WORKOUT);
    await pressButton('Start');
    await tapRallies(repeatRally('opp', 11));

    await advanceTime(MINUTE_MS);

    expect(getHeading('You lost')).toBeOnTheScreen();
    expectNoMetrics();
  });

  it('tells the player that the save failed, and keeps the match', async () => {
    silenceWarnings();
    await winRecordedMatch(RECORDER_MODES.failSave);
    expect(screen.getByText('Workout not saved – your match is kept')).toBeOnTheScreen();
    expectNoMetrics();

    await openHistory();

    expect(queryHistoryRows()).toHaveLength(1);
  });

  it('saves a workout without samples, and shows no metrics instead of 0', async () => {
    const services = await winRecordedMatch(RECORDER_MODES.nulls);

    expect(listSavedWorkouts(services)).toHaveLength(1);
    expectNoMetrics();
  });

  it('saves once, at the next launch, after a force-quit between the win and the save', async () => {
    const services = await winRecordedMatch(RECORDER_MODES.slow);
    const { behavior, calls } = services.workoutRecorder;
    expect(listSavedWorkouts(services)).toEqual([]);
    behavior.delaysMs = {};
    const callCountBeforeQuit = calls.length;

    await relaunchApp(services);
    await relaunchApp(services);

    expect(calls.slice(callCountBeforeQuit)).toEqual(['finish']);
    expectMetrics();
  });
});
