import { FAILURE_STATES } from './failureStates';
import { NAVIGATION_STATES } from './navigationStates';
import { SCOREBOARD_STATES } from './scoreboardStates';
import type { ScreenState } from './screenState';
import { SUMMARY_STATES } from './summaryStates';

/** Every screen and state. The screenshots, the layout tests and the axe scans all read it. */
export const SCREEN_STATES: readonly ScreenState[] = [
  ...NAVIGATION_STATES,
  ...SCOREBOARD_STATES,
  ...SUMMARY_STATES,
  ...FAILURE_STATES,
];

export function getState(name: string): ScreenState {
  const state = SCREEN_STATES.find((candidate) => candidate.name === name);
  if (!state) throw new RangeError(`No screen state has the name ${name}`);
  return state;
}
