import { screen, within } from '@testing-library/react-native';
import { clearFailures, failStatements, failWrites } from '../app/faults';
import { tapRallies } from '../app/gestures';
import { FORM_FACTORS, launchApp } from '../app/launchApp';
import {
  chooseMenuAction,
  confirmDialog,
  doublePressButton,
  pressButton,
  pressSystemBack,
  startMatch,
  waitForConfirmButton,
} from '../app/player';
import {
  getButton,
  getHeading,
  getPoints,
  getServeDot,
  queryButton,
  queryHistoryRows,
} from '../app/queries';
import type { FakeServices } from '../fakes/services';

function listStoredMatches(services: FakeServices) {
  return services.database.query('SELECT sport, status FROM matches ORDER BY ordinal');
}

describe('Match Setup', () => {
  it.each([
    ['Tennis', 'Best of 3 sets'],
    ['Squash', 'Best of 5'],
    ['Pickleball', 'Single game'],
  ])('preselects me as the server and the default format of %s', async (sport, format) => {
    await launchApp();

    await pressButton(sport);

    expect(screen.getByRole('radio', { name: 'Me' })).toBeChecked();
    expect(screen.getByRole('radio', { name: format })).toBeChecked();
  });

  it('gives the first serve to the chosen side', async () => {
    await launchApp();

    await startMatch('Tennis', 'Opponent');

    expect(getServeDot().side).toBe('opp');
  });

  it('creates one match when Start is pressed twice', async () => {
    const services = await launchApp();
    await pressButton('Tennis');

    await doublePressButton('Start');

    expect(getPoints()).toBe('0-0');
    expect(listStoredMatches(services)).toEqual([{ sport: 'tennis', status: 'active' }]);
  });

  it('reports a match that could not be stored, and starts it on the next press', async () => {
    const services = await launchApp();
    failWrites(services);

    await startMatch('Tennis');
    expect(screen.getByText('Match not started – try again')).toBeOnTheScreen();

    clearFailures(services);
    await pressButton('Start');
    expect(getPoints()).toBe('0-0');
    expect(screen.queryByText('Match not started – try again')).toBeNull();
  });

  it('tags the started sport as the last one played', async () => {
    await launchApp();
    await startMatch('Padel');

    await chooseMenuAction('Resume later');

    expect(within(getButton('Last played')).getByText('Padel')).toBeOnTheScreen();
  });
});

describe.each(FORM_FACTORS)('starting while a match is active, on the %s', (formFactor) => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp({
      formFactor,
      async seed(driver) {
        await driver.startMatch({ sport: 'squash', bestOf: 5 });
        await driver.playEvents('mmoom');
      },
    });
    await startMatch('Tennis', 'Opponent');
  });

  it('asks first, naming the sport and score of the active match', () => {
    expect(getHeading('Abandon the current match?')).toBeOnTheScreen();
    expect(screen.getByText('Squash · 3-2')).toBeOnTheScreen();
  });

  it('keeps the active match after Cancel', async () => {
    await pressButton('Cancel');
    await pressSystemBack();

    expect(getButton(/^Resume Squash at 3-2/)).toBeOnTheScreen();
  });

  it('starts the new match as it was set up', async () => {
    await confirmDialog('Abandon and start');
    await tapRallies('m');

    expect(getPoints()).toBe('15-0');
    expect(getServeDot().side).toBe('opp');
  });

  it('moves the abandoned match to History', async () => {
    await confirmDialog('Abandon and start');
    await pressSystemBack();
    await pressButton('History');

    expect(queryHistoryRows()).toHaveLength(1);
    expect(getButton(/^Squash, .* Abandoned 3-2/)).toBeOnTheScreen();
  });

  it('starts one match when the confirmation is pressed twice', async () => {
    await waitForConfirmButton();
    await doublePressButton('Abandon and start');

    expect(getPoints()).toBe('0-0');
    expect(listStoredMatches(services)).toEqual([
      { sport: 'squash', status: 'abandoned' },
      { sport: 'tennis', status: 'active' },
    ]);
  });

  it('abandons nothing when the new match cannot be stored', async () => {
    failStatements(services, /INSERT INTO matches/);

    await confirmDialog('Abandon and start');

    expect(screen.getByText('Match not started – try again')).toBeOnTheScreen();
    expect(queryButton('Undo')).toBeNull();
    expect(listStoredMatches(services)).toEqual([{ sport: 'squash', status: 'active' }]);
  });
});
