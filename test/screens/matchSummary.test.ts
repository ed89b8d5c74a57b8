import { screen } from '@testing-library/react-native';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, MINUTE_MS, advanceTime, launchApp } from '../app/launchApp';
import {
  doublePressButton,
  endMatch,
  playShortMatch,
  pressButton,
  startMatch,
  startShortMatch,
} from '../app/player';
import { getButton, getHeading, getSummaryScore } from '../app/queries';
import { RALLIES_TO_SIX_ALL, buildRalliesToGames, buildRalliesToPoints } from '../rallies';

function getFigure(name: string | RegExp) {
  return screen.getByRole('img', { name });
}

describe.each(FORM_FACTORS)('the Match Summary on the %s', (formFactor) => {
  beforeEach(() => launchApp({ formFactor }));

  it('shows the sport and the start time', async () => {
    await playShortMatch();

    expect(screen.getByText(/^Table tennis\W+Today, 10:00$/)).toBeOnTheScreen();
  });

  it('shows a lost match with my score first', async () => {
    await startShortMatch();

    await tapRallies(buildRalliesToPoints(7, 11));

    expect(getHeading('You lost')).toBeOnTheScreen();
    expect(getSummaryScore('7-11')).toBeOnTheScreen();
  });

  it('shows a match tiebreak in brackets', async () => {
    await startMatch('Beach tennis');

    await tapRallies([
      ...buildRalliesToGames(6, 0),
      ...buildRalliesToGames(0, 6),
      ...buildRalliesToPoints(10, 7),
    ]);

    expect(getSummaryScore('6-0, 0-6, [10-7]')).toBeOnTheScreen();
  });

  it('shows the statistics of the rallies played', async () => {
    await startMatch('Tennis');
    // I hold my serve to 15, and break at the second chance.
    await tapRallies('mmomm mmmom');

    await endMatch();

    expect(getFigure('Rallies won: Me 8, Opponent 2')).toBeOnTheScreen();
    expect(getFigure('Won on serve: Me 80%, Opponent 20%')).toBeOnTheScreen();
    expect(getFigure('Longest streak: Me 5, Opponent 1')).toBeOnTheScreen();
    expect(getFigure('Break points: Me 1/2, Opponent 0/0')).toBeOnTheScreen();
    expect(getFigure(/^Momentum chart.*me 6, opponent 0$/)).toBeOnTheScreen();
  });

  it('leaves break points out in a sport without sets', async () => {
    await playShortMatch();

    expect(getFigure('Rallies won: Me 11, Opponent 0')).toBeOnTheScreen();
    expect(screen.queryByText('Break points')).toBeNull();
  });

  it('leaves the statistics out when no rally was played', async () => {
    await startMatch('Squash');
    await pressButton('Serve from left box');

    await endMatch();

    expect(getSummaryScore('0-0')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^(Momentum|Rallies won)/ })).toBeNull();
  });

  it('opens Setup with the same sport and format on Rematch', async () => {
    await playShortMatch();

    await pressButton('Rematch');

    expect(getHeading('Table tennis')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Single game' })).toBeChecked();
  });

  it('returns to the Sport Picker, which counts the match, on Done', async () => {
    await playShortMatch();

    await doublePressButton('Done');

    expect(getButton('History')).toHaveTextContent(/1 match/);
  });
});

describe("the phone's Match Summary", () => {
  beforeEach(() => launchApp());

  it('shows the points of a tiebreak beside the games of its set', async () => {
    await startMatch('Beach tennis', 'Single set');

    await tapRallies([...RALLIES_TO_SIX_ALL, ...buildRalliesToPoints(10, 8)]);

    expect(getSummaryScore('7-6')).toHaveTextContent(/710.*68/);
  });

  it('shows the playing time', async () => {
    await startShortMatch();
    await advanceTime(13 * MINUTE_MS);

    await tapRallies(buildRalliesToPoints(11, 4));

    expect(screen.root).toHaveTextContent(/13minutes/);
  });
});
