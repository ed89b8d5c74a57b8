import { screen } from '@testing-library/react-native';
import { tapRallies } from '../app/gestures';
import {
  DAY_MS,
  FORM_FACTORS,
  MINUTE_MS,
  advanceTime,
  launchApp,
  relaunchApp,
} from '../app/launchApp';
import { pressButton, resumeMatch, startMatch } from '../app/player';
import { getHintLine, getPoints, getServeDot, getTally, queryButton } from '../app/queries';
import { RALLIES_TO_SIX_ALL, buildRalliesToPoints, repeatRally } from '../rallies';

const PROMPT = 'Tap whoever wins each rally';

describe.each(FORM_FACTORS)('the Scoreboard on the %s', (formFactor) => {
  beforeEach(() => launchApp({ formFactor }));

  it('shows my serve side as I see it', async () => {
    await startMatch('Tennis');
    expect(getServeDot()).toEqual({ side: 'me', position: 'right', letter: 'R' });

    await tapRallies('m');
    expect(getServeDot()).toEqual({ side: 'me', position: 'left', letter: 'L' });
  });

  it("mirrors the opponent's serve side", async () => {
    await startMatch('Tennis', 'Opponent');
    expect(getServeDot()).toEqual({ side: 'opp', position: 'left', letter: 'R' });

    await tapRallies('m');
    expect(getServeDot()).toEqual({ side: 'opp', position: 'right', letter: 'L' });
  });

  it('centers the dot, without a letter, where the rules fix no serve side', async () => {
    await startMatch('Table tennis');

    expect(getServeDot()).toEqual({ side: 'me', position: 'center', letter: '' });
  });

  it('shows the prompt until the first rally, even one that changes no number', async () => {
    await startMatch('Racquetball');
    expect(getHintLine().getByText(PROMPT)).toBeOnTheScreen();

    await tapRallies('o');

    expect(screen.queryByText(PROMPT)).toBeNull();
    expect(getHintLine().getByText('Side out')).toBeOnTheScreen();
  });

  it("counts padel's second deuce and advantage", async () => {
    await startMatch('Padel');

    await tapRallies(buildRalliesToPoints(4, 4));
    expect(getHintLine().getByText('Deuce 2')).toBeOnTheScreen();

    await tapRallies('m');
    expect(getHintLine().getByText('Advantage 2')).toBeOnTheScreen();
  });

  it('shows a notice and a hint together', async () => {
    await startMatch('Tennis');

    await tapRallies([...RALLIES_TO_SIX_ALL, ...repeatRally('me', 6)]);

    expect(getHintLine().getByText('Switch ends')).toBeOnTheScreen();
    expect(getHintLine().getByText('Set point')).toBeOnTheScreen();
  });

  it('shows no set count in a sport without sets', async () => {
    await startMatch('Squash');

    expect(getTally('Games')).toBe('0-0');
    expect(screen.queryByText(/Sets/)).toBeNull();
  });

  it('moves the dot, and scores nothing, when a squash server chooses the other box', async () => {
    await startMatch('Squash');

    await pressButton('Serve from left box');

    expect(getServeDot()).toEqual({ side: 'me', position: 'left', letter: 'L' });
    expect(getPoints()).toBe('0-0');
  });

  it('undoes a box choice like any other event', async () => {
    await startMatch('Squash');
    await pressButton('Serve from left box');

    await pressButton('Undo');

    expect(getServeDot().letter).toBe('R');
  });

  it('offers no box choice while the server holds the serve', async () => {
    await startMatch('Squash');

    await tapRallies('m');

    expect(queryButton(/^Serve from/)).toBeNull();
  });

  it('lets the other side serve first in the racquetball tiebreaker', async () => {
    await startMatch('Racquetball');
    await tapRallies([...repeatRally('me', 15), ...repeatRally('opp', 15)]);
    expect(getServeDot().side).toBe('me');

    await pressButton('Opponent serves');

    expect(getServeDot().side).toBe('opp');
  });
});

describe("the phone's footer", () => {
  it('keeps the result of a finished game readable', async () => {
    await launchApp();
    await startMatch('Squash');

    await tapRallies(buildRalliesToPoints(11, 9));

    expect(screen.getByText(/11-9/)).toBeOnTheScreen();
  });

  it('runs the elapsed time between taps', async () => {
    await launchApp();
    await startMatch('Tennis');
    expect(screen.getByText('<1 min')).toBeOnTheScreen();

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('3 min')).toBeOnTheScreen();
  });

  it('leaves a night out of the elapsed time', async () => {
    const services = await launchApp();
    await startMatch('Tennis');
    await advanceTime(4 * MINUTE_MS);
    await tapRallies('m');

    await relaunchApp(services, DAY_MS);
    await resumeMatch();
    await tapRallies('m');
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('5 min')).toBeOnTheScreen();
  });
});
