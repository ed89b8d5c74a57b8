import { screen } from '@testing-library/react-native';
import { failWrites } from '../app/faults';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, MINUTE_MS, launchApp, relaunchApp } from '../app/launchApp';
import {
  doublePressButton,
  endMatch,
  playShortMatch,
  pressButton,
  pressSystemBack,
  startShortMatch,
  waitForSummaryButtons,
} from '../app/player';
import { getHeading, getPoints, getSummaryScore, queryButton } from '../app/queries';
import type { FakeServices } from '../fakes/services';
import { repeatRally } from '../rallies';

const WINS = [
  { winner: 'me', headline: 'You won', pointsBeforeWin: '10-0' },
  { winner: 'opp', headline: 'You lost', pointsBeforeWin: '0-10' },
] as const;

let services: FakeServices;

describe.each(FORM_FACTORS)('the Summary of a win on the %s', (formFactor) => {
  beforeEach(async () => {
    services = await launchApp({ formFactor });
  });

  it.each(WINS)('reopens a match won by $winner', async ({ winner, pointsBeforeWin }) => {
    await playShortMatch(winner);

    await pressButton('Undo last point');

    expect(getPoints()).toBe(pointsBeforeWin);
  });

  it.each(WINS)('reopens a match won by $winner after a force-quit', async (win) => {
    await playShortMatch(win.winner);

    await relaunchApp(services);
    expect(getHeading(win.headline)).toBeOnTheScreen();

    await waitForSummaryButtons();
    await pressButton('Undo last point');
    expect(getPoints()).toBe(win.pointsBeforeWin);
  });

  it.each(['Undo last point', 'Rematch', 'Done'])(
    'ignores a tap on %s that follows the winning tap',
    async (name) => {
      await startShortMatch();
      await tapRallies(repeatRally('me', 11));

      await pressButton(name);

      expect(getHeading('You won')).toBeOnTheScreen();
    },
  );
});

describe('Undo last point', () => {
  beforeEach(async () => {
    services = await launchApp();
  });

  it('removes one rally when it is pressed twice', async () => {
    await playShortMatch();

    await doublePressButton('Undo last point');

    expect(getPoints()).toBe('10-0');
  });

  it('removes the winning rally, not a tap that was queued behind it', async () => {
    await startShortMatch();
    await tapRallies([...repeatRally('me', 11), ...repeatRally('opp', 1)]);
    await waitForSummaryButtons();

    await pressButton('Undo last point');

    expect(getPoints()).toBe('10-0');
  });

  it('lets the reopened match end the other way', async () => {
    await playShortMatch();
    await pressButton('Undo last point');

    await tapRallies(repeatRally('opp', 12));

    expect(getHeading('You lost')).toBeOnTheScreen();
    expect(getSummaryScore('10-12')).toBeOnTheScreen();
  });

  it('keeps the result, and says so, when it cannot be stored', async () => {
    await playShortMatch();
    failWrites(services);

    await pressButton('Undo last point');

    expect(getHeading('You won')).toBeOnTheScreen();
    expect(screen.getByText('Undo not saved – tap again')).toBeOnTheScreen();
  });

  it('is not offered for an abandoned match', async () => {
    await startShortMatch();
    await tapRallies('m');

    await endMatch();

    expect(queryButton('Undo last point')).toBeNull();
  });

  it.each([
    ['Done', () => pressButton('Done')],
    ['Rematch', () => pressButton('Rematch')],
    ['Back', pressSystemBack],
  ])('is not offered at the next launch after %s', async (_name, leaveSummary) => {
    await playShortMatch();
    await leaveSummary();

    await relaunchApp(services);

    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });

  it('is not offered at a launch more than 30 minutes after the win', async () => {
    await playShortMatch();

    await relaunchApp(services, 31 * MINUTE_MS);

    expect(getHeading('Rallydot')).toBeOnTheScreen();
  });
});
