import { BackHandler } from 'react-native';
import { longPressHalf, queryGesture, swipeRight, tapRallies } from '../app/gestures';
import { launchApp, relaunchApp } from '../app/launchApp';
import { chooseMenuAction, playShortMatch, pressButton, startMatch } from '../app/player';
import { getButton, getHeading, getPoints } from '../app/queries';
import type { FakeServices } from '../fakes/services';

describe('a right swipe on the watch', () => {
  let services: FakeServices;
  let exitApp: jest.SpyInstance;

  beforeEach(async () => {
    exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    services = await launchApp({ formFactor: 'watch' });
  });

  it.each(['Tennis', 'History', 'Settings'])('goes back from %s', async (name) => {
    await pressButton(name);

    await swipeRight();

    expect(getHeading('Rallydot')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });

  it('is not a gesture of the Scoreboard', async () => {
    await startMatch('Squash');

    expect(queryGesture('tap-me')).toBeDefined();
    expect(queryGesture('back-swipe')).toBeUndefined();
  });

  it.each([
    ['the menu', () => longPressHalf('me')],
    ['the confirmation of End match', () => chooseMenuAction('End match')],
  ])('returns from %s to the match', async (_name, openOverlay) => {
    await startMatch('Squash');
    await tapRallies('m');
    await openOverlay();

    await swipeRight();

    expect(getPoints()).toBe('1-0');
  });

  it('goes home from the Summary', async () => {
    await playShortMatch();

    await swipeRight();

    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });

  it('leaves the Summary open right after the winning tap', async () => {
    await startMatch('Pickleball');
    await tapRallies('m'.repeat(11));

    await swipeRight();

    expect(getHeading('You won')).toBeOnTheScreen();
  });

  it('exits from the Sport Picker, and leaves the match resumable', async () => {
    await startMatch('Squash');
    await tapRallies('mmo');
    await chooseMenuAction('Resume later');

    await swipeRight();
    expect(exitApp).toHaveBeenCalledTimes(1);

    await relaunchApp(services);
    expect(getButton(/^Resume Squash at 2-1/)).toBeOnTheScreen();
  });
});
