import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import { CONFIRM_DELAY_MS } from '../../src/hooks/screens/useConfirmations';
import { ACTION_DELAY_MS } from '../../src/hooks/screens/useMatchSummary';
import type { Side } from '../../src/scoring';
import { repeatRally } from '../rallies';
import { longPressHalf, tapRallies } from './gestures';
import { advanceTime, performInput } from './launchApp';
import { type Name, type ScreenElement, getButton, getSwitch } from './queries';

export function pressButton(name: Name): Promise<void> {
  const button = getButton(name);
  return performInput(() => fireEvent.press(button));
}

/** The second press comes before the first has had any effect. */
export function doublePressButton(name: Name): Promise<void> {
  const button = getButton(name);
  return performInput(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function waitForConfirmButton(): Promise<void> {
  return advanceTime(CONFIRM_DELAY_MS);
}

export async function confirmDialog(name: Name): Promise<void> {
  await waitForConfirmButton();
  await pressButton(name);
}

export function selectOption(name: Name): Promise<void> {
  const option = screen.getByRole('radio', { name });
  return performInput(() => fireEvent.press(option));
}

export function toggleSwitch(name: Name): Promise<void> {
  const toggle = getSwitch(name);
  return performInput(() => fireEvent.press(toggle));
}

/** Throws unless `element` offers the action to screen readers. */
export function performAction(element: ScreenElement, actionName: string): Promise<void> {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  return performInput(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Android's Back button. iOS has none, so there the top screen is popped. */
export function pressSystemBack(): Promise<void> {
  return performInput(() => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else router.back();
  });
}

/** From the Sport Picker. `options` are the names of the choices to select in Setup. */
export async function startMatch(sportName: string, ...options: string[]): Promise<void> {
  await pressButton(sportName);
  for (const option of options) await selectOption(option);
  await pressButton('Start');
}

/** Starts a single game of table tennis, which goes to 11. */
export function startShortMatch(): Promise<void> {
  return startMatch('Table tennis', 'Single game');
}

export function waitForSummaryButtons(): Promise<void> {
  return advanceTime(ACTION_DELAY_MS);
}

/** From the Sport Picker to the Summary of a short match that `winner` wins 11-0. */
export async function playShortMatch(winner: Side = 'me'): Promise<void> {
  await startShortMatch();
  await tapRallies(repeatRally(winner, 11));
  await waitForSummaryButtons();
}

export async function chooseMenuAction(name: string): Promise<void> {
  await longPressHalf('me');
  await pressButton(name);
}

/** From the Scoreboard to the Summary. */
export async function endMatch(): Promise<void> {
  await chooseMenuAction('End match');
  await confirmDialog('End match');
  await waitForSummaryButtons();
}

export function resumeMatch(): Promise<void> {
  return pressButton(/^Resume .* at /);
}
