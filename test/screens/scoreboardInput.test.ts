import { screen } from '@testing-library/react-native';
import { MESSAGE_DURATION_MS } from '../../src/hooks/useMessage';
import { clearFailures, failWrites } from '../app/faults';
import { dragAcrossHalf, releaseHalf, tapRallies, touchHalf } from '../app/gestures';
import { FORM_FACTORS, advanceTime, launchApp, performInput, relaunchApp } from '../app/launchApp';
import { doublePressButton, pressButton, resumeMatch, startMatch } from '../app/player';
import { getPoints, getTally } from '../app/queries';
import type { FakeServices } from '../fakes/services';
import { buildRalliesToGames } from '../rallies';

const POINT_NOT_SAVED = 'Point not saved – tap again';

let services: FakeServices;

describe('touches on the Scoreboard', () => {
  beforeEach(async () => {
    services = await launchApp();
    await startMatch('Tennis');
  });

  function tapWithOneFinger() {
    touchHalf('me');
    releaseHalf('me');
  }

  function tapBothHalves() {
    touchHalf('me');
    touchHalf('opp', 2);
    releaseHalf('me');
    releaseHalf('opp');
  }

  it('counts every tap of a burst, in order', async () => {
    await tapRallies('mmmm oom');

    expect([getTally('Games'), getPoints()]).toEqual(['1-0', '15-30']);
  });

  it('scores nothing for a drag', async () => {
    await dragAcrossHalf('me');

    expect(getPoints()).toBe('0-0');
  });

  it('scores nothing for two fingers on one half', async () => {
    await performInput(() => {
      touchHalf('me');
      touchHalf('me', 2);
      releaseHalf('me');
    });

    expect(getPoints()).toBe('0-0');
  });

  it('scores nothing for a finger on each half', async () => {
    await performInput(tapBothHalves);

    expect(getPoints()).toBe('0-0');
  });

  it('scores nothing for a second finger beside one that drags', async () => {
    await dragAcrossHalf('me');

    await performInput(() => {
      touchHalf('opp', 2);
      releaseHalf('opp');
    });

    expect(getPoints()).toBe('0-0');
  });

  it('counts a tap that follows a touch with several fingers', async () => {
    await performInput(tapBothHalves);

    await performInput(tapWithOneFinger);

    expect(getPoints()).toBe('15-0');
  });

  it('counts a tap that follows a drag on the other half', async () => {
    await dragAcrossHalf('opp');

    await performInput(tapWithOneFinger);

    expect(getPoints()).toBe('15-0');
  });

  it('removes two rallies for two quick presses of Undo', async () => {
    await tapRallies('mmo');

    await doublePressButton('Undo');

    expect(getPoints()).toBe('15-0');
  });

  it('undoes across the end of a set after a relaunch', async () => {
    await tapRallies(buildRalliesToGames(6, 4));
    await relaunchApp(services);
    await resumeMatch();

    await pressButton('Undo');

    expect([getTally('Sets'), getTally('Games'), getPoints()]).toEqual(['0-0', '5-4', '40-0']);
  });
});

describe.each(FORM_FACTORS)('a failed write on the %s', (formFactor) => {
  beforeEach(async () => {
    services = await launchApp({ formFactor });
    await startMatch('Tennis');
    await tapRallies('m');
    failWrites(services);
  });

  it('counts no point, plays no haptic and says so', async () => {
    await tapRallies('o');

    expect(getPoints()).toBe('15-0');
    expect(services.playedHaptics).toEqual(['point']);
    expect(screen.getByText(POINT_NOT_SAVED)).toBeOnTheScreen();
  });

  it('counts the next tap, and removes the message', async () => {
    await tapRallies('o');
    clearFailures(services);

    await tapRallies('o');

    expect(getPoints()).toBe('15-15');
    expect(screen.queryByText(POINT_NOT_SAVED)).toBeNull();
  });

  it('removes the message after its display time', async () => {
    await tapRallies('o');

    await advanceTime(MESSAGE_DURATION_MS);

    expect(screen.queryByText(POINT_NOT_SAVED)).toBeNull();
  });

  it('keeps the point that could not be undone, and says so', async () => {
    await pressButton('Undo');

    expect(getPoints()).toBe('15-0');
    expect(screen.getByText('Undo not saved – tap again')).toBeOnTheScreen();
  });
});
