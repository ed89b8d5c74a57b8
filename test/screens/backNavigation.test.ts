import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { tapRallies } from '../app/gestures';
import { launchApp } from '../app/launchApp';
import {
  doublePressButton,
  endMatch,
  playShortMatch,
  pressButton,
  pressSystemBack,
  startMatch,
} from '../app/player';
import { getButton, getHeading, queryButton } from '../app/queries';

function expectSportPicker(): void {
  expect(getHeading('Rallydot')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
}

describe('Back', () => {
  beforeEach(() => launchApp());

  it('leads from the Scoreboard past Setup, and leaves the match resumable', async () => {
    await startMatch('Squash');
    await tapRallies('m');

    await pressSystemBack();

    expectSportPicker();
    expect(getButton(/^Resume Squash at 1-0/)).toBeOnTheScreen();
  });

  it('has no edge swipe on the Scoreboard', async () => {
    await startMatch('Squash');

    const nativeScreens = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen');

    expect(nativeScreens.at(-1)).toHaveProp('gestureEnabled', false);
  });

  it('leads from the Summary of a won match past its Scoreboard', async () => {
    await playShortMatch();

    await pressSystemBack();

    expectSportPicker();
    expect(queryButton(/^Resume/)).toBeNull();
  });

  it('leads from the Summary of an ended match past its menu and Scoreboard', async () => {
    await startMatch('Squash');
    await endMatch();

    await pressSystemBack();

    expectSportPicker();
  });

  it('leads from a reopened match past its Summary', async () => {
    await playShortMatch();
    await pressButton('Undo last point');

    await pressSystemBack();

    expectSportPicker();
    expect(getButton(/^Resume Table tennis at 10-0/)).toBeOnTheScreen();
  });

  it("leads from a rematch's Setup past the Summary", async () => {
    await playShortMatch();
    await pressButton('Rematch');

    await pressButton('Back');

    expectSportPicker();
  });

  it.each(['Tennis', 'History', 'Settings'])(
    'leaves %s in one step after its row was pressed twice',
    async (name) => {
      await doublePressButton(name);

      await pressButton('Back');

      expectSportPicker();
    },
  );
});
