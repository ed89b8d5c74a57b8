import { screen } from '@testing-library/react-native';
import { failWrites } from '../app/faults';
import { longPressHalf, swipeHalfLeft, tapRallies } from '../app/gestures';
import { FORM_FACTORS, launchApp } from '../app/launchApp';
import {
  chooseMenuAction,
  doublePressButton,
  endMatch,
  pressButton,
  pressSystemBack,
  resumeMatch,
  startMatch,
  waitForConfirmButton,
} from '../app/player';
import { getButton, getHeading, getPoints, getSummaryScore, queryButton } from '../app/queries';
import type { FakeServices } from '../fakes/services';

describe.each(FORM_FACTORS)('the Match Menu on the %s', (formFactor) => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp({ formFactor });
    await startMatch('Squash');
    await tapRallies('mmo');
  });

  it.each([
    ['a long press on my half', () => longPressHalf('me')],
    ["a long press on the opponent's half", () => longPressHalf('opp')],
    ['a left swipe on my half', () => swipeHalfLeft('me')],
    ["a left swipe on the opponent's half", () => swipeHalfLeft('opp')],
  ])('opens on %s, which scores nothing', async (_name, openMenu) => {
    await openMenu();
    expect(getButton('End match')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getPoints()).toBe('2-1');
  });

  it('offers no Pause without a workout', async () => {
    await longPressHalf('me');

    expect(queryButton('Pause workout')).toBeNull();
  });

  it('closes only itself when Back is pressed twice', async () => {
    await longPressHalf('me');

    await doublePressButton('Back');

    expect(getPoints()).toBe('2-1');
  });

  it('goes to the Sport Picker on Resume later, and keeps the match', async () => {
    await chooseMenuAction('Resume later');
    expect(getButton(/^Resume Squash at 2-1/)).toBeOnTheScreen();

    await resumeMatch();
    expect(getPoints()).toBe('2-1');
  });

  it('asks before ending the match, naming its sport and score', async () => {
    await chooseMenuAction('End match');

    expect(getHeading('End this match?')).toBeOnTheScreen();
    expect(screen.getByText('Squash · 2-1')).toBeOnTheScreen();
  });

  it('returns to the Scoreboard when the ending is cancelled', async () => {
    await chooseMenuAction('End match');

    await pressButton('Cancel');

    expect(getPoints()).toBe('2-1');
  });

  it('shows an ended match as abandoned, with its partial score', async () => {
    await endMatch();

    expect(getHeading('Abandoned')).toBeOnTheScreen();
    expect(getSummaryScore('2-1')).toBeOnTheScreen();
  });

  it('stays on the Summary when the confirmation is pressed twice', async () => {
    await chooseMenuAction('End match');

    await waitForConfirmButton();
    await doublePressButton('End match');

    expect(getHeading('Abandoned')).toBeOnTheScreen();
  });

  it('keeps the match active, and says so, when the ending cannot be stored', async () => {
    failWrites(services);

    await endMatch();

    expect(screen.getByText('Match not ended – try again')).toBeOnTheScreen();
    expect(getPoints()).toBe('2-1');
  });
});

describe("the phone's menu button", () => {
  it('opens one menu when it is pressed twice', async () => {
    await launchApp();
    await startMatch('Squash');

    await doublePressButton('Match menu');
    expect(getButton('End match')).toBeOnTheScreen();

    await pressSystemBack();
    expect(getPoints()).toBe('0-0');
  });
});
